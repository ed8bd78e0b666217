import type { StyleSource } from '../types';

export const PARTIDO_ALTO: StyleSource = {
  style: {
    id: 'partido-alto',
    name: 'Partido-alto',
    description: {
      en:
        'The samba of improvised verses and a sung refrain, from Rio de Janeiro. The pandeiro ' +
        'leaves its running sixteenths for a broken line of slaps and bass notes, which the ' +
        'cuíca or agogô doubles.',
      pt:
        'O samba carioca de versos improvisados e refrão em coro. O pandeiro troca as ' +
        'semicolcheias corridas por uma frase quebrada de tapas e graves, dobrada pela cuíca ' +
        'ou pelo agogô.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'confirmed',
  },
  notation: `
bank samba
meter 4/4 16
tempo 94 72-120
feel 0 0.05 -0.16 -0.21

section roda
  # Every part starts with the off-beat half of the timeline.

rhythm partido-alto: Partido-alto
  level +2.5dB
  pandeiro-nylon   gS.g O.O. O.S. gO.O
  tanta            M..g O..g M..g O..g  loose -3dB
  repique-de-mao   gO.O k.Og k.Og kgOg  lead -4dB
  tamborim-couro   gXgX ggXg XgXg XggX  -3dB
  ganza            XtxT XtxT XtxT XtxT  -1dB

rhythm partido-alto-cuica: Partido-alto com cuíca
  level +2dB
  primeira         m..g O... m..g O...  -1dB
  cuica            .H.. L.L. L.H. .L.L  +4dB
  pandeiro         MxtX OxtX MxtX OxtO  lead -1dB
  reco-reco        W.xx W.xx W.xx W.xx

rhythm partido-alto-terreiro: Partido-alto de terreiro
  tempo 104 84-124
  level +1.5dB
  primeira         m... O... m... O..g  -1dB
  tanta            .s.o ..o. m.s. .o.o  lead -2dB
  agogo            .H.. L.L. L.H. .L.L  +2dB
  pandeiro-nylon   xStx OxOx OxSx tOxO  loose -2dB
  palmas-roda      X..X ..X. X..X ..X.  -3dB
  reco-reco-mola   XxxX XxxX XxxX XxxX
  cuica            .H.H ..L. L.H. ....  loose +2dB

rhythm partido-alto-verso: Partido-alto no verso
  tempo 86 68-120
  level +5dB
  tanta            m..g O... m.k. O..g  lead -2dB
  pandeiro         .S.. o.o. m.S. .o.m
  shaker           xtxT xtxT xtxT xtxT

fill resposta
  lead             - - SoSo .SoO
  primeira         - - -    O.oo

fill breque
  all              - - !.!. .
  tanta,primeira   - - m.m. ...o

triplet-fill tercinas
  lead             m OO Soo SOO
  primeira         m O  m   O.o

intro
  pandeiro,pandeiro-nylon             xS.. O.O. O.S. .O.O | xS.. O.O. O.S. .O.O
  palmas-roda,ganza,shaker,reco-reco  .    .    .    .    | -    -    -    -
  tanta,primeira                      .    .    .    .    | .    .    ...g O.oo

ending
  all              - - - -    | .!.. !.!. ! .
  tanta,primeira   - - - O.oo | .m.. m.m. O .

section pandeiro

rhythm partido-alto-pandeiro: Partido-alto no pandeiro
  level +5dB
  pandeiro-nylon   xStx OtOt OtSx tOtO  lead

rhythm partido-alto-palmas: Partido-alto na palma da mão
  tempo 100 80-124
  level +3.5dB
  pandeiro         gS.s O.O. M.S. gO.O  lead
  palmas-roda      X..X ..X. X..X ..X.  -3dB
  prato-e-faca     XxxX XxxX XxxX XxxX  +2dB

fill tapas dobrados
  lead             - - OxSS xSSO

fill rulo
  lead             - - O.S. rrrO

triplet-fill tercinas
  lead             xSx OO SOO SSO

intro
  lead             xS.. O.O. O.S. rrrO

ending
  all              - - -    -    | .!.. !.!. ! .
  lead             - - OxSS xOxO | .S.. O.O. S .

section invertido

rhythm partido-alto-invertido: Partido-alto invertido
  # Starts with the on-beat half, to follow the samba and pagode rhythms without crossing.
  level +4.5dB
  pandeiro-nylon   O.S. gO.O gS.g O.O.
  tanta            M..g O..g Mk.g O.k.  lead -3dB
  agogo            L.H. .L.L .H.. L.L.  +1dB
  ganza            XtxT XtxT XtxT XtxT  -1dB

fill resposta
  tanta            - - .S.o SoOO

fill breque
  all              - - .!.. .
  tanta            - - .S.. ..oo

triplet-fill tercinas
  tanta            M O Soo SOO

intro
  pandeiro-nylon   - - - - | - - -    -
  agogo            . . . . | - - -    -
  tanta            . . . . | . . ...g O.oo

ending
  all              - - .!.. !.!. | ! . . .

section kit
  bank drumset
  feel 0 -0.02 -0.08 -0.14
  tacet tom floor crash

rhythm kit-partido-alto: Partido-alto na bateria
  level +5.5dB
  kick             .... X.X. X... .X.X  -2dB
  snare            .A.g .... .gA. g...  lead -2dB
  hihat            X.x. X.x. X.x. X.xo  +2dB

rhythm kit-partido-alto-prato: Partido-alto no prato
  tempo 108 88-132
  level +4.5dB
  kick             .... X.x. X... .x.X  -2dB
  cross-stick      .X.x .... ..X. x...  lead
  ride             XxxX XxCx CxxX xCxC  +2dB
  pedal            ..X. ..X. ..X. ..X.  +4dB

fill tons
  lead             - - ..Xx X...
  tom              - - .    .Xx.
  floor            - - .    ...X

fill convenção
  lead             - - .xXx X.X.
  hihat,ride       - - X    .
  crash            . . .    ...x

triplet-fill tercinas
  lead             .X. .  Xxx .
  tom              .   .  .   Xx.
  floor            .   .  .   ..X
  kick             .   XX X   X
  hihat,ride       Xx  Xx .   .

intro
  hihat,ride       - - - - | -    -    -    .
  lead             . . . . | .X.. .    ..X. xXxX
  kick             . . . . | .    X.X. X    .

ending
  all              - - - - | .    .    . .
  lead             - - - - | .X.. .    X .
  kick             - - - - | .    X.X. X .
  floor            . . . . | .    X.X. . .
  crash            . . . . | .    .    X .
`,
};
