import type { StyleSource } from '../types';

export const XAXADO: StyleSource = {
  style: {
    id: 'xaxado',
    name: 'Xaxado',
    description: {
      en:
        'The stamping, sandal-dragging dance of the cangaceiros of Pernambuco’s sertão. The ' +
        'zabumba plays three, three and two, and only the last note rings.',
      pt:
        'A dança de pisada e arrasto de alpercata dos cangaceiros do sertão de Pernambuco. A ' +
        'zabumba toca três, três e dois, e só a última nota fica solta.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'confirmed',
  },
  notation: `
bank forro
meter 4/4 16
tempo 112 96-132

section zabumba

rhythm xaxado: Xaxado
  level +4.5dB
  zabumba          M..M ..O. M..M ..O.  lead -2dB
  bacalhau         .xX. xX.x .xX. xX.x  loose
  triangulo        MmOm MmOm MmOm MmOm  +2dB

rhythm xaxado-de-cangaco: Xaxado de cangaço
  # The scraper stands for the sandals, and the heels for rifle butts on the ground.
  tempo 104 88-124
  level +3dB
  zabumba          M..m ..O. M..m ..O.  lead -2dB
  bacalhau         .... X... .... X..x  loose +1dB
  reco-reco        x.W. x.W. x.W. xxW.  +2dB
  tamancos         x... t... x... t.t.  +2dB

rhythm xaxado-de-palco: Xaxado de palco
  tempo 122 104-140
  level +2.5dB
  zabumba          M..M ..O. M..M ..O.  lead -2dB
  bacalhau         ..X. X..x .xX. dX.X  loose
  triangulo        MmOo MmOo MmOo MmOo  +2dB
  agogo            L..L ..H. L..L ..H.
  pandeiro         mxtm xtOx mxtm xtOx  loose -3dB

fill pisada
  zabumba          - - M.M. MMO.
  bacalhau         - - .X.X ...X

fill breque
  all              - - !..! .
  zabumba          - - M..M ..O.

triplet-fill tercinas
  zabumba          M.M .O M.M .OO
  bacalhau         .x. X  .X. X..

intro
  triangulo,reco-reco  - - - - | -    -    -    -
  zabumba              . . . . | M    M    M..M ..O.
  bacalhau             . . . . | ..X. ..X. .xX. xX.x

ending
  all              - - !..! ..!. | ! . . .
  zabumba          - - M..M ..O. | M . . .

section kit
  bank drumset

rhythm kit-xaxado: Xaxado na bateria
  tacet floor crash
  level +5.5dB
  kick             x..x ..X. x..x ..X.  -1dB
  cross-stick      .xX. xX.x .xX. xX.x  lead -1dB
  hihat            X.O. X.O. X.O. X.O.  +2dB

fill pisada
  kick             - - X.X. X.X.
  cross-stick      - - .X.X .X.X

fill surdo
  floor            . . X..X .xXx
  hihat            - - .    .

triplet-fill tercinas
  cross-stick      .x. X  .xX .
  floor            .   .  .   XxX
  kick             x.x .X X   X
  hihat            XO  XO x   .

intro
  cross-stick,hihat  - - - -
  kick               . . . ..X.

ending
  all              - - !..! ..!. | . . . .
  kick             - - X..X ..X. | X . . .
  crash            . . .    .    | X . . .
`,
};
