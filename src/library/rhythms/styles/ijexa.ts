import type { StyleSource } from '../types';

export const IJEXA: StyleSource = {
  style: {
    id: 'ijexa',
    name: 'Ijexá',
    description: {
      en:
        'A Candomblé rhythm that the afoxés carried into Salvador’s carnival. The two-tone ' +
        'bell is the tune. The smaller atabaques hold a calm, even step, and only the low rum ' +
        'varies.',
      pt:
        'Toque do candomblé que os afoxés levaram ao carnaval de Salvador. O agogô dá a ' +
        'melodia, os atabaques menores mantêm um passo calmo e só o rum varia.',
    },
    chartTimeSig: '4/4',
    isDoubledOnJazzCharts: false,
    evidence: 'confirmed',
  },
  notation: `
bank afro
meter 4/4 16
tempo 100 80-118
feel 0 0.01 -0.05 -0.02

section afoxé

rhythm ijexa: Ijexá
  level +4dB
  agogo            HH.L .LL. H.H. L.L.  +3dB
  rum              b... O.O. b..s O.O.  lead -1dB
  rumpi            S..g O.O. S..g O.O.  -4dB
  le               S.gS g.O. S.gS g.O.  -5dB
  xequere          X.tx X.tx X.tx X.tx  -1dB

rhythm ijexa-de-terreiro: Ijexá de terreiro
  tempo 90 74-108
  level +1.5dB
  ga               HH.H L.L. H.H. L.L.  +4dB
  rum              O..m ..O. O.s. OO..  lead -1dB
  rumpi            S..s O.o. S..s O.o.  -3dB
  le               S..s O... S..s O.o.  -4dB

rhythm ijexa-afoxe: Afoxé na rua
  tempo 106 90-122
  level +2.5dB
  agogo            HH.L .LL. H.H. L.L.  +3dB
  ga               l... l... l... l.l.  +3dB
  rum              B..o O.O. B.ss O.OO  lead -1dB
  rumpi            SggS OgOg SggS OgOg  loose -4dB
  xequere          B.tX B.tX B.tX BtXt  -1dB
  afoxe            SxxS xxSx SxxS xxSx  -2dB
  palmas-roda      X... X... X... X...  -6dB

rhythm ijexa-cancao: Ijexá para canção
  tempo 86 70-106
  level +6.5dB
  castanha         hh.l .ll. h.h. l.l.  +1dB
  rumpi            s..g o.o. s..g o.o.  lead +3dB
  caxixi           X.tx X.tx X.tx X.tx  -1dB

rhythm ijexa-de-trio: Ijexá com timbal e surdo
  tempo 112 94-128
  level +3dB
  agogo            HH.H L.L. H.H. L.L.  +2dB
  primeira         m... O.O. m... O.O.  -2dB
  timbal           SggS OgOg SgSS OgOO  lead -1dB
  cabasa           SxSx SxSx SxSx SxSx

rhythm ijexa-invertido: Ijexá invertido
  # The bell starts on its even half, as many songs have it.
  level +4.5dB
  agogo            H.H. L.L. HH.L .LL.  +3dB
  rum              b..s O.O. bs.s .OO.  lead -1dB
  le               S..g O.O. S..g O.O.  -4dB
  xequere          X.tx X.tx X.tx X.tx  -1dB

fill dobra do rum
  lead             - - OO.O .OOO

fill tapas
  lead             - - SgSS gSOO
  primeira         - - m    ..O.

triplet-fill tercinas
  lead             S OO SOO SOO

intro
  agogo,ga,castanha               - - - - | - - -    -
  le,xequere,caxixi,cabasa,afoxe  . . . . | - - -    -
  lead                            . . . . | . . S..S O.OO

ending
  all                - - -    -    | !!.! .!!. ! .
  lead               - - SgSS O.OO | SS.O .OO. O .
  agogo,ga,castanha  - - -    -    | HH.L .LL. L .

section kit
  bank drumset
  tacet tom floor crash

rhythm kit-ijexa: Ijexá na bateria
  level +4.5dB
  kick             .... X.X. .... X.X.  -2dB
  cross-stick      X..x .... X..x ....  lead
  ride             CC.X .XX. C.C. X.X.  +2dB
  pedal            X... X... X... X...  +4dB

rhythm kit-ijexa-pop: Ijexá pop
  tempo 108 90-124
  level +4dB
  kick             X... X... X... X.x.  -2dB
  snare            XX.x .gg. X.X. g.g.  lead -4dB
  hihat            xxOx xxOx xxOx xxOx  +2dB

fill rum
  tom              . . XX.X .
  floor            . . .    .XXx
  lead,hihat,ride  - - .    .

fill tapas
  lead             - - XgXX .X..
  floor            . . .    ..XX

triplet-fill tercinas
  lead             X  .  X.. X..
  tom              .  .  .xx .
  floor            .  .  .   .xX
  hihat,ride       Xx Xx .   .
  kick             .  XX .   X

intro
  lead             XX.x .xx. X.X. .
  floor,kick       .    .    .    X.X.

ending
  all              - - - - | .    .    . .
  lead             - - - - | XX.. .    . .
  floor            - - - - | ...X .XX. . .
  kick             - - - - | ...x .xx. X .
  crash            . . . . | .    .    X .
`,
};
