import type { StyleSource } from '../types';

export const GUARANIA: StyleSource = {
  style: {
    id: 'guarania',
    name: 'Guarânia',
    description: {
      en:
        'A slow song form from Paraguay, at home in Mato Grosso do Sul and in música ' +
        'sertaneja. The bass walks in three while the brush leans in two.',
      pt:
        'Canção lenta de origem paraguaia, de casa em Mato Grosso do Sul e na música ' +
        'sertaneja. O grave anda em três enquanto a vassourinha balança em dois.',
    },
    chartTimeSig: '3/4',
    isDoubledOnJazzCharts: false,
    evidence: 'unconfirmed',
  },
  notation: `
bank folclore
meter 3/4 24
tempo 88 66-116

section conjunto

rhythm guarania: Guarânia
  level +5.5dB
  bombo            O. m. m.  -4dB
  vassourinha      Xg xX xg  lead
  ganza            xt xT xt  +3dB

rhythm guarania-rasqueado: Rasqueado
  tempo 132 108-164
  level +5.5dB
  bombo            Ok mk O.  -3dB
  caixa            Xg gX gx  lead -3dB
  pandeiro         ox tS xt  loose -2dB

fill bombo
  bombo            O mo oO

fill rasgueio
  lead             Xx xxxxX... xxXx

triplet-fill de três em três
  lead             XggX ggXg gXxx

intro
  lead             - - - | - - -
  bombo            . . . | . m o

ending
  all              -  -        -        | ! . .
  lead             Xg xxxxxxxx xxxxxxxx | X . .

section kit
  bank drumset

rhythm kit-guarania: Guarânia na bateria
  tacet tom floor ride
  level +6.5dB
  kick             X. x. x.  -3dB
  cross-stick      .. .X ..  lead
  hihat            Xx xO xx  +2dB

fill tons
  tom              .  ..xx .
  floor            .  .    Xx
  hihat            Xx x    .
  cross-stick      .x X    .

fill aro
  cross-stick      .x .X xxX.

triplet-fill de três em três
  tom                ...X gg.. .
  floor              .    ..Xg gXgg
  hihat,cross-stick  X    .    .

intro
  hihat            - - - | - - -
  floor            . . . | . x xx

ending
  all              - - -  | . . .
  kick             - - -  | X . .
  floor            . . xx | . . .
  ride             . . .  | X . .
`,
};
