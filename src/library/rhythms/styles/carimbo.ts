import type { StyleSource } from '../types';

export const CARIMBO: StyleSource = {
  style: {
    id: 'carimbo',
    name: 'Carimbó',
    description: {
      en:
        'A swirling dance from the coast of Pará, named after the curimbó, a hollow log that ' +
        'the drummer sits on. The low drum holds the pattern, the high one improvises, and ' +
        'maracas keep time.',
      pt:
        'Dança de saias rodadas do litoral do Pará, batizada pelo curimbó, tronco escavado ' +
        'sobre o qual se senta o batedor. O tambor grave segura a base, o agudo improvisa e as ' +
        'maracas conduzem.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'unconfirmed',
  },
  notation: `
bank folclore
meter 4/4 16
tempo 118 100-140

section conjunto

rhythm carimbo: Carimbó
  level +4dB
  curimbo          O..S O.O. O..S O.O.  -2dB
  curimbo-agudo    SgsS gsSg SgsS gsOo  lead -4dB
  maraca           X.xt X.xt X.xt X.xt  +1dB

rhythm carimbo-pau-e-corda: Carimbó pau e corda
  tempo 124 104-144
  level +3dB
  curimbo          M..S ..O. M..S .oO.  -2dB
  curimbo-agudo    .gS. sO.g .gS. sOgO  lead -3dB
  curimbo-paus     X.xX .xX. X.xX .xX.
  maraca           XtXt XtXt XtXt XtXt
  reco-reco        W.xx W.xx W.xx W.xx

rhythm carimbo-praieiro: Carimbó praieiro
  tempo 134 116-152
  level +2.5dB
  curimbo          O.sS g.O. O.sS O.O.  -2dB
  curimbo-agudo    SgOO SgOg SgOO gSOO  lead -4dB
  maraca           XtxT XtxT XtxT XtxT
  ganza            x.Xt x.Xt x.Xt x.Xt  -1dB
  pandeiro         mxtS xtox mxtS xtox  loose -3dB

rhythm carimbo-chamegado: Carimbó chamegado
  tempo 102 86-120
  level +6dB
  curimbo          m..s o.o. m..s o.o.
  curimbo-agudo    ..s. ...g ..s. .g.o  lead -1dB
  maraca           x.Xt x.Xt x.Xt x.Xt
  caixeta          x..x ..l. x..x ..l.

rhythm carimbo-dois-curimbos: Dois curimbós
  level +2.5dB
  curimbo          OggS ggOg OggS OgOg  -2dB
  curimbo-agudo    .sS. Os.s .sS. sO.O  lead -2dB

fill repique
  curimbo-agudo    - - SSgS OOOO

fill chamada
  all              - - !    .
  curimbo          - - S    O.OO
  curimbo-agudo    - - S.dS .O..

triplet-fill tercinas
  curimbo-agudo    Ss sS SOO SOO
  curimbo          O  OO O   O.O

intro
  curimbo              O O O..S O.O. | - - -    -
  maraca,curimbo-paus  . . .    .    | - - -    -
  curimbo-agudo        . . .    .    | . . SSgS OOOO

ending
  all                   - - -    .    | ! . . .
  curimbo-agudo,maraca  - - rrrr RRRR | X . . .
  curimbo               - - O.O. O.O. | O . . .

section kit
  bank drumset

rhythm kit-carimbo: Carimbó na bateria
  tempo 124 104-144
  tacet tom floor crash
  level +2.5dB
  kick             X... X.x. X... X.x.  -1dB
  snare            ...X ..X. .g.X ..Xg  lead -3dB
  hihat            X.xx X.O. X.xx X.O.  +2dB

fill repique
  snare            - - XXgX .
  tom              . . .    XX..
  floor            . . .    ..XX
  hihat            - - x    .

fill chamada
  all              - - ! .
  floor            . . . X.XX

triplet-fill tercinas
  snare            .  .X X.. X..
  tom              .  .  .xx .
  floor            .  .  .   .xX
  hihat            Xx XO x   .
  kick             X  Xx X   X

intro
  floor            X X X... X.X.
  snare            . . ...X ...x

ending
  all              - - .    .    | . . . .
  snare            - - rrrr RRRR | . . . .
  kick             - - X    X    | X . . .
  crash            . . .    .    | X . . .
`,
};
