import type { StyleSource } from '../types';

export const CABULA: StyleSource = {
  style: {
    id: 'cabula',
    name: 'Cabula',
    description: {
      en:
        'A rhythm of Candomblé Angola, often named as a root of samba. The bell plays the line ' +
        'that the tamborim later took, and the open tones fall where the surdo would.',
      pt:
        'Toque do candomblé de Angola, apontado como uma das raízes do samba. O gã faz a frase ' +
        'que o tamborim herdou, e os sons abertos caem onde cairia o surdo.',
    },
    chartTimeSig: '4/4',
    isDoubledOnJazzCharts: false,
    evidence: 'unconfirmed',
  },
  notation: `
bank afro
meter 4/4 16
tempo 108 88-132
feel 0 -0.02 -0.08 -0.14

section atabaques

rhythm cabula: Cabula
  level +2dB
  ga               H.H. HH.H .H.H .HH.  +3dB
  rum              b... O.o. .s.s O..o  lead -1dB
  rumpi            SggS OOgS gSgS OOgg  -3dB
  le               sggs oogg sggs oogg  -2dB

rhythm cabula-samba-de-caboclo: Samba de caboclo
  tempo 122 102-140
  level +2dB
  ga               L.L. HH.L .L.L .HH.  +3dB
  rum              B.sO .OO. Bs.O .OOO  lead -1dB
  rumpi            SgSg OOgS gSgS OOSg  -4dB
  palmas-roda      X..X ..X. X..X ..X.  -4dB
  caxixi-grande    XtxT XtxT XtxT XtxT  -1dB

rhythm cabula-lenta: Cabula lenta
  tempo 90 74-108
  level +5dB
  ga               l.l. .l.l .l.. l.l.  +3dB
  rum              b..s O... bs.. O.o.  lead -1dB
  le               s.gs o.gs .s.g o.o.  -1dB

fill dobra
  rum              - - gOgO OSOO

fill corte
  rum              - - .S.S ..FO

triplet-fill tercinas
  rum              B OO SOO BOO

intro
  ga               - - - - | - - -    -
  le,rumpi         . . . . | - - -    -
  rum              . . . . | . . .s.s O.OO

ending
  all              - -    .!.! ..!. | ! . . .
  rum              - OOSO .S.S ..O. | O . . .
`,
};
