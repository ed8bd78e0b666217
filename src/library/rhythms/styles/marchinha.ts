import type { StyleSource } from '../types';

export const MARCHINHA: StyleSource = {
  style: {
    id: 'marchinha',
    name: 'Marchinha',
    description: {
      en:
        'The cheeky carnival march of Rio de Janeiro, at its height from the 1920s to the ' +
        '1950s. The bass drum opens on beat 2, cymbals answer off the beat, and the snare ' +
        'rolls into each phrase.',
      pt:
        'A marcha brincalhona do carnaval carioca, no auge dos anos 1920 aos 1950. O bombo ' +
        'abre no segundo tempo, os pratos respondem no contratempo e a caixa rufa a cada ' +
        'frase.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'single-source',
  },
  notation: `
bank marcha
meter 4/4 16
tempo 130 112-155

section banda

rhythm marchinha: Marchinha de carnaval
  level +2dB
  bombo            M... O... M... O...  -3dB
  caixa            X..x x.X. x.X. rrrr  lead
  pratos           ..M. ..M. ..M. ..M.  +2dB
  pandeiro         m.Xx o.Xx m.Xx o.Xx  loose -2dB

rhythm marchinha-de-salao: Marchinha de salão
  tempo 122 104-144
  level +2.5dB
  segunda          m... O... m... O.o.
  vassourinha      XgxX xgXg xgXg XxXx  lead +1dB
  pandeiro         mtXt otXt mtXt otXt  loose
  ganza            x.Xt x.Xt x.Xt x.Xt  -1dB

rhythm marchinha-de-bloco: Marchinha de bloco
  tempo 140 120-160
  tacet apito
  level -0.5dB
  primeira         m... O... m... O...  -1dB
  segunda          O... m... O... m...  -2dB
  caixa            XggX ggXg gXgg XgXg  lead
  tamborim         X..X ..X. ..X. X...  -2dB
  chocalho         x.Xt x.Xt x.Xt x.Xt  +2dB
  pratos           ..m. ..m. ..m. ..O.  +1dB

rhythm marchinha-de-coreto: Marchinha de coreto
  tempo 118 100-136
  level +3.5dB
  bombo            M... O... M.m. O...  -3dB
  tarol            X.dx X.x. X.dx XxX.  lead
  pratos           m... O... m... O...  -1dB

rhythm marchinha-ze-pereira: Zé-pereira
  tempo 134 116-156
  level +1.5dB
  bombo            M.m. O... M.m. O.O.  loose -3dB
  primeira         m... O... m... O...  -4dB
  caixa            XxXx X.rr XxXx X.X.  lead
  pratos           m.m. O... m.m. O...

fill rufo
  lead                    - - rrrr RRXX
  bombo,primeira,segunda  - - -    O.o.

fill três batidas
  all                            - - !.!. !
  bombo,primeira,segunda,pratos  - - m.m. M
  lead                           - - F.F. F.dx

triplet-fill tercinas
  lead                    Xx xX Xxx XXX
  bombo,primeira,segunda  m  O  m   o.o

intro
  apito                   W . W    . | . . .    .
  lead                    X F rrrr X | F F rrrr X.xx
  bombo,primeira,segunda  . . .    . | m m .    O

ending
  all                            - - -    -    | ! ! ! .
  bombo,primeira,segunda,pratos  - - -    -    | m m O .
  lead                           - - rrrr RRRR | X F F .

section pandeiro

rhythm marchinha-no-pandeiro: Marchinha no pandeiro
  level +4dB
  pandeiro         MtXt OtXt MtSt OoXt  lead

fill rulo
  pandeiro         - - rrrr RRSo

fill três batidas
  pandeiro         - - S.S. S..o

triplet-fill tercinas
  pandeiro         MX OX Sxx OoO

intro
  pandeiro         S S rrrr O.Xx

ending
  pandeiro         - - rrrr RRRR | S S O .

section kit
  bank drumset

rhythm kit-marchinha: Marchinha na bateria
  tacet tom floor crash
  level +4dB
  kick             x... X... x... X...  -1dB
  snare            XggX ggXg xgXg zzxx  lead -2dB
  pedal            ..X. ..X. ..X. ..X.  +4dB

fill rufo
  snare            - - rrrr RRXX

fill tons
  snare            - - XxXx .
  tom              . . .    Xx..
  floor            . . .    ..Xx

triplet-fill tercinas
  snare            Xx xX Xxx .
  tom              .  .  .   Xx.
  floor            .  .  .   ..X

intro
  snare            X F rrrr X | F F rrrr X.xx
  kick             . . .    . | x x .    X

ending
  all              - - -    -    | ! ! ! .
  snare            - - rrrr RRRR | X F . .
  crash            . . .    .    | . . X .
`,
};
