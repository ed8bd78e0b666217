import type { StyleSource } from '../types';

export const MAXIXE: StyleSource = {
  style: {
    id: 'maxixe',
    name: 'Maxixe',
    description: {
      en:
        'The ballroom dance of Rio de Janeiro around 1900, born of polka and lundu, and a ' +
        'parent of samba. Listen for short-long-short on beat 1 and two even eighths on beat ' +
        '2.',
      pt:
        'A dança de salão carioca de 1900, filha da polca e do lundu e precursora do samba. ' +
        'Repare na síncope do primeiro tempo e nas duas colcheias do segundo.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'single-source',
  },
  notation: `
bank samba
meter 2/4 16
tempo 96 76-120
feel 0 -0.02 -0.08 -0.14

section banda

rhythm maxixe: Maxixe de banda
  level +3dB
  bombo            O..m O.o.  -3dB
  caixa            xX.x X.x.  lead
  pratos           .... m.m.  +3dB
  reco-reco        xW.x X.x.

rhythm maxixe-de-coreto: Maxixe de coreto
  tempo 108 88-126
  level +2.5dB
  bombo            O..o M.M.  -3dB
  tarol            XZgX XgZg  lead
  pratos           ..m. ..O.  +1dB
  pandeiro         MxtX OxOx  loose -3dB
  ganza            XtxT XtxT  -2dB

rhythm maxixe-samba: Samba amaxixado
  tempo 102 84-122
  level +3dB
  segunda          m..o O.o.
  caixa            gXgx Xgxg  lead -2dB
  pandeiro         MxtX Oxto  loose -1dB
  prato-e-faca     xW.x XxXx  +2dB

fill rufo
  lead             xX.x ddddDDDD
  bombo,segunda    -    O

fill breque
  all              !!.! !
  bombo,segunda    mM.m M
  pratos           .    M

triplet-fill tercinas
  lead             Xxx XxX
  bombo,segunda    O   O.o

intro
  lead             dddddddd ddddDDDD | xX.x X
  bombo,segunda    .        .        | mM.m M.o.

ending
  all                   -    -        | ! !
  lead                  xX.x ddddDDDD | X X
  bombo,segunda,pratos  -    -        | M O

section salão

rhythm maxixe-de-salao: Maxixe de salão
  level +5dB
  pandeiro         MxtX OxOx  lead
  caixeta          xX.x L.l.  -2dB

rhythm maxixe-tango-brasileiro: Tango brasileiro
  tempo 80 66-120
  level +4.5dB
  segunda          o..m O.m.  -2dB
  pandeiro         mx.x o.x.  lead
  vassourinha      xX.x W.x.  loose

fill rulo
  pandeiro         MS.x ddddS.o.

fill breque
  all              xX.x X
  pandeiro         oS.o S..o

triplet-fill tercinas
  pandeiro         Oxx SoO

intro
  pandeiro         Rrrr dddddddd | oS.o S.o.

ending
  all              -    -        | x X
  pandeiro         oS.o dddddddd | S O

section kit
  bank drumset

rhythm kit-maxixe: Maxixe na bateria
  tacet floor crash
  level +3.5dB
  kick             X..x X.x.  -3dB
  snare            xZgx XgXg  lead
  pedal            ..X. ..X.  +4dB

fill rufo
  snare            xX.x ddddDDDD

fill breque
  snare            xA.x A
  kick             X    X
  floor            .    ..xx

triplet-fill tercinas
  snare            Xxx X..
  floor            .   .xX
  kick             X   X

intro
  snare            dddddddd ddddDDDD | xX.x X
  kick             .        .        | .    X.x.

ending
  snare            xX.x ddddDDDD | A .
  kick             -    -        | X X
  crash            .    .        | . X
`,
};
