import type { StyleSource } from '../types';

export const VALSA: StyleSource = {
  style: {
    id: 'valsa',
    name: 'Valsa brasileira',
    description: {
      en:
        'The waltz of choro circles and street serenades. A single bass note on beat 1 and two ' +
        'light strokes leave the melody free to stretch.',
      pt:
        'A valsa das rodas de choro e das serestas. Um só grave no primeiro tempo e dois ' +
        'toques leves deixam a melodia livre.',
    },
    chartTimeSig: '3/4',
    isDoubledOnJazzCharts: false,
    evidence: 'unconfirmed',
  },
  notation: `
bank folclore
meter 3/4 24
tempo 108 66-180

section seresta

rhythm valsa-seresta: Valsa de seresta
  tempo 96 66-132
  level +8dB
  pandeiro         O. Xg Xg  lead
  vassourinha      W. x. x.
  segunda          o. .. m.  -2dB

rhythm valsa-choro: Valsa-choro no pandeiro
  tempo 144 108-190
  level +6.5dB
  pandeiro         Ot Xt Xx  lead

rhythm valsa-de-coreto: Valsa de coreto
  tempo 156 120-190
  level +5.5dB
  segunda          O. .. m.
  caixa            .. Xg x.  lead -2dB
  triangulo        O. m. m.

fill rulo
  lead             X xxxxxxxx xxxxxxxx

fill hemíola
  lead             Xx gX xg
  segunda          o  .o .

triplet-fill de três em três
  lead             X Xggx ggXg

intro
  lead             xxxxxxxx xxxxxxxx xxxxxxxx | X x x
  segunda          .        .        .        | o . .

ending
  all              - -        -        | ! . .
  lead             X xxxxxxxx xxxxxxxx | X . .
  pandeiro         O xxxxxxxx xxxxxxxx | O . .

section kit
  bank drumset

rhythm kit-valsa: Valsa com vassourinhas
  tempo 126 84-180
  tacet brush-tom brush-floor
  level +8.5dB
  brush-kick       X. .. ..  -4dB
  brush-snare      W. xg X.  lead
  brush-ride       X. xx x.  +2dB
  pedal            .. x. x.  +4dB

fill rulo
  brush-snare      X xxxxxxxx xxxxxxxx

fill tons
  brush-snare      Xx .  .
  brush-tom        .  Xx .
  brush-floor      .  .  Xx
  brush-ride       .  .  .

triplet-fill de três em três
  brush-snare      W Xgg. gg..
  brush-tom        . ...X .
  brush-floor      . .    ..X.
  brush-ride       X .    .

intro
  brush-snare      W x x | W xx Xx

ending
  all              - -        -        | ! . .
  brush-snare      X xxxxxxxx xxxxxxxx | W . .
`,
};
