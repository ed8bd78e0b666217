import type { grooves as en } from '../en/grooves';
import type { Translation } from '../translation';

export const grooves: Translation<typeof en> = {
  banks: 'Bancos',
  search: 'Buscar',
  searchField: 'Buscar em todos os bancos',
  closeSearch: 'Fechar a busca',
  about: 'Sobre este ritmo',
  favourite: 'Favoritar {{name}}',
  useTempo: 'Usar {{bpm}} BPM',
  nextBar: 'No próximo compasso',
  empty: {
    user: 'Nenhum ritmo ainda — crie um no Editor',
    favourites: 'Marque um ritmo com a estrela para ele aparecer aqui',
    search: 'Nenhum ritmo encontrado para “{{query}}”',
  },
  jamming: 'Improviso',
  fillEvery: 'Virada',
  fillInterval_one: 'a cada {{count}}',
  fillInterval_other: 'a cada {{count}}',
  fillsOff: 'nunca',
  tripletFills: 'Virada tercinada',
  swing: 'Swing',
  feel: 'Ginga',
  reverb: 'Reverb',
  volume: 'Volume',
  tempoRange: '{{min}}–{{max}} BPM',
  unconfirmedStyle: 'Nenhuma fonte escrita confirma ainda a levada básica deste estilo.',
  chartBars: 'Um compasso aqui vale dois de {{timeSig}} na partitura.',
};
