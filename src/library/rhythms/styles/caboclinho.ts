import type { StyleSource } from '../types';

export const CABOCLINHO: StyleSource = {
  style: {
    id: 'caboclinho',
    name: 'Caboclinho',
    description: {
      en:
        'A carnival dance of Pernambuco and Paraíba that honours Indigenous ancestors. The ' +
        'dancers snap the preaca, a wooden bow and arrow, over a dry drum and racing shakers.',
      pt:
        'Dança do carnaval de Pernambuco e da Paraíba que homenageia os ancestrais indígenas. ' +
        'Os caboclos estalam a preaca, um arco e flecha de madeira, sobre um tambor seco e os ' +
        'caracaxás.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'unconfirmed',
  },
  notation: `
bank folclore
meter 4/4 16
tempo 150 116-180

section terno
  tacet apito

rhythm caboclinho-guerra: Caboclinho, toque de guerra
  level +2dB
  terceira         O..O ..O. O..O ..O.  lead +1dB
  maraca           X.xt X.xt X.xt X.xt  +2dB
  preaca           X... X... X... X...

rhythm caboclinho-perre: Caboclinho, perré
  tempo 118 100-138
  level +3dB
  terceira         O... m.m. O.o. m...  lead +1dB
  maraca           X.x. X.xt X.x. X.xt  +2dB
  preaca           X... x... X... x...

rhythm caboclinho-baiano: Caboclinho, baiano
  tempo 162 136-184
  level +2dB
  terceira         M..O ..o. M..O .oO.  lead +1dB
  tarol            XggX ggXg XggX ggXg  loose -2dB
  maraca           XtXt XtXt XtXt XtXt  +1dB
  preaca           X... X.x. X... X.x.

fill manobra
  terceira         - - O.OO .OOO
  apito            . . .    X.X.

fill flechada
  all              - - !    .
  preaca           - - X.X. X.X.

triplet-fill tercinas
  terceira         O .O OoO OoO

intro
  apito            W . X X | . . .    .
  preaca           . . . . | X X X    X
  terceira         . . . . | . . O.O. O.OO

ending
  apito            W . .    .    | . . . .
  all              - - !.!. !.!. | ! . . .
`,
};
