import { createSelector } from '@reduxjs/toolkit';
import { SOUND_SETS } from '../../library/sounds/soundSets';
import { MAX_DATA_VALUE } from '../../midi/message';
import { findNoteStroke } from '../../midi/noteMap';
import type { Track } from '../../music/rhythm';
import { detachFromRhythm, resolveRowSound, type RowSound } from '../../playback/rhythmSounds';
import type { RootState } from '../rootReducer';
import { createSettingSelector } from '../settings/settingsSelectors';
import { selectShownRhythm } from '../transport/transportSelectors';

type SoundModuleRow = Pick<Track, 'soundId' | 'levelDb' | 'pan'>;

const NO_ROWS: SoundModuleRow[] = [];
const ROWS_BY_SOUND_SET_ID = new Map(
  SOUND_SETS.map(({ id, soundIds }) => [id, soundIds.map((soundId) => ({ soundId }))]),
);

/** The rows of the sound set chosen in Settings. "Current rhythm" keeps its levels and pans. */
function selectSoundSetRows(state: RootState): SoundModuleRow[] {
  const { soundSetId } = state.records.settings;
  return ROWS_BY_SOUND_SET_ID.get(soundSetId) ?? selectShownRhythm(state).tracks;
}

export const selectSoundSetSoundIds = createSelector([selectSoundSetRows], (rows) =>
  rows.map(({ soundId }) => soundId),
);

/** The sound of each MIDI note, by note number. It has no sounds while sound-module mode is off. */
export const selectSoundModuleNotes = createSelector(
  [
    (state: RootState) =>
      state.records.settings.soundModuleOn ? selectSoundSetRows(state) : NO_ROWS,
    createSettingSelector('noteMapId'),
  ],
  (rows, noteMapId) => {
    const rowSoundIds = rows.map(({ soundId }) => soundId);
    return Array.from({ length: MAX_DATA_VALUE + 1 }, (_, noteNumber): RowSound | undefined => {
      const rowStroke = findNoteStroke(noteNumber, rowSoundIds, noteMapId);
      if (!rowStroke) return undefined;
      const { rowIndex, stroke } = rowStroke;
      const rowSound = resolveRowSound(rows[rowIndex]!, rowIndex, stroke);
      return rowSound && detachFromRhythm(rowSound);
    });
  },
);

export const selectSoundModuleSounds = createSelector([selectSoundModuleNotes], (rowSounds) => [
  ...new Set(rowSounds.flatMap((rowSound) => rowSound?.sound ?? [])),
]);
