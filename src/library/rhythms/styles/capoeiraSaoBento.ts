import type { StyleSource } from '../types';

export const CAPOEIRA_SAO_BENTO: StyleSource = {
  style: {
    id: 'capoeira-sao-bento',
    name: 'Capoeira São Bento Grande',
    description: {
      en:
        'The fast, upright game of capoeira. The berimbau fills the rest that Angola leaves, ' +
        'and the circle claps in threes. Mestre Bimba’s Regional version uses one berimbau and ' +
        'two pandeiros.',
      pt:
        'O jogo rápido e alto da capoeira. O berimbau preenche a pausa do toque de Angola, e a ' +
        'roda bate três palmas. A Regional de Mestre Bimba usa um berimbau e dois pandeiros.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'confirmed',
  },
  notation: `
bank afro
meter 4/4 16
tempo 100 72-135

section bateria

rhythm capoeira-sao-bento-grande: São Bento Grande de Angola
  tempo 88 70-116
  level +3.5dB
  gunga            H.L. L.ZZ H.L. L.ZZ  +1dB
  medio            l.h. h.zz l.h. h.zz
  viola            h.ll h.zz hlhl l.zz  lead +2dB
  caxixi           x.x. X.tt x.x. X.tt  -3dB
  pandeiro         O.S. O.xx O.S. O.xx  -5dB
  rum              O.m. O... O.m. O..o  -5dB
  ga               l.h. l... l.h. l...  +1dB

rhythm capoeira-regional: São Bento Grande da Regional
  tempo 108 84-135
  level +4dB
  medio            L.ZZ H.ZZ L.L. H.ZZ  lead +2dB
  caxixi           X.tt X.tt X.x. X.tt  -3dB
  pandeiro         O.S. O.xx O.S. O.xx  -4dB
  pandeiro-nylon   o.s. o... oxsx o.xx  loose -3dB

rhythm capoeira-roda-de-rua: Roda de rua
  tempo 120 96-140
  level +1.5dB
  gunga            L.ZZ H.ZZ L.L. H.ZZ  +2dB
  viola            lhzz hlzz lhlh h.zz  lead +2dB
  caxixi           X.tt X.tt X.x. X.tt  -3dB
  pandeiro         OxSx Oxtx OxSx Oxtx  -5dB
  rum              O.B. O..g O.B. O.oo  loose -5dB
  agogo            L.H. L... L.H. L...  -2dB
  palmas-roda      X.X. X... X.X. X...  -5dB

rhythm capoeira-berimbau-e-palmas: Berimbau e palmas
  level +6dB
  gunga            H.L. L.ZZ H.L. L.ZZ  lead +1dB
  caxixi           x.x. X.tt x.x. X.tt  -3dB
  palmas-roda      X.X. X... X.X. X...  -5dB

rhythm capoeira-regional-solo: Regional no berimbau
  tempo 96 72-130
  level +6.5dB
  gunga            L.ZZ H.ZZ L.L. H.ZZ  lead
  caxixi           X.tt X.tt X.x. X.tt  -5dB

fill repique
  lead             - - LHLH LLH.
  rum              - - -    OoOo

fill contratempo
  lead             - - zL.L .LH.
  pandeiro         - - O.S. Srrx

triplet-fill tercinas
  lead             LH L LLH LLH

intro
  gunga,medio      L.L. L.L. LlLl L.zz | - - - -
  caxixi           -    -    -    -    | - - - -
  viola,pandeiro   .    .    .    .    | . . - -
  rum              .    .    .    .    | . . . o.oo

ending
  all                -    -    -    -    | ! . . .
  gunga,medio,viola  L.L. L.L. LlLl L.L. | L . . .
`,
};
