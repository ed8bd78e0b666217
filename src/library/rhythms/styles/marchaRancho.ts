import type { StyleSource } from '../types';

export const MARCHA_RANCHO: StyleSource = {
  style: {
    id: 'marcha-rancho',
    name: 'Marcha-rancho',
    description: {
      en:
        'The slow, lyrical march of Rio’s ranchos, the carnival pageants that came before the ' +
        'samba schools. Broad snare rolls close each phrase over a stately bass drum.',
      pt:
        'A marcha lenta e lírica dos ranchos cariocas, os cortejos que antecederam as escolas ' +
        'de samba. Rufos largos de caixa fecham cada frase sobre um surdo solene.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'unconfirmed',
  },
  notation: `
bank marcha
meter 4/4 16
tempo 80 66-96

section rancho

rhythm marcha-rancho: Marcha-rancho
  level +2dB
  primeira         m... O... m... O.o.  -1dB
  caixa            X.xx x.X. x.X. rrrr  lead
  pratos           ..m. ..m. ..m. ..m.  +3dB

rhythm marcha-rancho-lirica: Marcha-rancho lírica
  tempo 72 58-88
  level +7dB
  segunda          m... o... m... o.o.
  vassourinha      X.xx W.x. xX.x W.x.  lead
  pandeiro         m.x. o.x. m.x. o.z.  loose

rhythm marcha-rancho-desfile: Rancho em desfile
  tempo 90 74-106
  level +3dB
  bombo            M... O... M..m O.O.  -3dB
  tarol            XgdX xgXg xXgx Xzrr  lead
  pratos           ..m. ..m. ..m. O...  +1dB
  pandeiro         mtXt otXt mtXt otXt  loose -2dB
  ganza            x.Xt x.Xt x.Xt x.Xt  -2dB

fill rufo largo
  lead             - - rrrr rrRR

fill cadência
  lead                    - - Xx.x X.dd
  primeira,segunda,bombo  - - mo.o O

triplet-fill sextinas
  lead             Xx xX X..xxx XxxXxx

intro
  lead                    rrrr rrrr rrRR X.xx
  primeira,segunda,bombo  .    .    .    O

ending
  all              - - - -    | x    .    ! .
  lead             - - - X.xx | rrrr rrRR X .
`,
};
