import type { StyleSource } from '../types';

export const BAIAO: StyleSource = {
  style: {
    id: 'baiao',
    name: 'Baião',
    description: {
      en:
        'The dance of the northeastern sertão that Luiz Gonzaga took to all Brazil in the ' +
        '1940s. The zabumba closes the first note and lets the second ring through beat 2, ' +
        'under a triangle that opens off the beat.',
      pt:
        'A dança do sertão nordestino que Luiz Gonzaga levou ao Brasil inteiro nos anos 1940. ' +
        'A zabumba abafa a primeira nota e deixa a segunda soar, enquanto o triângulo abre no ' +
        'contratempo.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'confirmed',
  },
  notation: `
bank forro
meter 4/4 16
tempo 100 80-130
feel 0 0.01 -0.05 -0.02

section zabumba

rhythm baiao: Baião
  level +4dB
  zabumba          M..O .... M..O ....  lead -2dB
  bacalhau         ..x. ..X. ..x. ..X.  loose +1dB
  triangulo        MmOm MmOm MmOm MmOm  +2dB
  agogo            ..h. ..L. ..h. ..L.

rhythm baiao-pe-de-serra: Baião pé de serra
  tempo 108 86-132
  level +4dB
  zabumba          M..O ..m. M..O ..o.  lead -2dB
  bacalhau         ..x. X..x .x.. X..x  loose +1dB
  triangulo        MmOo MmOo MmOo MmOo  +2dB

rhythm baiao-toada: Toada
  tempo 78 64-96
  level +8.5dB
  zabumba          m..o .... m..o ....  lead +1dB
  bacalhau         .... ..x. .... ..x.  loose +1dB
  triangulo        m.o. m.o. m.o. m.om  +2dB
  ganza            xgxt xgxt xgxt xgxt  +1dB

rhythm baiao-de-festa: Baião de festa
  tempo 116 96-136
  level +2.5dB
  zabumba          M..O .... M..O ..O.  lead -2dB
  bacalhau         .xX. x.X. .xX. xX.x  loose +1dB
  triangulo        MmOm MmOm MmOm MmOm  +2dB
  pandeiro         mxto xtSx mxto xtSx  loose -2dB
  agogo            L... H... L..L ..H.
  reco-reco        x.Wx x.Wx x.Wx x.Wx  -1dB

rhythm baiao-de-pifanos: Baião de banda de pífanos
  tempo 112 92-134
  level +2.5dB
  zabumba          M..O ..m. M..O ....  loose -2dB
  bacalhau         .... X... .... X.X.  +1dB
  tarol            XggX ggXg XggX gzXg  lead -1dB
  pratos           ..m. ..O. ..m. ..O.

fill virada
  zabumba          - - M..O .OO.
  bacalhau         - - .xX. X..X
  tarol            - - XggX rrXX

fill breque
  all              - - !    .
  triangulo        - - -    -
  zabumba          - - M    ...o
  bacalhau         - - ...x XxX.

triplet-fill tercinas
  zabumba          M.O .   O.O .OO
  bacalhau         .   .X  .X. X..
  tarol            Xgx Xgx Xxx XXX

intro
  triangulo,tarol  - - - - | - - -    -
  zabumba          . . . . | . . M..O .oO.
  bacalhau         . . . . | . . ..X. X..X

ending
  all              - - !..! ..!. | ! . . .
  zabumba          - - M..M ..M. | O . . .

section pandeiro

rhythm baiao-no-pandeiro: Baião no pandeiro
  level +5.5dB
  pandeiro         MxtO xtSx MxtO xtXx  lead

fill graves
  pandeiro         - - OxtO xOSO

fill rulo
  pandeiro         - - MxtO rrrS

triplet-fill tercinas
  pandeiro         MxO xtS OxO SOO

intro
  pandeiro         xtXx xtXx xtXx rrSo

ending
  pandeiro         - - SxtS xtS. | O . . .

section kit
  bank drumset
  tacet tom floor crash

rhythm kit-baiao: Baião na bateria
  level +5.5dB
  kick             X..X .... X..X ....  -1dB
  cross-stick      .... ..X. ..x. ..X.  lead
  hihat            xxOx xxOx xxOx xxOx  +2dB

rhythm kit-baiao-prato: Baião no prato
  tempo 116 96-140
  level +4dB
  kick             X..X .... X..X ..x.  -1dB
  snare            .gg. g.Xg .gx. gXgg  lead -2dB
  ride             xxC. xxC. xxC. xxC.  +2dB
  pedal            ..X. ..X. ..X. ..X.  +4dB

fill tons
  lead             - - .xX. .
  tom              . . .    Xx..
  floor            . . .    ..Xx
  hihat,ride       - - .    .

fill três, três, dois
  lead             - - .xx. xx.X
  kick,floor       - - X..X ..X.
  hihat,ride       - - .    .

triplet-fill tercinas
  lead             .   .X .xx .
  tom              .   .  .   Xx.
  floor            .   .  .   ..X
  kick             X.X .  X   X
  hihat,ride       xX  xX .   .

intro
  hihat,ride       - - - - | - - -    .
  kick             . . . . | . . X..X .
  lead             . . . . | . . .    XxXx

ending
  all              - - !..! ..!. | . . . .
  kick             - - X..X ..X. | X . . .
  crash            . . .    .    | X . . .
`,
};
