import type { StyleSource } from '../types';

export const AFRO_SAMBA: StyleSource = {
  style: {
    id: 'afro-samba',
    name: 'Afro-samba',
    description: {
      en:
        'Named after the 1966 album by Baden Powell and Vinicius de Moraes, which joined Rio’s ' +
        'samba to Bahia’s Candomblé and capoeira. It is a repertoire more than one beat: ' +
        'listen for atabaques, bell and afoxé.',
      pt:
        'O nome vem do disco de 1966 de Baden Powell e Vinicius de Moraes, que uniu o samba ' +
        'carioca ao candomblé e à capoeira da Bahia. É mais um repertório que um toque: repare ' +
        'nos atabaques, no agogô e no afoxé.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'unconfirmed',
  },
  notation: `
bank afro
meter 4/4 16
tempo 92 70-120
feel 0 -0.02 -0.08 -0.14

section conjunto

rhythm afro-samba: Afro-samba
  level +2dB
  agogo            H.H. LL.H .H.H .LL.  +2dB
  rum              M..S O.O. mS.s OO.O  lead -1dB
  primeira         m..g O... m..g O...  -3dB
  afoxe            SxxS SxxS SxxS SxxS  -1dB

rhythm afro-samba-berimbau: Afro-samba com berimbau
  tempo 86 68-108
  level +4.5dB
  ga               l.l. .h.h .h.. l.l.  +3dB
  gunga            L.zz L.H. zL.z H.H.  loose +1dB
  caxixi           X.tx X.x. tX.t X.x.  -3dB
  rum              b... O..g b..s O.o.  lead -1dB
  pandeiro         mxtX oxtX mxtX oxto  -2dB

rhythm afro-samba-lamento: Afro-samba de lamento
  tempo 70 56-88
  level +5dB
  ga               l.l. l..h .h.h ..l.  +3dB
  rum              b..g O... b..g O.oo  lead -1dB
  caxixi-grande    Xgxt Xgxt Xgxt Xgxt

rhythm afro-samba-terreiro: Afro-samba de terreiro
  tempo 104 86-124
  level +1.5dB
  ga               H.H. HL.H .H.H .LL.  +3dB
  rum              B.O. .O.s .s.s O.OO  lead -1dB
  rumpi            SggS OOgS gSgS OOgg  loose -4dB
  le               V.v. Vv.V .v.V .vV.  -6dB
  xequere          X.tx B.tx X.tx B.tx  -2dB

rhythm afro-samba-refrao: Afro-samba no refrão
  tempo 112 92-130
  level +2.5dB
  agogo            L.L. .H.H .H.. L.L.  +2dB
  rumpi            SgOg gSgO gSgg OOSg  lead -1dB
  primeira         m..o O... m..o O.o.  -2dB
  pandeiro         MxtX OxtO MxtX OxtO  loose -3dB
  afoxe            SxxS SxxS SxxS SxxS  -2dB
  palmas-roda      X..X ..X. X..X ..X.  -5dB

fill atabaque
  lead             - - gSgS OOOO

fill suspensão
  all              - - ! .
  agogo,ga         - - - -
  lead             - - S ..dO

triplet-fill tercinas
  lead             M OO SOO SOO

intro
  agogo,ga,gunga                      - - - - | - - -    -
  afoxe,caxixi,caxixi-grande,xequere  . . . . | - - -    -
  lead                                . . . . | . . .s.s O.OO

ending
  # The drums thin out and leave the bell.
  all              - - -    -    | x . . .
  agogo,ga         - - -    -    | - - L .
  lead             - - .S.S O.OO | O . o .

section kit
  bank drumset

rhythm kit-afro-samba: Afro-samba nos tons
  tacet crash
  level +4dB
  kick             X..x X..x X..x X..x  -4dB
  ride             C.C. XX.C .C.C .XX.  +2dB
  tom              ...x .... .x.x ....  loose
  floor            .... X.x. .... Xx.x  lead
  pedal            ..x. ..x. ..x. ..x.  +4dB

fill atabaque
  tom              - - xXxX .
  floor            - - .    XxXX
  ride             - - .    .

fill suspensão
  all              - - ! .
  floor            - - . ..dX

triplet-fill tercinas
  tom              .  .  X.. X..
  floor            .  Xx .xx .xX
  kick             X  X  X   X
  ride             CC X  .   .

intro
  ride             - - - - | - - - -
  tom,floor        . . . . | - - - -

ending
  all              - - - - | . . . .
  kick             - - - - | X . . .
  crash            . . . . | x . . .
`,
};
