import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Rhythm } from '../../music/rhythm';
import type { Song } from '../../music/song';
import { DEFAULT_SETTINGS, type Settings } from '../settings/settingsSchema';

/** Everything that is stored. Each entry of each collection is one storage record. */
export interface Records {
  settings: Settings;
  /** Starred built-in rhythms, by rhythm id. */
  stars: Record<string, true>;
  /** The user's rhythms, by id. */
  rhythms: Record<string, Rhythm>;
  songs: Record<string, Song>;
  /** Rhythm ids, by pad index. */
  pads: Record<string, string>;
  /** Unsaved edits, by rhythm id. */
  drafts: Record<string, Rhythm>;
}

export type Collection = keyof Records;

/** A null `value` deletes the record. */
export type RecordChange = {
  [Name in Collection]: {
    collection: Name;
    id: string;
    value: Records[Name][keyof Records[Name]] | null;
  };
}[Collection];

export function createEmptyRecords(): Records {
  return {
    settings: { ...DEFAULT_SETTINGS },
    stars: {},
    rhythms: {},
    songs: {},
    pads: {},
    drafts: {},
  };
}

export function applyRecordChanges(records: Records, changes: RecordChange[]): void {
  for (const { collection, id, value } of changes) {
    const entries: Record<string, unknown> = records[collection];
    if (value === null) delete entries[id];
    // Immer would otherwise walk every step of every loaded rhythm, in order to freeze it.
    else entries[id] = Object.freeze(value);
  }
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState: createEmptyRecords,
  reducers: {
    /** Changes made here. They are written to storage. */
    recordsChanged: (records, { payload }: PayloadAction<RecordChange[]>) =>
      applyRecordChanges(records, payload),
    /** Changes that are already in storage, such as those of another browser tab. */
    recordsReloaded: (records, { payload }: PayloadAction<RecordChange[]>) =>
      applyRecordChanges(records, payload),
  },
});

export const { recordsChanged, recordsReloaded } = recordsSlice.actions;
