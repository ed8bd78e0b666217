import type { StyleSource } from '../types';

export const CONGO_DE_OURO: StyleSource = {
  style: {
    id: 'congo-de-ouro',
    name: 'Congo de ouro',
    description: {
      en:
        'A hand-drum rhythm of Candomblé Angola and Umbanda, and an ancestor of the Rio funk ' +
        'beat. Slaps follow the bell in the first half of the bar, and open tones answer in ' +
        'the second.',
      pt:
        'Toque de mão do candomblé de Angola e da umbanda, e um ancestral da batida do funk ' +
        'carioca. Os tapas seguem o gã na primeira metade do compasso, e os sons abertos ' +
        'respondem na segunda.',
    },
    chartTimeSig: '4/4',
    isDoubledOnJazzCharts: false,
    evidence: 'unconfirmed',
  },
  notation: `
bank afro
meter 4/4 16
tempo 116 96-140

section atabaques

rhythm congo-de-ouro: Congo de ouro
  level +3dB
  ga               H..H ..H. ..H. H...  +3dB
  rum              B... ..s. b.O. O.oo  lead -1dB
  rumpi            OggS ggSg ggOg OgOg  -3dB
  le               oggS ggSg ggog ogog  -4dB

rhythm congo-de-umbanda: Congo com palmas
  tempo 104 88-124
  level +2.5dB
  ga               l..l ..l. ..h. h...  +3dB
  rumpi            S..S ..S. .gO. O.g.  lead
  palmas-roda      X... X... X... X...  -4dB
  caxixi           X.tx X.tx X.tx X.tx  -4dB

rhythm congo-dobrado: Congo dobrado
  tempo 128 108-146
  level +2.5dB
  ga               H..H ..H. ..LL .L..  +3dB
  rum              B.oO .oO. BsOO sOOs  lead -1dB
  rumpi            SggS ggSg ggOO gOgg  -3dB
  le               SgSS gSSg SgOO gOOg  -6dB
  xequere          X.tx X.tx X.tx X.tx  -2dB

fill dobra
  lead             - - OOSO OSOO

fill corte
  lead             - - S..F ..OO

triplet-fill tercinas
  lead             S.S .S OOS OOS

intro
  ga               - - - - | - - -    -
  le,caxixi        . . . . | - - -    -
  lead             . . . . | . . ..O. O.OO

ending
  all              - - -    -    | !..! ..!. ! .
  lead             - - OOSO OSOO | S..S ..S. O .
`,
};
