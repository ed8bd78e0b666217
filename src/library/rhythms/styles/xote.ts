import type { StyleSource } from '../types';

export const XOTE: StyleSource = {
  style: {
    id: 'xote',
    name: 'Xote',
    description: {
      en:
        'The schottische as the Northeast dances it: slow, close and lilting. The zabumba ' +
        'plays one closed note and two open ones, and the sixteenths swing long-short.',
      pt:
        'O schottisch à moda nordestina: lento, agarrado e balançado. A zabumba dá uma nota ' +
        'presa e duas soltas, e as semicolcheias balançam, uma longa e uma curta.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'confirmed',
  },
  notation: `
bank forro
meter 4/4 16
tempo 78 60-100
feel 0 0.2 0 0.2

section zabumba

rhythm xote: Xote
  level +4.5dB
  zabumba          M... O.O. M... O.O.  lead -2dB
  bacalhau         ..X. .... ..X. ...x  loose +1dB
  triangulo        MmOm MmOm MmOm MmOm  +2dB
  agogo            h... l... h... l...  +2dB

rhythm xote-pe-de-serra: Xote pé de serra
  tempo 84 66-104
  level +4.5dB
  zabumba          M..m O.O. M..o O.O.  lead -2dB
  bacalhau         ..X. ...x .xX. .x.x  loose +1dB
  triangulo        M.Om M.Om M.Om MmOm  +2dB

rhythm xote-romantico: Xote romântico
  tempo 68 56-84
  level +8.5dB
  zabumba          m... o.o. m..g o.o.  lead
  bacalhau         ..k. .... ..k. ....  +4dB
  triangulo        m.o. m.o. m.o. m.o.  +2dB
  shaker           xtXt xtXt xtXt xtXt  -2dB

rhythm xote-universitario: Xote universitário
  tempo 86 70-104
  level +3dB
  zabumba          M... M.O. M..m O.O.  lead -2dB
  bacalhau         ..Xx .... ..X. ...x  loose +1dB
  triangulo        MmOm MmOm MmOm MmOm  +2dB
  caixeta          ..xx ..xx ..xx ..xx
  pandeiro         mxSx oxox mxSx oxox  loose -3dB
  afoxe            x.S. x.S. x.S. x.Sx  -2dB

fill virada
  zabumba          - - M..o OoO.
  bacalhau         - - .xX. ...X

fill breque
  all              - - ! .
  zabumba          - - M ..oo
  bacalhau         - - . .X..

triplet-fill sextinas
  zabumba          M  OO M....o O.oO.o
  bacalhau         .X .  ..xX.. .x..x.

intro
  triangulo        - -    -    -
  zabumba          . .    M..o O.O.
  bacalhau         . ...x ..X. ...x

ending
  all              - - -    -    | ! !.!. . .
  zabumba          - - M..o OoOo | M M.O. . .

section pandeiro

rhythm xote-no-pandeiro: Xote de pandeiro e triângulo
  level +5.5dB
  pandeiro         MxSx OxOx MxSo OxOx  lead
  triangulo        m.Om m.Om m.Om m.Om

fill graves
  pandeiro         - - MxSo OoSo

fill rulo
  pandeiro         - - Srrr O.O.

triplet-fill sextinas
  pandeiro         M.xS.x O.xO.x MxtSxt OxtOxo

intro
  triangulo        - - -    -
  pandeiro         . . Rrrr O.O.

ending
  triangulo        - - - - | M M.O. . .
  pandeiro         - - - - | S O.O. . .

section kit
  bank drumset
  tacet tom floor crash

rhythm kit-xote: Xote na bateria
  level +5dB
  kick             X... X.X. X... X.X.  -2dB
  cross-stick      ..X. .... ..X. ...x  lead
  hihat            XxOx XxOx XxOx XxOx  +2dB

rhythm kit-xote-de-baile: Xote de baile
  tempo 88 72-106
  level +4.5dB
  kick             X..x X.x. X..x X.x.  -2dB
  snare            ..Xg ...g ..Xg .gXg  lead -2dB
  ride             X.Cx X.Cx X.Cx X.Cx  +2dB
  pedal            ..x. ..x. ..x. ..x.  +4dB

fill tons
  lead             - - ..Xx .
  tom              . . .    Xx..
  floor            . . .    ..Xx
  hihat,ride       - - -    .

fill breque
  all              - - ! .
  lead             - - X .xXx

triplet-fill sextinas
  lead             .X .  X.xXxx .
  tom              .  .  .      Xxx...
  floor            .  .  .      ...Xxx
  hihat,ride       Xx Xx .      .

intro
  hihat,ride       - - .    .
  lead             . . X.Xx .
  floor,kick       . . .    X.X.

ending
  all              - - - - | ! .    . .
  kick             - - - - | X X.X. . .
  floor            . . . . | . X    . .
  crash            . . . . | . ..X. . .
`,
};
