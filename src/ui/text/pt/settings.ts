import type { settings as en } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof en> = {
  tempoSync: 'Andamento e sincronia',
  soundSet: 'Kit de sons',
  soundSetDetail:
    'O módulo de som toca estes instrumentos, e um ritmo novo começa com eles. Toque em um para ouvir.',
  currentRhythm: 'Ritmo atual',
  language: {
    title: 'Idioma',
    device: 'Automático',
    loadFailed:
      'Não foi possível carregar este idioma. Conecte-se à internet e abra o app de novo.',
  },
};
