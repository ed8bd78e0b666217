import type { pads as en } from '../en/pads';
import type { Translation } from '../translation';

export const pads: Translation<typeof en> = {
  padLabel: 'Pad {{number}}: {{name}}',
  padTitle: 'Pad {{number}}',
  assignPad: 'Escolher o ritmo de um pad',
  empty: 'Vazio',
  playing: 'Tocando',
  nextIn: 'Entra em {{count}}',
  clearPad: 'Limpar pad',
  assignBank: 'Preencher os pads',
  assignBankTitle: 'Preencher os pads com um banco',
  replaceTitle: 'Substituir seus pads?',
  replaceMessage: 'Os primeiros ritmos do banco {{bank}} entram no lugar deles.',
  replace: 'Substituir',
  fill: 'Virada',
  intro: 'Intro',
  end: 'Final',
  fillNextChange: 'Virar na próxima',
  fillEveryChange: 'Virar em toda troca',
  midiMode: { notes: 'MIDI: Notas', pc: 'MIDI: Program Change' },
};
