import type { StyleSource } from '../types';

export const CALANGO: StyleSource = {
  style: {
    id: 'calango',
    name: 'Calango',
    description: {
      en:
        'A country dance and sung duel of Minas Gerais and inland Rio de Janeiro, led by an ' +
        'eight-bass accordion. The pandeiro runs lightly in two and stays out of the singers’ ' +
        'way.',
      pt:
        'Baile e desafio cantado de Minas Gerais e do interior fluminense, puxado pela sanfona ' +
        'de oito baixos. O pandeiro corre leve, em dois, sem atrapalhar os versos.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'unconfirmed',
  },
  notation: `
bank folclore
meter 4/4 16
tempo 110 92-130

section baile

rhythm calango: Calango mineiro
  level +3.5dB
  pandeiro         OxtM OxSx OxtM OxSx  lead
  tanta            O..m o.k. O..m o.k.  -5dB
  reco-reco        W.xx W.xx W.xx W.xx  +2dB

rhythm calango-desafio: Calango de desafio
  tempo 102 86-122
  level +4dB
  pandeiro         O.xm OxSx O.xm OtSo  lead

rhythm calango-de-baile: Calango de baile
  tempo 122 104-140
  level +2.5dB
  pandeiro-nylon   OxtM OxSx OxtM OSxS  lead -2dB
  zabumba          O..m O... O..m O.m.  loose -4dB
  bacalhau         ..x. ..X. ..x. .x.x  +1dB
  triangulo        M.Om M.Om M.Om M.Om  +2dB

rhythm calango-fluminense: Calango fluminense
  tempo 106 88-126
  level +3.5dB
  pandeiro         MxtO MxOx MxtO MxSx  lead
  tanta            m... O.o. m..g O...  loose -4dB
  ganza            XtxT XtxT XtxT XtxT  -1dB
  palmas           x... x... x... x.x.

rhythm calango-da-roca: Calango da roça
  tempo 114 96-134
  level +3.5dB
  pandeiro         O.xx S.xx O.xx S.xo  lead
  caixa            XggX xgXg XggX xgzz  loose -3dB
  reco-reco        x.W. x.W. x.W. xxW.  +2dB

fill fim de verso
  lead             - - OxSO xSOO
  tanta,zabumba    - - -    o.oo

fill deixa
  all              - - ! .
  lead             - - S rrro

triplet-fill tercinas
  lead             Oxm OxS OxS OSS

intro
  lead                       Rrrr S.o. OxtM OxSx
  reco-reco,triangulo,ganza  .    .    -    -

ending
  all              - - !..! !.!. | ! . . .
  lead             - - OxtS O.S. | O . . .
`,
};
