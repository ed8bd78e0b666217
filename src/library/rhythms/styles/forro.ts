import type { StyleSource } from '../types';

export const FORRO: StyleSource = {
  style: {
    id: 'forro',
    name: 'Forró',
    description: {
      en:
        'The name of the northeastern dance party, and of baião’s busier relative. The zabumba ' +
        'opens on the downbeat, and the thin bacalhau stick chatters on the lower head.',
      pt:
        'O nome do baile nordestino e também de um parente mais picado do baião. A zabumba ' +
        'solta o grave na cabeça do compasso, e o bacalhau repica na pele de baixo.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'confirmed',
  },
  notation: `
bank forro
meter 4/4 16
tempo 112 92-135
feel 0 0.01 -0.05 -0.02

section zabumba

rhythm forro: Forró
  level +5dB
  zabumba          O..M ...o O..M ...o  lead -2dB
  bacalhau         ..X. x.X. ..X. x.X.  loose +1dB
  triangulo        MmOm MmOm MmOm MmOm  +2dB

rhythm forro-sambado: Forró sambado
  tempo 106 88-128
  level +3dB
  zabumba          O..m .... O..m .o..  lead -2dB
  bacalhau         ..x. .xX. .xX. x.Xx  loose +1dB
  triangulo        MmOm MmOm MmOm MmOm  +2dB
  pandeiro         OxtS xtxo OxtS xSto  loose -3dB
  agogo            L.H. .H.. L.H. .H.H  -1dB

rhythm forro-ligeiro: Forró ligeiro
  tempo 128 112-148
  level +3.5dB
  zabumba          O..M .... O..M ..m.  lead -2dB
  bacalhau         .x.. X.Xx .x.. Xx.X  loose +1dB
  triangulo        MmOo MmOo MmOo MmOo  +2dB
  caixeta          l... x... l... x...  +3dB
  ganza            XtxT XtxT XtxT XtxT  -2dB

fill bacalhau
  zabumba          - - O    ...o
  bacalhau         - - .xXd XxX.

fill contratempo
  zabumba          - - .O.O .O.o
  bacalhau         - - X.X. X.X.

triplet-fill tercinas
  zabumba          O.M .  Oo. Oo.
  bacalhau         .   xX ..X ..X

intro
  triangulo        - - - - | -    -    -    -
  bacalhau         . . . . | ..X. x.X. .xX. XxX.
  zabumba          . . . . | .    .    O..M ...o

ending
  all              - - !..! ..!. | ! . . .
  zabumba          - - O..M ..M. | O . . .

section kit
  bank drumset

rhythm kit-forro: Forró na bateria
  tacet tom floor crash
  level +5dB
  kick             X..x ...x X..x ...x  -1dB
  snare            ..X. g.X. .gX. g.Xg  lead -3dB
  hihat            xxOx xxOx xxOx xxOx  +2dB

fill caixa
  snare            - - .xXd XxAx
  hihat            - - .    .

fill contratempo
  snare            - - X.X. .
  tom              . . .    X
  floor            . . .    ..X.
  kick             - - .X.X .X.X

triplet-fill tercinas
  snare            .X .X .xX .
  tom              .  .  .   .xX
  kick             X  .  X   X
  hihat            xO xO x   .

intro
  hihat            - - -    .
  snare            . . .xX. XxAx

ending
  all              - - !..! ..!. | . . . .
  kick             - - X..X ..X. | X . . .
  crash            . . .    .    | X . . .
`,
};
