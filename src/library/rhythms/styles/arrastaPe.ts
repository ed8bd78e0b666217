import type { StyleSource } from '../types';

export const ARRASTA_PE: StyleSource = {
  style: {
    id: 'arrasta-pe',
    name: 'Arrasta-pé',
    description: {
      en:
        'The quick march of the June festivals and their quadrilhas. The zabumba walks on the ' +
        'beats, and the bacalhau and triangle answer on every off-beat.',
      pt:
        'A marcha ligeira das festas juninas e das quadrilhas. A zabumba anda nos tempos, e o ' +
        'bacalhau e o triângulo respondem em todos os contratempos.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'single-source',
  },
  notation: `
bank forro
meter 4/4 16
tempo 144 112-170

section zabumba

rhythm arrasta-pe: Arrasta-pé
  level +3.5dB
  zabumba          M... O... M... O...  lead -2dB
  bacalhau         ..X. ..X. ..X. .xX.  loose +1dB
  triangulo        M.Om M.Om M.Om M.Om  +2dB

rhythm arrasta-pe-quadrilha: Quadrilha
  tempo 152 124-176
  level +2.5dB
  zabumba          M... O... M.m. O.O.  lead -2dB
  bacalhau         ..X. ..X. ...x ...x  loose +1dB
  triangulo        M.Om M.Om M.Om M.Om  +2dB
  caixa            x.Xg x.Xg x.Xg xgXg  loose -2dB
  agogo            L... H... L.L. H...  -1dB

rhythm arrasta-pe-marcha-junina: Marchinha junina
  tempo 128 108-150
  level +3dB
  zabumba          M... O.o. M... O...  lead -2dB
  bacalhau         ..x. .... ..x. ..xx  loose +1dB
  triangulo        MmOm MmOm MmOm MmOm  +2dB
  reco-reco        x.W. x.W. x.W. x.W.

fill colcheias
  zabumba          - - O.O. O.O.
  bacalhau         - - .x.x .X.X

fill parada
  all              - - ! .
  zabumba          - - M ..O.

triplet-fill tercinas
  zabumba          M  O  Ooo OoO
  bacalhau         .X .X .   .

intro
  triangulo        O O O O | - - -    -
  zabumba          . . . . | M M M.o. O.O.

ending
  all              - - !.!. !.!. | ! . . .
  zabumba          - - O.O. O.O. | M . . .
  triangulo        - - -    -    | M . . .

section kit
  bank drumset

rhythm kit-arrasta-pe: Arrasta-pé na bateria
  tacet tom floor crash
  level +2.5dB
  kick             X... X... X... X...  -1dB
  snare            ..X. ..Xg ..X. .gXg  lead -3dB
  hihat            x.O. x.O. x.O. x.O.  +2dB

fill colcheias
  snare            - - X.X. .
  tom              . . .    X
  floor            . . .    ..X.
  hihat            - - x    .

fill caixa
  snare            - - XxXx XxXX
  hihat            - - x    .

triplet-fill tercinas
  snare            .X .X Xxx .
  floor            .  .  .   XxX
  hihat            xO xO x   .

intro
  snare            X.xx X.xx XxXx X.X.

ending
  all              - - !.!. !.!. | . . . .
  kick             - - -    -    | X . . .
  crash            . . .    .    | X . . .
`,
};
