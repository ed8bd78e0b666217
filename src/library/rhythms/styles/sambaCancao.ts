import type { StyleSource } from '../types';

export const SAMBA_CANCAO: StyleSource = {
  style: {
    id: 'samba-cancao',
    name: 'Samba-canção',
    description: {
      en:
        'The slow, sentimental samba of Rio’s radio and nightclubs in the 1940s and 1950s. ' +
        'Brushes and a soft surdo on beat 2 leave the room to the singer.',
      pt:
        'O samba lento e sentimental do rádio e das boates cariocas dos anos 1940 e 1950. ' +
        'Vassourinhas e um surdo macio no segundo tempo deixam espaço para a voz.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: true,
    evidence: 'unconfirmed',
  },
  notation: `
bank bossaNova
meter 4/4 16
tempo 58 44-76

section conjunto

rhythm samba-cancao: Samba-canção
  level +7.5dB
  primeira         m... o..g m... o..g  -1dB
  vassourinha      Xgxx Xgxx Xgxx Xgxx  lead
  tamborim-couro   x.x. .x.x .x.. x.x.  -2dB

rhythm samba-cancao-boate: Samba-canção de boate
  tempo 50 40-66
  level +12.5dB
  tanta            m... o... m..g o...  -2dB
  vassourinha      w.xx w.x. w.xx w.xg  lead

rhythm samba-cancao-regional: Samba-canção de regional
  tempo 66 52-84
  level +7.5dB
  segunda          m... o... m... o.g.
  pandeiro         mxtx Oxtx mxtx Oxto  lead
  ganza            xgxt xgxt xgxt xgxt  +1dB

rhythm samba-cancao-abolerado: Samba-canção abolerado
  tempo 54 44-70
  level +10.5dB
  tanta            m.k. o.o. m.kk o.o.  lead -2dB
  afoxe            Sdx. S.x. Sdx. S.x.
  vassourinha      w... w... w... w...

fill anacruse
  lead              - - - xgxX
  primeira,segunda  - - - o.oo

fill suspensão
  all              - - x .
  lead             - - X ..dx

triplet-fill tercinas
  lead             xg xg xgx Xxx

intro
  lead             x.gg x.gg x.xx rrxx

ending
  all              - - -    x    | x . . .
  lead             - - x.xx rrrr | X . . .

section kit
  bank drumset

rhythm kit-samba-cancao: Samba-canção na bateria
  tacet brush-tom brush-floor brush-ride
  level +10.5dB
  brush-kick       x... X..g x... X..g  -4dB
  brush-snare      Wgxx Wgxx Wxgx Wgxx  lead
  brush-hihat      ..x. ..x. ..x. ..o.  +3dB

fill anacruse
  brush-snare      - - - xdxS

fill tons
  brush-snare      - - - W
  brush-tom        . . . .xx.
  brush-floor      . . . ...x

triplet-fill tercinas
  brush-snare      Wx Wx Wxx .
  brush-tom        .  .  .   xx.
  brush-floor      .  .  .   ..x

intro
  brush-snare      W.w. W.w. W.xx rrxx

ending
  all              - - -    .    | x . . .
  brush-snare      - - W.xx rrrr | W . . .
  brush-ride       . . .    .    | X . . .
`,
};
