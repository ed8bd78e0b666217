import type { StyleSource } from '../types';

export const BOSSA_NOVA: StyleSource = {
  style: {
    id: 'bossa-nova',
    name: 'Bossa nova',
    description: {
      en:
        'Samba made quiet, in Rio de Janeiro in the late 1950s. An even shaker and a soft bass ' +
        'carry a rim figure that floats across the bar line, as the guitar’s chords do.',
      pt:
        'O samba em voz baixa, nascido no Rio de Janeiro no fim dos anos 1950. Um ganzá ' +
        'regular e um grave macio sustentam a figura do aro, que flutua sobre o compasso como ' +
        'os acordes do violão.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: true,
    evidence: 'confirmed',
  },
  notation: `
bank bossaNova
meter 4/4 16
tempo 68 54-100

section conjunto

rhythm bossa-nova: Bossa nova
  tacet brush-floor brush-ride
  level +6dB
  brush-kick       X..x X..x X..x X..x  -4dB
  cross-stick      X..X ..X. ..X. .X..  lead -1dB
  tamborim-couro   x.gx .gx. g.x. gx.g  -7dB
  shaker           XtxT XtxT XtxT XtxT

rhythm bossa-de-apartamento: Bossa de apartamento
  tempo 64 50-90
  level +10.5dB
  caixeta          l..l ..l. ..l. .l..  lead +2dB
  shaker           Xtxt Xtxt Xtxt Xtxt  -2dB
  tanta            m..g o..g m..g o..g  -2dB

rhythm bossa-invertida: Bossa invertida
  tacet brush-floor brush-ride
  level +6.5dB
  brush-kick       X..x X..x X..x X..x  -4dB
  tamborim-couro   g.X. gX.g X.gX .gX.  lead -5dB
  cabasa           Xxxx Xxxx Xxxx Xxxx  +1dB
  pedal            ..x. ..x. ..x. ..x.  +4dB

rhythm bossa-com-tamborim: Bossa com tamborim
  tempo 78 60-104
  level +5.5dB
  segunda          m..g O..g m..g O..g  -3dB
  tamborim-couro   XgXg gXgX gXgg XgXg  lead -3dB
  ganza            XtxT XtxT XtxT XtxT

rhythm bossa-lenta: Bossa lenta
  tempo 56 44-72
  tacet brush-floor brush-ride
  level +12dB
  brush-kick       x... X..g x... X..g  -7dB
  caixeta          x.x. .x.. x.x. .x..  lead
  vassourinha      W.w. W.w. W.w. W.w.  +1dB
  shaker           xgxt xgxt xgxt xgxt

rhythm bossa-de-estudio: Bossa de estúdio
  tempo 74 58-100
  tacet brush-floor brush-ride
  level +9.5dB
  brush-kick       x..x X..x x..x X..x  -4dB
  vassourinha      XgxX gxXg xgXg xXgx  loose -1dB
  caixeta          x..x ..x. ..x. .x..  lead
  cabasa           xxSx xxSx xxSx xxSx  -2dB

rhythm bossa-balanco: Sambalanço
  tempo 92 76-116
  level +4dB
  tanta            M..g O..g M..g O.og  -4dB
  tamborim-couro   X.X. XO.X .X.X .XO.  lead -3dB
  pandeiro         mxtX oxtX mxtX oxto  loose
  afoxe            SxxS SxxS SxxS SxxS  -3dB

rhythm bossa-do-beco: Bossa do Beco
  tempo 98 80-124
  tacet brush-floor
  level +5.5dB
  brush-kick       X..x X..x X..x X..x  -4dB
  tamborim-couro   X.x. X..X .x.X ..x.  lead -2dB
  brush-ride       X.xx X.xx X.xx X.xx  loose +2dB
  pedal            ..X. ..X. ..X. ..X.  +4dB
  ganza            xtxT xtxT xtxT xtxT  -1dB

rhythm bossa-sem-grave: Bossa para voz e violão
  # No bass drum: the guitarist's thumb has that part.
  level +9.5dB
  tamborim-couro   x.gx .gx. g.x. gx.g  lead -4dB
  shaker           xtxt xtxt xtxt xtxt  +3dB
  vassourinha      W.w. W.w. W.w. W.w.  +4dB

fill aro deslocado
  lead             - - .x.x .x.X

fill grave
  lead             - - ..x. xx..
  brush-floor      . . .    ..xx
  tanta,segunda    - - -    o.oo
  vassourinha      - - -    w.gg

triplet-fill tercinas
  lead             x .x x.x .xx
  brush-floor      . .  .   ..x

intro
  shaker,ganza,cabasa,afoxe  - - - - | - - - -
  lead                       . . . . | - - - -
  brush-kick,tanta,segunda   . . . . | . . . ...x

ending
  all              - - -    -    | x . . .
  lead             - - .x.x ..x. | x . . .
  brush-ride       - - -    -    | X . . .

section kit
  bank drumset
  tacet tom floor ride

rhythm kit-bossa-nova: Bossa nova no chimbal
  level +7.5dB
  kick             x..g x..g x..g x..g  +1dB
  cross-stick      X..X ..X. ..X. .X..  lead -1dB
  hihat            Xxxx Xxxx Xxxx Xxxx  +2dB

rhythm kit-bossa-prato: Bossa nova no prato
  tempo 80 62-108
  level +6dB
  kick             x..x x..x x..x x..x  -1dB
  cross-stick      X.X. .X.X .X.. X.X.  lead -1dB
  ride             xXxx xXxx xXxx xXxx  +2dB
  pedal            ..x. ..x. ..x. ..x.  +4dB

fill aro deslocado
  lead             - - .X.X .X.X

fill tom
  lead             - - ..X. .
  tom              . . .    x.x.
  floor            . . .    ...x

triplet-fill tercinas
  lead             X .X X.X .
  tom              . .  .   .x.
  floor            . .  .   ..x

intro
  hihat,ride       - - - - | - - - -
  lead             . . . . | - - - -
  kick             . . . . | . . . ...x

ending
  all              - - -    -    | x . . .
  lead             - - .X.X ..X. | . . . .
  ride             - - -    -    | X . . .

section vassourinhas
  bank drumset

rhythm kit-bossa-vassourinhas: Bossa nova com vassourinhas
  tacet brush-tom brush-floor brush-ride
  level +6dB
  brush-kick       X..x X..x X..x X..x  -5dB
  brush-snare      SwxS wxSw xwSw xSwx  lead -1dB
  pedal            ..x. ..x. ..x. ..x.  +6dB

fill acentos
  brush-snare      - - xSxS xSxS

fill tons
  brush-snare      - - - w
  brush-tom        . . . .xx.
  brush-floor      . . . ...X

triplet-fill tercinas
  brush-snare      Sw xS Sxx Sx.
  brush-floor      .  .  .   ..x

intro
  brush-snare      - - - -
  brush-kick       . . . ...x

ending
  all              - - -    -    | x . . .
  brush-snare      - - xSxS wwS. | W . . .
  brush-ride       . . .    .    | X . . .
`,
};
