import type { StyleSource } from '../types';

export const CAPOEIRA_ANGOLA: StyleSource = {
  style: {
    id: 'capoeira-angola',
    name: 'Capoeira Angola',
    description: {
      en:
        'The slow, low game of capoeira, from Bahia. The gunga berimbau plays two buzzes, a ' +
        'low note and a high one. The médio turns them around, and the viola improvises.',
      pt:
        'O jogo lento e rasteiro da capoeira baiana. O gunga toca dois chiados, uma nota solta ' +
        'e uma presa. O médio inverte o toque e a viola improvisa.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'confirmed',
  },
  notation: `
bank afro
meter 2/4 16
tempo 60 44-80

section bateria

rhythm capoeira-angola: Capoeira Angola
  level +6dB
  gunga            L.H. ..ZZ  +1dB
  medio            H.L. ..zz  -1dB
  viola            l.hl h.zz  lead +2dB
  caxixi           x.x. X.tt  -3dB
  pandeiro         O.S. O.xx  -6dB
  rum              o.m. O...  -6dB
  castanha         l.h. l...
  reco-reco        w.w. w.xx  +3dB

rhythm capoeira-ladainha: Ladainha
  tempo 50 40-66
  level +10dB
  gunga            L.H. ..zz  +1dB
  medio            h.l. ..zz  lead
  caxixi           x.x. X.tt  -3dB
  pandeiro         o.s. o.z.  -3dB

rhythm capoeira-sao-bento-pequeno: São Bento Pequeno
  tempo 70 54-88
  level +7dB
  medio            H.L. ..ZZ  +1dB
  viola            h.lh .lzz  lead +2dB
  caxixi           x.x. X.tt  -3dB
  pandeiro         OxSx O.xx  -7dB
  rum              o.mg O..g  -6dB
  ga               h.l. l...  +1dB

rhythm capoeira-tres-berimbaus: Angola a três berimbaus
  tempo 64 48-82
  level +6.5dB
  gunga            L.H. ..ZZ  +1dB
  medio            H.L. ..ZZ  -1dB
  viola            HlLh Ldzz  lead
  caxixi           X.x. X.xt  -3dB

rhythm capoeira-gunga: Angola no gunga
  tempo 56 42-78
  level +10.5dB
  gunga            L.H. ..ZZ  lead
  caxixi           x.x. X.tt  -4dB

fill repique
  lead             L.H. zLHL
  rum              -    O.oo

fill dobra
  lead             L.llL.H. L.llH.z.
  pandeiro         -        O.ddddx.

triplet-fill tercinas
  lead             LLH LHz

intro
  # The berimbaus enter from the lowest to the highest.
  gunga            LlLl L.zz | - -
  caxixi           -    -    | - -
  medio            .    ..zz | - -
  viola,pandeiro   .    .    | . -

ending
  # Repeated open notes call the players to the foot of the berimbau.
  all                -    -    | ! .
  gunga,medio,viola  LlLl LlLl | L .
`,
};
