import type { StyleSource } from '../types';

export const SAMBA_FUNK: StyleSource = {
  style: {
    id: 'samba-funk',
    name: 'Samba-funk e samba-rock',
    description: {
      en:
        'Samba crossed with soul in the dance halls of Rio de Janeiro and São Paulo in the ' +
        '1970s. The snare has a backbeat, while the kick and hi-hat keep samba’s pickups.',
      pt:
        'O encontro do samba com o soul nos bailes do Rio e de São Paulo dos anos 1970. A ' +
        'caixa marca o dois e o quatro, enquanto bumbo e chimbal mantêm as antecipações do ' +
        'samba.',
    },
    chartTimeSig: '4/4',
    isDoubledOnJazzCharts: false,
    evidence: 'unconfirmed',
  },
  notation: `
bank drumset
meter 4/4 16
tempo 100 84-118
feel 0 -0.02 -0.08 -0.14
tacet tom floor crash

section kit

rhythm kit-samba-funk: Samba-funk
  level +4.5dB
  kick             X..x ...x X..x ...x  -1dB
  snare            .... X..g .g.. X.g.  lead
  hihat            XxxX XxxX XxxX XxOx  +2dB

rhythm kit-samba-rock: Samba-rock
  tempo 108 92-126
  level +3.5dB
  kick             X..x x... X.xx ....  -1dB
  snare            .... X... .... X..g  lead
  hihat            X.x. X.x. X.x. X.x.  +2dB
  pandeiro-nylon   mxtX oxtX mxtX oxto  loose -2dB
  timbal           ..s. ..oo .s.s ..oo  loose -2dB

rhythm kit-samba-soul: Samba-soul
  tempo 88 74-104
  level +5.5dB
  kick             X..x ..x. .x.x ...x  -1dB
  snare            ..g. X..g g.g. X...  lead
  hihat            X.xx X.xx X.xx X.O.  +2dB
  cuica            h.h. ...l .h.h ..l.  loose +4dB

rhythm kit-funk-de-partido: Funk de partido-alto
  tempo 104 88-120
  level +4dB
  kick             X... X.x. X... .x.x  -1dB
  snare            .X.g ...g .gX. g...  lead
  hihat            Xxxx XxOx Xxxx XxOx  +2dB
  agogo            .h.. l.l. l.h. .l.l  +3dB

fill um tempo
  snare            - - - Xx..
  tom              . . . ..X.
  floor            . . . ...X
  hihat            - - - .

fill dois tempos
  snare            - - XgdX gXgA
  kick             - - ..x. x.x.
  hihat            - - .    .

triplet-fill sextinas
  snare            .  X  Xxxxxx .
  tom              .  .  .      Xxx...
  floor            .  .  .      ...Xxx
  kick             X  .  X      X
  hihat            Xx Xx .      .

intro
  hihat                       - - - - | - - .    .
  pandeiro-nylon,cuica,agogo  - - - - | - - -    -
  snare                       . . . . | . . F..x Xx..
  floor                       . . . . | . . .    ..XX

ending
  # The last accent anticipates the bar line.
  all              - - .    .
  snare            - - XggX ggX.
  kick             - - X..X ...X
  crash            . . .    ...X
`,
};
