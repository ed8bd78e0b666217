import type { Command } from '../rootReducer';
import { decodeRecord } from './recordFormat';
import { recordsReloaded, type RecordChange } from './recordsSlice';

/** Writes every change that is delayed or has failed. */
export function flushRecords(): Command {
  return (_dispatch, _getState, { recordWriter }) => recordWriter.flushChanges();
}

/** Applies a write made by another browser tab. Each tab keeps its own settings and draft. */
export function reloadRecord(key: string, text: string | undefined): Command {
  return (dispatch) => {
    const decoded = decodeRecord(key, text);
    if (decoded.status !== 'valid') return;
    const { collection, value } = decoded.change;
    const isOpenElsewhere = collection === 'drafts' && value !== null;
    if (collection !== 'settings' && !isOpenElsewhere) dispatch(recordsReloaded([decoded.change]));
  };
}

/** Stores `changes` together. Returns false, with storage and state unchanged, if a write fails. */
export function storeAllOrRevert(changes: RecordChange[]): Command<boolean> {
  return (dispatch, _getState, { recordWriter }) => {
    const storedChanges = recordWriter.writeAllOrRevert(changes);
    dispatch(recordsReloaded(storedChanges));
    return storedChanges.length === changes.length;
  };
}
