import {
  createFailure,
  MAX_MIDI_FILE_BYTES,
  type ImportResult,
} from '../../formats/midiImport/importFailure';
import type { FileType } from '../../ports/files';
import type { Command } from '../rootReducer';

const MIDI_FILE_TYPE: FileType = {
  mimeTypes: ['audio/midi', 'audio/x-midi', 'audio/mid'],
  extensions: ['.mid', '.midi'],
};

export interface PickedMidiFile {
  name: string;
  content: ImportResult<Uint8Array>;
}

/** Resolves with null if the user cancels. An oversized file is refused without being read. */
export function pickMidiFile(): Command<Promise<PickedMidiFile | null>> {
  return async (_dispatch, _getState, { services }) => {
    let name = '';
    try {
      const file = await services.files.pickFile(MIDI_FILE_TYPE);
      if (!file) return null;
      name = file.name;
      if (file.byteCount > MAX_MIDI_FILE_BYTES) return { name, content: createFailure('tooLarge') };
      return { name, content: { success: true, value: await file.readBytes() } };
    } catch {
      return { name, content: createFailure('unreadable') };
    }
  };
}
