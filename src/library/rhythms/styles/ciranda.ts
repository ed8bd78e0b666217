import type { StyleSource } from '../types';

export const CIRANDA: StyleSource = {
  style: {
    id: 'ciranda',
    name: 'Ciranda',
    description: {
      en:
        'A hand-in-hand circle dance from the beaches of Pernambuco. The bass drum rings once, ' +
        'on the step into the circle, and is muffled for the other three beats.',
      pt:
        'Dança de roda de mãos dadas das praias de Pernambuco. O bombo soa solto uma vez, no ' +
        'passo para dentro da roda, e fica abafado nos outros três tempos.',
    },
    chartTimeSig: '4/4',
    isDoubledOnJazzCharts: false,
    evidence: 'single-source',
  },
  notation: `
bank folclore
meter 4/4 16
tempo 104 80-128

section terno
  tacet apito

rhythm ciranda: Ciranda
  level +4dB
  bombo            O... m... m... m...  -3dB
  caixa            XggX ggXg XgXg Xgrr  lead -1dB
  ganza            XtxT XtxT XtxT XtxT  +1dB

rhythm ciranda-praieira: Ciranda praieira
  tempo 88 72-108
  level +4.5dB
  zabumba          O... m... m... m.o.  -2dB
  tarol            X.gx .gx. x.gx .gzz  lead -2dB
  ganza            X.xt X.xt X.xt X.xt  +1dB
  pandeiro         o.xx m.xx m.xx m.xx  loose

rhythm ciranda-da-mata: Ciranda da Mata Norte
  tempo 122 102-140
  level +3.5dB
  bombo            O..k M.k. M..k M.kk  -3dB
  tarol            XxxX xxXx xXxx XzXz  lead -1dB
  ganza            XtXt XtXt XtXt XtXt  +1dB

fill rufo
  lead             - - rrrr XxXX

fill onda
  lead             - - XgXX gXgX
  bombo,zabumba    - - m..m .mo.

triplet-fill tercinas
  lead             Xgx Xgx Xxx XXX

intro
  apito            W . .    .    | . . . .
  lead             . . rrrr rrRR | - - - -
  bombo,zabumba    . . .    .    | O . . m.m.

ending
  apito            . . W    .    | . . . .
  all              - - -    -    | ! . . .
  lead             - - rrrr RRRR | X . . .

section kit
  bank drumset

rhythm kit-ciranda: Ciranda na bateria
  tacet tom crash
  level +5dB
  kick             X... x... x... x...  -1dB
  snare            .ggX ggXg XgXg Xgzz  lead -3dB
  floor            X... .... .... ....
  pedal            ..X. ..X. ..X. ..X.  +4dB

fill rufo
  snare            - - rrrr XxXX

fill onda
  snare            - - XgXX .
  tom              . . .    xX..
  floor            - - .    ..xX

triplet-fill tercinas
  snare            .gx Xgx Xxx .
  tom              .   .   .   XxX

intro
  snare            rrrr rrRR XgXg XgXX

ending
  all              - - -    -    | ! . . .
  snare            - - rrrr RRRR | . . . .
  crash            . . .    .    | X . . .
`,
};
