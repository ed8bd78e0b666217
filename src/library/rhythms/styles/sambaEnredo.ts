import type { StyleSource } from '../types';

export const SAMBA_ENREDO: StyleSource = {
  style: {
    id: 'samba-enredo',
    name: 'Samba-enredo',
    description: {
      en:
        'The parade samba of Rio de Janeiro’s samba schools. The lowest surdo lands on beat 2, ' +
        'a higher one answers on beat 1, and the third cuts between them. The repinique calls ' +
        'the breaks.',
      pt:
        'O samba de desfile das escolas do Rio de Janeiro. O surdo de primeira marca o segundo ' +
        'tempo, o de segunda responde no primeiro e o de terceira corta entre os dois. O ' +
        'repinique chama as paradinhas.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'confirmed',
  },
  notation: `
bank samba
meter 4/4 16
tempo 132 112-155
feel 0 0.04 -0.26 -0.34

section bateria

rhythm batucada: Batucada
  level -2dB
  primeira         m... O... m... O...  -1dB
  segunda          O... m... O... m...  -2dB
  terceira         m... O.O. m... Oo.O  loose -2dB
  caixa            XgxX XgxX xXgX XgXz  loose
  repinique        XtaS XtaS XtaS XtaS  lead -3dB
  tamborim         XgXg XXgX gXgX gXXg
  agogo            L.L. L.H. .L.L .H.H  +2dB
  chocalho         XtxT XtxT XtxT XtxT  +2dB

rhythm enredo-avenida: Samba-enredo na avenida
  # The refrain at parade tempo, with the tamborins in carreteiro.
  tempo 144 120-160
  level -2.5dB
  primeira         m... O... m... O...  -1dB
  segunda          O... m... O... m...  -2dB
  terceira         m... O.O. .o.o O.Oo  loose -2dB
  caixa            XxxX XxxX XxxX XxzZ  loose
  repinique        XttS XttS XAtS XAaS  lead -3dB
  tamborim         XxtX XxtX XxtX XxtX
  cuica            L.H. H..L .H.H ..L.  loose +2dB
  chocalho         XtxT XtxT XtxT XtxT  +3dB

rhythm enredo-primeira-parte: Samba-enredo, primeira parte
  # Tamborins and chocalhos rest so that the verse is heard.
  level -0.5dB
  primeira         m... O... m... O...  -1dB
  segunda          O... m... O... m...  -2dB
  terceira         .... o... .... o.o.  loose -1dB
  caixa            XggX XggX gXgX XggX  loose
  repinique        xgtS xgtS xgtS xgtS  lead -3dB
  cuica            H.H. L..H .H.H ..L.  loose +2dB

rhythm enredo-caixa-em-cima: Batucada com caixa em cima
  # The caixas accent the tamborim timeline.
  tempo 138 116-155
  level -0.5dB
  primeira         m... O... m... O...  -1dB
  segunda          O... m... O... m...  -2dB
  terceira         m... O..o .o.o O.O.  loose -2dB
  tarol            XgXg XzgX gXgX zgXg  loose +1dB
  repinique        XttS XttS XttS XttS  lead -4dB
  tamborim         X.X. .X.X .X.. X.X.
  ganza            XtxT XtxT XtxT XtxT  +1dB

rhythm enredo-desenho: Desenho de tamborim
  tempo 136 116-155
  level -1dB
  primeira         m... O... m... O...  -1dB
  segunda          O... m... O... m...  -2dB
  caixa            XggX XggX XggX XggX  loose -1dB
  repinique        xttS xttS xttS xttS  lead -4dB
  tamborim         XxtX X.X. .X.X .XX.  loose +2dB
  agogo            H.H. LL.H .H.H .LL.  +1dB

rhythm enredo-bloco: Bloco de rua
  tempo 122 104-140
  tacet apito
  level -0.5dB
  primeira         m... O... m..o O...  -1dB
  segunda          O... m... O... m...  -2dB
  caixa            XggX ggXg XggX ggXz  loose
  repinique        X.aS X.aS .A.A XtaS  lead -2dB
  agogo            H.H. L.LH .H.H L.L.  +2dB
  ganza            XtxT XtxT XtxT XtxT  +1dB

fill virada
  terceira         - - O.oO .oOO
  repinique        - - AtAS .AAA
  caixa            - - XxxX xXXX
  tamborim         - - XxtX .XXX

fill paradinha
  all                        - - !    .
  primeira,segunda,terceira  - - M    .
  repinique                  - - A.dx AS.A

fill bossa
  all              - - !..! ..!.
  primeira         - - M..M ..O.
  segunda          - - O..O ..m.
  terceira         - - o..o ..o.
  repinique        - - AttA ttAS

triplet-fill tercinas
  terceira         m   Oo  Ooo OoO
  repinique        XtS XtS AxS AxSAxS
  caixa            Xxx Xxx Xxx XXX
  tamborim         XX  X   XXX XXX

intro
  # The repinique calls twice, the bateria answers, and the primeira enters on beat 2.
  apito                 W    .    X.X. .    | .    .    .    . | .    .    .    .
  repinique             A.AS .AS. .    .    | dxAS .AS. .    . | A.AS .A.S A.dx AtaS
  primeira              .    .    M..M ..M. | .    .    M.M. M | .    .    .    O
  segunda,terceira      .    .    m..m ..m. | .    .    m.m. m | .    .    .    .
  caixa,tarol,tamborim  .    .    X..X ..X. | .    .    X.X. X | .    .    .    .

ending
  all               - -    !..! ..!. | ! . . .
  segunda,terceira  - -    o..o ..o. | m . . .
  primeira          - -    O..O ..O. | M . . .
  repinique         - AtAS AttA ttAS | A . . .

section velha guarda

rhythm enredo-velha-guarda: Batucada da velha guarda
  tempo 112 96-132
  feel 0 0.05 -0.16 -0.21
  level +1dB
  primeira         m..g O... m..g O.o.  loose -1dB
  caixa            XggX XggX XggX Xgzz  -2dB
  pandeiro         MxtX OxtX MxtX OxtO  loose
  tamborim-couro   XgXg gXgX gXgg XgXg  -1dB
  reco-reco        W.xx W.xx W.xx W.xx  +2dB
  cuica            L.L. H..H .L.L ..H.  lead +2dB

rhythm enredo-cuica-e-agogo: Batucada de cuíca e agogô
  tempo 124 104-144
  level +2.5dB
  primeira         m.k. O..k .k.k O...  loose -1dB
  cuica            H.HL .H.H .H.H L.L.  lead +4dB
  agogo            L.L. HH.L .L.L .HH.  +2dB
  ganza            XtxT XtxT XtxT XtxT  +1dB

fill cuíca
  cuica            - - HH.H HLHL
  primeira         - - -    O.oO

fill breque
  all              - - !    .
  primeira         - - M    ...o
  cuica            - - H..L .H.H

triplet-fill tercinas
  cuica            LL H HHL HHL
  primeira         m  O m.o OoO
  tamborim-couro   XX X XXX XXX

intro
  cuica                 H.H. L..H .H.H ..L. | - - -    -
  tamborim-couro,agogo  .    .    .    .    | - - -    -
  primeira              .    .    .    .    | . . ...o O

ending
  all              - - .!.! ..!. | ! . . .
  primeira         - - .o.o ..O. | O . . .

section kit
  bank drumset
  feel 0 -0.02 -0.08 -0.14
  tacet tom floor crash

rhythm kit-batucada: Batucada na bateria
  tempo 120 100-145
  level +2dB
  kick             X..x X..x X..x X..x  -3dB
  snare            XggX gggX gXgX ggXg  lead
  floor            .... X... .... X..x
  pedal            ..X. ..X. ..X. ..X.  +4dB

rhythm kit-samba-cruzado: Samba cruzado
  tempo 120 92-136
  level +2dB
  kick             x..x X..x x..x X..x  -3dB
  snare            xgXg gXgX gXgg xgXg  lead
  tom              X... .... X... ....
  floor            .... X.x. .... Xx.x  loose
  pedal            ..X. ..X. ..X. ..X.  +4dB

fill tons
  snare            - - XxxX .
  tom              - - .    Xx..
  floor            - - .    ..XX

fill repinique
  snare            - - AgdA .A.A
  floor            - - .    X.X.
  kick             - - X    .

triplet-fill tercinas
  snare            Xgx Xgx Axx .
  tom              .   .   .   Xx.
  floor            .   X   .   ..X
  kick             X   X   X   X

intro
  snare            A.Ax .Ax. .    .    | A.Ax .A.x A.dx AggX
  floor,kick       .    .    X..X ..X. | .    .    .    X

ending
  snare            - - AggA ggA. | A . . .
  kick,floor       - - X..X ..X. | X . . .
  all              - - .    .    | . . . .
  crash            . . .    .    | X . . .
`,
};
