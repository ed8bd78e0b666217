import type { StyleSource } from '../types';

export const MACULELE: StyleSource = {
  style: {
    id: 'maculele',
    name: 'Maculelê',
    description: {
      en:
        'A stick dance from Santo Amaro, in Bahia. Three atabaques and a bell drive it, and ' +
        'the dancers strike their grimas on every beat, clashing with a partner on the fourth.',
      pt:
        'Dança de bastões de Santo Amaro, na Bahia. Três atabaques e o agogô conduzem, e os ' +
        'dançarinos batem as grimas a cada tempo, cruzando com o parceiro no quarto.',
    },
    chartTimeSig: '4/4',
    isDoubledOnJazzCharts: false,
    evidence: 'unconfirmed',
  },
  notation: `
bank afro
meter 4/4 16
tempo 116 96-140

section roda

rhythm maculele: Maculelê
  level +1.5dB
  agogo            L..L ..H. ..L. H...  +2dB
  rum              B..S ..S. B.O. O...  -2dB
  rumpi            OggS ggSg OgOg Sggg  -4dB
  le               s.gs .gS. .gSg S.oo  lead -3dB
  grimas           l... l... l... X...  -1dB

rhythm maculele-santo-amaro: Maculelê de Santo Amaro
  tempo 106 88-126
  level +2dB
  ga               L..L ..L. ..H. H...  +3dB
  rum              O..m ..m. O.O. m...  -2dB
  rumpi            s..S ..S. o.o. S..g  -3dB
  le               ggSg SggS ggOO SgSg  lead -5dB
  caxixi-grande    X.tx X.tx X.tx X.tx
  grimas           l... l... l... X...  -1dB

rhythm maculele-de-facao: Maculelê de facão
  tempo 132 112-150
  level +2dB
  agogo            H..H ..H. ..LL .L..  +2dB
  rum              BggS ggSg BBOg OgOO  lead -1dB
  rumpi            SggS ggSg ggOO gOgg  -4dB
  xequere          X.tx X.tx X.tx B.tx  -1dB
  grimas           x... x... x... F...

rhythm maculele-um-atabaque: Maculelê de um atabaque
  level +2.5dB
  ga               l..l ..h. ..l. h...  +3dB
  rum              B.gS .gS. BgOg O.Sg  lead -1dB
  grimas           l... l... l... X...

rhythm maculele-canto: Maculelê para o canto
  tempo 100 84-120
  level +6dB
  castanha         L..l ..H. ..l. H...  -6dB
  rum              b..s ..s. b.o. o...  lead +1dB
  palmas-roda      x... x... x... X...  -2dB
  ganza            xtxT xtxT xtxT xtxT  +1dB

fill repique
  lead             - - SSOO SgOO

fill cruzada
  all                       - - .    !
  agogo,ga,castanha,grimas  - - -    -
  lead                      - - rrrr S

triplet-fill tercinas
  lead             O.S .S OOO SOO

intro
  lead                      rrrr rrrr rrRR S | . . O.O. S.oo
  agogo,ga,castanha,grimas  .    .    .    . | - - -    -

ending
  all              - - - - | .    .    .    !
  grimas           - - - - | -    -    -    -
  lead             - - - - | rrrr rrrr RRRR S
`,
};
