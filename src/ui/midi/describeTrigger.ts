import type { MidiTrigger } from '../../midi/controlMap';
import { getNoteName } from '../../midi/noteMap';

/** Makers disagree on octave numbers, so a note shows both its name and its number. */
export function describeTrigger({ type, number }: MidiTrigger): string {
  switch (type) {
    case 'note':
      return `${getNoteName(number)} (${number})`;
    case 'program':
      return `PC ${number}`;
    case 'controller':
      return `CC ${number}`;
  }
}
