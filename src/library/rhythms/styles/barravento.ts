import type { StyleSource } from '../types';

export const BARRAVENTO: StyleSource = {
  style: {
    id: 'barravento',
    name: 'Barravento',
    description: {
      en:
        'A fast twelve-pulse rhythm of Candomblé Angola, also heard in capoeira and maculelê. ' +
        'The bell cuts across the four main beats, so the bar can be felt in two or in three.',
      pt:
        'Toque rápido de doze pulsos do candomblé de Angola, ouvido também na capoeira e no ' +
        'maculelê. O gã atravessa os quatro tempos, e o compasso pode ser sentido em dois ou ' +
        'em três.',
    },
    chartTimeSig: '6/8',
    isDoubledOnJazzCharts: false,
    evidence: 'unconfirmed',
  },
  notation: `
bank afro
meter 4/4 24
tempo 126 104-150

section atabaques

rhythm barravento: Barravento
  level +3dB
  ga               H.H .HH .H. H.H  +3dB
  rum              B.. O.o B.s OO.  lead -1dB
  rumpi            S.s .OO S.s .OO  -3dB
  le               Sgg Sgg Sgg Sgg  -5dB

rhythm barravento-cinco-toques: Barravento cadenciado
  tempo 110 92-130
  level +3dB
  ga               L.L .L. .H. H..  +3dB
  rum              b.. ..o O.. o.o  lead -1dB
  rumpi            S.g soo S.g soo  -2dB
  caxixi-grande    X.t X.t X.t X.t

rhythm barravento-dobrado: Barravento dobrado
  tempo 138 118-160
  level +2dB
  ga               H.H .LL .H. L.L  +3dB
  rum              O.O .O. Bss OOO  lead -1dB
  rumpi            SgS gOO SgS gOO  -4dB
  le               gSg SgS gSg Soo  -6dB
  xequere          B.t X.t B.t X.t  -1dB
  palmas-roda      X.. X.. X.. X..  -6dB

fill três contra dois
  rum              - - O.O .O.

fill corte
  rum              - - S.. FOO
  rumpi,le         - - S   .

triplet-fill dobra
  rum              - SOO SOO SdO

intro
  ga               - - - - | - - -   -
  rumpi            . . . . | - - -   -
  rum              . . . . | . . S.S .OO

ending
  all              - -   !.! .!. | ! . . .
  rum              - SOO S.S .S. | O . . .

section kit
  bank drumset

rhythm kit-barravento: Barravento na bateria
  tempo 118 98-142
  tacet floor crash
  level +3dB
  kick             X.. x.. X.. x..  -2dB
  ride             C.C .xC .C. C.x  +2dB
  cross-stick      X.x ... X.x ...  loose
  tom              ... .xx ... .xX  lead
  pedal            ... X.. ... X..  +4dB

fill três contra dois
  floor,kick        - - X.X .X.
  tom               - - .x. x.x
  ride,cross-stick  - - .   .

fill corte
  all              - - ! .
  tom              - - . Fxx

triplet-fill tons
  tom               - - Xxx X..
  floor             . . .   .XX
  ride,cross-stick  - - .   .

intro
  ride             - - - - | - - -   -
  tom              . . . . | . . X.x .xX

ending
  all              - - !.! .!. | . . . .
  kick             - - X.X .X. | X . . .
  crash            . . .   .   | X . . .
`,
};
