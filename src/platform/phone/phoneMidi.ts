// PLACEHOLDER
import type { MidiPort } from '../../ports/midiPort';

export function createPhoneMidi(): MidiPort {
  return {
    canOpenSilently: async () => true,
    open: async () => 'unsupported',
    sendMessages: () => {},
  };
}
