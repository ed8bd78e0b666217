export const MAX_MIDI_FILE_MEGABYTES = 1;
export const MAX_MIDI_FILE_BYTES = MAX_MIDI_FILE_MEGABYTES * 2 ** 20;
export const MAX_MIDI_TRACK_COUNT = 256;

/** The reason why a file cannot be imported. */
export type ImportFailure =
  | 'unreadable'
  | 'tooLarge'
  | 'tooManyTracks'
  | 'notMidi'
  | 'truncated'
  | 'damaged'
  | 'timecode'
  | 'noNotes';

export type ImportResult<Value> =
  { success: true; value: Value } | { success: false; failure: ImportFailure };

export function createFailure(failure: ImportFailure): ImportResult<never> {
  return { success: false, failure };
}
