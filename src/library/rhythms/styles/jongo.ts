import type { StyleSource } from '../types';

export const JONGO: StyleSource = {
  style: {
    id: 'jongo',
    name: 'Jongo',
    description: {
      en:
        'A circle dance with riddling verses, from the Bantu communities of the Paraíba ' +
        'valley’s coffee farms. The high candongueiro keeps time while the deep tambu speaks.',
      pt:
        'Dança de roda com pontos enigmáticos, das comunidades banto das fazendas de café do ' +
        'Vale do Paraíba. O candongueiro, agudo, segura o andamento enquanto o tambu, grave, ' +
        'fala.',
    },
    chartTimeSig: '6/8',
    isDoubledOnJazzCharts: false,
    evidence: 'unconfirmed',
  },
  notation: `
bank afro
meter 4/4 24
tempo 116 96-138

section tambores
  # The rum plays the part of the tambu, and the lé that of the candongueiro.

rhythm jongo: Jongo
  level +5dB
  rum              M.. O.O M.. O.O  lead -1dB
  le               SgO SgO SgO SgO  -4dB
  palmas-roda      X.. X.. X.. X..  -4dB

rhythm jongo-com-puita: Jongo com puíta
  tempo 106 90-126
  level +4dB
  rum              B.s O.. B.s OOo  lead -1dB
  le               S.o S.o S.o Soo  -3dB
  tambor-onca      L.. l.l L.. l..  -2dB
  palmas           x.. x.. x.. x.x

rhythm jongo-caxambu: Caxambu
  tempo 128 108-146
  level +3dB
  rum              B.O .OO B.O O.O  lead -1dB
  rumpi            mgs mgs mgs ooo  loose -1dB
  le               SgS gSg SgS gSg  -5dB
  ganza            Xtx Xtx Xtx Xtx
  palmas-roda      X.. X.. X.. X..  -4dB

fill umbigada
  rum              - - O.O .OS

fill machado
  all              - - ! .
  rum              - - S .oO

triplet-fill repique
  rum              - - SOO OOO

intro
  le               - - - - | - - -   -
  rum              . . . . | O O O.O .OO

ending
  all              - - -   .   | ! . . .
  rum              - - OOO OOO | S . . .
`,
};
