import type { StyleSource } from '../types';

export const MARACATU: StyleSource = {
  style: {
    id: 'maracatu',
    name: 'Maracatu de baque virado',
    description: {
      en:
        'The royal procession of Recife’s Afro-Brazilian nações. Rope-tuned alfaias land just ' +
        'after the beat, a soft stroke and then a heavy one, under the iron gonguê and rolling ' +
        'snares.',
      pt:
        'O cortejo real das nações do Recife. As alfaias caem logo depois do tempo, com um ' +
        'toque fraco e outro forte, sob o gonguê de ferro e o rufo das caixas.',
    },
    chartTimeSig: '4/4',
    isDoubledOnJazzCharts: false,
    evidence: 'confirmed',
  },
  notation: `
bank afro
meter 4/4 16
tempo 92 72-120

section nação
  tacet apito

rhythm maracatu: Maracatu, baque de marcação
  level +2dB
  alfaia           O... .O.. gO.. gO..  -1dB
  meiao            O..g gO.g gO.g gO.o  lead -3dB
  gongue           L.H. L.H. LH.H L.H.
  caixa            XggX ggXg gXgg gXgg  loose
  xequere          X.tx X.tx X.tx X.tx  -1dB

rhythm maracatu-luanda: Maracatu, baque de Luanda
  tempo 80 66-104
  level +1.5dB
  alfaia           O... .... gO.. gO..  -1dB
  meiao            O... ...g gO.g gO..  lead -3dB
  gongue           L... H... LH.. LH..
  tarol            XzgX zgXg gXzg gXzg  loose
  ganza            XtxT XtxT XtxT XtxT  +1dB

rhythm maracatu-imale: Maracatu, baque de Imalê
  tempo 98 78-122
  level +1.5dB
  alfaia           O... g.O. gO.. gO..  -1dB
  meiao            O..g o.O. gO.g oO..  lead -3dB
  gongue           L.H. L.H. LH.H L.H.
  caixa            Xggg XgXg gXgg gXgz  loose
  tarol            xgxx xgxx xXgx xXgx  -4dB
  xequere          B.tX B.tX B.tX B.tX  -2dB

rhythm maracatu-arrasto: Maracatu, baque de arrasto
  tempo 84 68-106
  level +2.5dB
  alfaia           O..g gO.g gO.g gO..  -1dB
  meiao            oO.g oO.g oO.g oO.g  lead -4dB
  gongue           L..H .H.. LH.H .H..
  caixa            XXgz gXgz gXgz gXgz  loose
  ganza            XtxT XtxT XtxT XtxT  +1dB

rhythm maracatu-virado: Maracatu na virada
  # The marcante holds the baque while the meião doubles.
  tempo 106 86-126
  level -1dB
  alfaia           O... g.O. gO.. gO..  -1dB
  meiao            OgoO goOg oOgo oOoO  lead -3dB
  gongue           L.H. L.H. LH.H LH.H
  caixa            AxxA xxAx xAxx xAzz  loose -2dB
  xequere          XtxX XtxX XtxX XtxX  -2dB
  agogo            h.lh .lh. hl.l hl..  +1dB
  timbal           B.SS ..OO .S.S .SOO  loose -4dB

fill virada
  meiao            - - oOoO oOOO
  caixa,tarol      - - xXxX rrXX

fill parada
  all              - - .!.. .
  gongue           - - -    -
  alfaia,meiao     - - gO.. ...o
  caixa,tarol      - - gX.. rrRR

triplet-fill tercinas
  meiao            O   .O  OoO OoO
  caixa,tarol      Xgx Xgx XxX XxX

intro
  apito            W . X.X. .    | .    .    .    .
  caixa,tarol      . . .    rrRR | XggX ggXg gXgg rrRR
  gongue           . . .    .    | -    -    -    -
  alfaia,meiao     . . .    .    | .    .    gO.. gO..

ending
  apito            W . X.X. . | .    .    .    .
  all              - - -    - | !..! ..!. .!.. !
  alfaia,meiao     - - -    - | O.gO .gO. gO.. O
  caixa,tarol      - - -    - | XggX ggXg gXrr X

section kit
  bank drumset
  tacet tom floor crash

rhythm kit-maracatu: Maracatu na bateria
  level +5dB
  kick             X... x.X. .X.. .X..  -1dB
  snare            Xggg XgXg gXgg gXgz  lead -3dB
  pedal            X... X... X... X...  +4dB

rhythm kit-maracatu-mangue: Maracatu do mangue
  tempo 100 82-120
  level +4dB
  kick             X..x ..X. .X.. .X..  -1dB
  snare            .... A..g ...g A..g  lead -2dB
  ride             X.C. X.C. XC.C X.C.  +2dB
  floor            .... .... gx.. .x..  loose

fill alfaias
  tom              - - xX.. xX..
  floor            - - ..xX ..XX
  snare,ride       - - .    .

fill rufo
  snare            - - gA.. rrRR
  ride             - - .    .

triplet-fill tercinas
  snare            Xgx Xgx .   .
  tom              .   .   XxX .
  floor            .   .   .   XxX
  kick             X   .X  X   X
  ride             XC  XC  .   .

intro
  snare            XggX ggXg gXgg rrRR
  kick,floor       .    .    .X.. .X..

ending
  all              - - - - | .    .    .    .
  snare            - - - - | XggX ggXg gXrr .
  kick             - - - - | X..X ..X. .X.. X
  crash            . . . . | .    .    .    X
`,
};
