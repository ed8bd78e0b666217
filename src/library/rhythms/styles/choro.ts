import type { StyleSource } from '../types';

export const CHORO: StyleSource = {
  style: {
    id: 'choro',
    name: 'Choro',
    description: {
      en:
        'Rio de Janeiro’s instrumental music since the 1870s. One leather pandeiro is a whole ' +
        'section: thumb, fingertips and heel keep the sixteenths running, and the bass opens ' +
        'on beat 2.',
      pt:
        'A música instrumental carioca desde a década de 1870. Um pandeiro de couro basta: ' +
        'polegar, ponta dos dedos e base da mão mantêm as semicolcheias, e o grave abre no ' +
        'segundo tempo.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'confirmed',
  },
  notation: `
bank samba
meter 4/4 16
tempo 92 66-132
feel 0 -0.02 -0.08 -0.14

section regional

rhythm choro: Choro no pandeiro
  level +5.5dB
  pandeiro         MXtx Oxto MXtx Oxto  lead

rhythm choro-regional: Choro de regional
  level +5.5dB
  pandeiro         Mxtx OxtO Mxtx OxtO  lead
  caixeta          xX.x x.l. xX.x x.l.  loose -2dB
  reco-reco        w.xx w.xx w.xx w.xx  +2dB

rhythm choro-lento: Choro lento
  tempo 64 52-120
  level +5.5dB
  pandeiro         mgtx Ogtx mgtx Ogro  lead
  vassourinha      w..x w... w..x w.x.

rhythm chorinho-ligeiro: Chorinho ligeiro
  tempo 126 108-148
  level +4dB
  pandeiro         MgtX Ogtx MgtX OgSx  lead

rhythm choro-sambado: Choro sambado
  tempo 102 80-126
  level +4dB
  pandeiro         MxtX OxtO MStX OxtO  lead
  tamborim-couro   xgxg xggX gxgX ggxg  -1dB
  segunda          m... o... m..g o...
  ganza            xtxT xtxT xtxT xtxT  -2dB

rhythm choro-de-gafieira: Choro de gafieira
  tempo 110 88-132
  level +2dB
  pandeiro         MxtX OxtX MxtX Oxto  lead
  vassourinha      xXgX XgXg xXgX XgXx  loose
  primeira         m..g O... m..g O...  -4dB

fill rulo
  pandeiro         - - Mxrr rrSo

fill breque
  all               - - ! .
  segunda,primeira  - - m .
  pandeiro          - - S .xto

triplet-fill tercinas
  pandeiro         Mxt Oxt Oxt SxO

intro
  # Three sixteenths of pickup, as the melody has.
  pandeiro         Rrrr rrrr S .xto

ending
  all              - - x..x ..x. | x x . .
  pandeiro         - - OxtO xtS. | S O . .

section kit
  bank drumset

rhythm kit-choro: Choro com vassourinhas
  tacet brush-floor brush-ride
  level +5.5dB
  brush-kick       x... X..x x... X..x  -4dB
  brush-snare      xXgx Xgxx xXgx XgxS  lead
  pedal            ..x. ..x. ..x. ..x.  +4dB

fill rulo
  brush-snare      - - Xxrr rrSx

fill breque
  all              - - ! .
  brush-snare      - - S .xx.
  brush-floor      . . . ...x

triplet-fill tercinas
  brush-snare      Xgx Xgx Sxx Sx.
  brush-floor      .   .   .   ..X
  brush-kick       x   X   x   X

intro
  brush-snare      Rrrr rrrr S .xxx

ending
  all              - - x..x ..x. | x X . .
  brush-snare      - - SggS ggS. | S . . .
  brush-ride       . . .    .    | . X . .
`,
};
