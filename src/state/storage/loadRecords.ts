import type { KeyValueStorage } from '../../ports/storage';
import { isDraftSaved } from './contentKeys';
import { decodeRecord, getRecordKey } from './recordFormat';
import { applyRecordChanges, createEmptyRecords, type Records } from './recordsSlice';

export interface LoadResult {
  records: Records;
  damagedCount: number;
  /** Records written by a later release. They stay in storage untouched. */
  newerVersionCount: number;
}

/** Reads every record. One that is invalid is skipped and affects no other. */
export function loadRecords(storage: KeyValueStorage): LoadResult {
  const result = { records: createEmptyRecords(), damagedCount: 0, newerVersionCount: 0 };
  for (const key of storage.getAllKeys()) {
    const text = storage.getString(key) ?? '';
    const decoded = decodeRecord(key, text);
    if (decoded.status === 'valid') applyRecordChanges(result.records, [decoded.change]);
    if (decoded.status === 'newerVersion') result.newerVersionCount++;
    if (decoded.status === 'damaged') {
      result.damagedCount++;
      quarantineRecord(storage, key, text);
    }
  }
  removeSavedDrafts(storage, result.records);
  return result;
}

/** A save that is interrupted after writing the rhythm leaves its draft, with the provisional name. */
function removeSavedDrafts(storage: KeyValueStorage, { drafts, rhythms }: Records): void {
  for (const draft of Object.values(drafts)) {
    if (!isDraftSaved(draft, rhythms[draft.id])) continue;
    delete drafts[draft.id];
    try {
      storage.remove(getRecordKey('drafts', draft.id));
    } catch {
      // The next launch tries again.
    }
  }
}

/** Moves damaged bytes to a key that no later save overwrites. */
function quarantineRecord(storage: KeyValueStorage, key: string, text: string): void {
  try {
    storage.set(`damaged/${Date.now()}/${key}`, text);
    storage.remove(key);
  } catch {
    // Storage is full. The record keeps its key, and the next launch tries again.
  }
}
