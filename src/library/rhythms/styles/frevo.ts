import type { StyleSource } from '../types';

export const FREVO: StyleSource = {
  style: {
    id: 'frevo',
    name: 'Frevo',
    description: {
      en:
        'The fast street music of carnival in Recife and Olinda. The snare accents in threes ' +
        'across the beat and rolls into the next bar, over a surdo that opens on beat 2.',
      pt:
        'A música acelerada do carnaval de rua do Recife e de Olinda. A caixa acentua de três ' +
        'em três e rufa para o compasso seguinte, sobre o surdo que abre no segundo tempo.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'confirmed',
  },
  notation: `
bank marcha
meter 4/4 16
tempo 148 120-180

section orquestra

rhythm frevo-de-rua: Frevo de rua
  level +1.5dB
  primeira         m... O... m... O...  -1dB
  caixa            XggX ggXg gXgg Xrrr  lead +1dB
  pandeiro-nylon   M.xx S.xx M.xx S.xx  loose -2dB

rhythm frevo-cancao: Frevo-canção
  tempo 138 118-160
  level +1.5dB
  segunda          m... O... m... O.o.
  caixa            XggX ggXg gXgX ggzz  lead
  pandeiro         mxXx oxXx mxXx oxXx  loose -1dB
  ganza            XtXt XtXt XtXt XtXt  -2dB

rhythm frevo-de-bloco: Frevo de bloco
  tempo 122 104-140
  level +3.5dB
  segunda          m... O... m... O...  -1dB
  tarol            X.gX g.X. gX.g x.zz  lead -2dB
  pandeiro         M.Xx O.Xx M.Xx O.Xx  loose -1dB
  reco-reco        x.w. x.w. x.w. x.w.  +2dB

rhythm frevo-ventania: Frevo ventania
  tempo 168 148-190
  level +2dB
  primeira         m... O... m... O...  -1dB
  tarol            XxxX xxXx xXxX xxXx  lead
  pandeiro-nylon   M.X. S.X. M.X. S.X.  loose -2dB

rhythm frevo-de-abafo: Frevo de abafo
  tempo 156 132-180
  level +0.5dB
  primeira         m... O... m... O...  -1dB
  bombo            M... O... M..m ..O.  loose -6dB
  caixa            AggA XgAg gAgg Arrr  lead
  tarol            xgxg xgxg xgxg xxzz  -2dB
  pratos           ..M. ..M. ..M. O...  +1dB
  pandeiro-nylon   M.xx S.xx M.xx S.xx  -3dB

fill acentos dos metais
  lead                    - - XgXg gXgX
  primeira,segunda,bombo  - - m.m. .o.O

fill parada
  all                            - - .!.. .
  primeira,segunda,bombo,pratos  - - .M.. .
  lead                           - - gX.. rrRR

triplet-fill tercinas
  lead                    Xgx Xgx XxX XXX
  primeira,segunda,bombo  m   O   m   O.o

intro
  lead                    rrrr rrRR X.X. .X.. | - - - -
  primeira,segunda,bombo  .    .    m.m. .M.. | . . . O

ending
  all              - - !..! ..!. | .    .    ! .
  lead             - - XggX ggX. | rrrr RRRR X .

section kit
  bank drumset
  tacet tom floor crash

rhythm kit-frevo: Frevo na bateria
  level +3.5dB
  kick             x... X... x... X...  -1dB
  snare            XggX ggXg gXgg Xgzz  lead -2dB
  pedal            ..X. ..X. ..X. ..X.  +4dB

rhythm kit-frevo-eletrico: Frevo de trio elétrico
  tempo 158 136-184
  level +2dB
  kick             X... X... X... X...  -1dB
  snare            X..X ..X. .X.. X.xx  lead -3dB
  hihat            x.O. x.O. x.O. x.O.  +2dB

fill acentos dos metais
  snare            - - AgAg gAgA
  kick             - - X.X. .X.X
  hihat            - - x    .

fill tons
  snare            - - XxxX .
  tom              . . .    Xx..
  floor            . . .    ..Xx
  hihat            - - x    .

triplet-fill tercinas
  snare            Xgx Xgx Xxx .
  tom              .   .   .   Xx.
  floor            .   .   .   ..X
  hihat            xO  xO  x   .

intro
  snare            rrrr rrRR X.X. .Xxx
  kick             .    .    X.X. .X..

ending
  all              - - !..! ..!. | .    .    ! .
  snare            - - XggX ggX. | rrrr RRRR . .
  crash            . . .    .    | .    .    X .
`,
};
