import type { StyleSource } from '../types';

export const PAGODE: StyleSource = {
  style: {
    id: 'pagode',
    name: 'Samba e pagode',
    description: {
      en:
        'Samba as it is played around a table in Rio de Janeiro. The tantã or surdo closes ' +
        'beat 1 and opens beat 2 under an unbroken pandeiro, while the repique de mão talks in ' +
        'the gaps.',
      pt:
        'O samba tocado em volta da mesa no Rio de Janeiro. O tantã ou o surdo abafa o ' +
        'primeiro tempo e solta o segundo, o pandeiro não para e o repique de mão conversa nos ' +
        'espaços.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'confirmed',
  },
  notation: `
bank samba
meter 4/4 16
tempo 96 72-124
feel 0 0.05 -0.16 -0.21

section roda

rhythm pagode: Pagode de mesa
  level +3.5dB
  tanta            M.kg O.kg Mk.g O.ko  loose -2dB
  repique-de-mao   k.Og kgOg gO.O k.Og  lead -2dB
  pandeiro-nylon   MxtX OxtO MxtX OxtO  loose -2dB
  tamborim-couro   XgXg XggX gXgX ggXg  -1dB
  ganza            XtxT XtxT XtxT XtxT  -1dB

rhythm samba-de-raiz: Samba de raiz
  tempo 90 70-120
  level +2dB
  primeira         m..g O..g m..g O...  -1dB
  pandeiro         MxtX OxtX MxtX OxtO  loose -1dB
  tamborim-couro   XgXg gXgX gXgg XgXg  -1dB
  cuica            H.H. .L.H .H.. L.L.  lead +2dB
  reco-reco        W.xx W.xx W.xx W.xx
  agogo            l.l. .h.h .l.. h.h.  +2dB

rhythm pagode-refrao: Pagode no refrão
  tempo 108 88-128
  level +1dB
  primeira         m... O... m... O...  -1dB
  tanta            M.so .oS. Ms.o .oSo  loose -4dB
  repique-de-mao   SgOg SgOO gOgO SgOg  lead -2dB
  pandeiro-nylon   MxtS OxtX MStS OxtO  loose -2dB
  tamborim         X.X. XX.X .X.X .XX.  -2dB
  reco-reco-mola   XxxX XxxX XxxX XxxX  +1dB
  palmas-roda      X..X ..X. X..X ..X.  -3dB

rhythm pagode-romantico: Pagode romântico
  tempo 78 64-120
  level +5.5dB
  tanta            m..g O... m..g O.o.  lead -2dB
  pandeiro-nylon   mxtx oxtx mxtx oxto  loose
  shaker           XtxT XtxT XtxT XtxT  -2dB
  repique-de-mao   ..k. ...o .k.k ..o.  loose

rhythm samba-de-botequim: Samba de botequim
  tempo 100 76-124
  level +2.5dB
  tanta            M..k O.k. Mk.k O.oo  lead -2dB
  tamborim-couro   XgXg XXgX gXgX gXXg  -1dB
  prato-e-faca     XxxW .xxX XxxW .xxX  +2dB

fill repique
  repique-de-mao   - - SOgS OgOO
  tanta            - - M.oo .oOo
  cuica            - - .H.H HLHL
  primeira         - - -    O.oo

fill breque
  all              - - ! .
  tanta,primeira   - - M ..oo

triplet-fill tercinas
  repique-de-mao   kO kO SOO SOO
  tanta            M  O  Moo SoO
  cuica            HH L  HHL HHL
  primeira         m  O  m   O.o

intro
  tamborim,tamborim-couro,shaker        - - - - | - - -    -
  pandeiro,pandeiro-nylon,prato-e-faca  . . . . | - - -    -
  tanta,primeira                        . . . . | . . ...o O.oo
  repique-de-mao                        . . . . | . . .O.O SgOO

ending
  all              - - .!.! ..!. | ! . . .
  tanta,primeira   - - .m.m ..o. | O . . .

section pandeiro

rhythm samba-no-pandeiro: Samba no pandeiro
  level +4.5dB
  pandeiro-nylon   MxtX OxtO MStX OxSo  lead

rhythm samba-teleco-teco: Teleco-teco
  tempo 104 80-128
  level +3.5dB
  pandeiro         MxtX Oxto MxtX Oxto  lead
  tamborim-couro   XgXg XOgX gXgX gXOg  -1dB

fill tapas
  lead             - - SxtS xtSS

fill rulo
  lead             - - Mrrr S.oO
  tamborim-couro   - - .    X

triplet-fill tercinas
  lead             Mxx Oxx SxO SOO

intro
  lead             Rrrr S..o OxSx oSxo

ending
  lead             - - xSxS rrS. | O . . .
  tamborim-couro   - - .X.X ..X. | O . . .

section kit
  bank drumset
  feel 0 -0.02 -0.08 -0.14
  tacet tom floor crash

rhythm kit-samba: Samba no aro
  level +4.5dB
  kick             X..x X..x X..x X..x  -3dB
  cross-stick      X.X. X..X .X.X ..X.  lead
  hihat            XxxX XxxX XxxX XxxX  +2dB

rhythm kit-samba-no-prato: Samba no prato
  tempo 120 96-150
  level +4.5dB
  kick             x..x X..x x..x X..x  -3dB
  snare            g.x. .x.X .x.g x.X.  lead -2dB
  ride             XxX. XxXx .XxX .xX.  loose +2dB
  pedal            ..X. ..X. ..X. ..X.  +4dB

rhythm kit-pagode: Pagode na bateria
  tempo 88 70-112
  level +5.5dB
  kick             x..x X... x..x X..x  -3dB
  cross-stick      X.X. .X.X .X.. X.X.  lead
  hihat            XxOx XxOx XxOx XxOx  +2dB
  floor            .... x... .... x.x.

fill tons
  lead             - - xX.X .
  tom              - - .    Xx..
  floor            - - .    ..xX
  hihat,ride       - - -    .

fill breque
  all              - - ! .
  lead             - - X .X.X

triplet-fill tercinas
  lead             XX X  Xxx .
  tom              .  .  .   Xx.
  floor            .  .  .   ..X
  kick             X  X  X   X
  hihat,ride       Xx Xx .   .

intro
  lead             X.X. X..X .X.X ..X. | - - .X.X .
  hihat,pedal      .    .    .    .    | - - -    -
  floor            .    .    .    .    | . . .    X.xx

ending
  all              - - .!.! ..!. | . . . .
  kick             - - .X.X ..X. | X . . .
  crash            . . .    .    | X . . .
`,
};
