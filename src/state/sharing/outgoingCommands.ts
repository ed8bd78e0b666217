import { MAX_BACKUP_BYTE_COUNT, type Backup } from '../../formats/backupFile';
import { encodeDocument } from '../../formats/documentFile';
import { createFileName } from '../../formats/fileName';
import { MAX_SHARED_BYTE_COUNT, type SharedMusic } from '../../formats/sharedMusic';
import { encodeShareLink } from '../../formats/shareLink';
import type { Rhythm } from '../../music/rhythm';
import { PAD_INDICES } from '../pads/padSelectors';
import type { Command } from '../rootReducer';
import { selectOrderedSongs } from '../songs/songSelectors';
import type { TransferSubject } from '../transfer/transferSlice';
import { parsePortableSettings } from './backupSettings';
import { DOCUMENT_EXTENSION, DOCUMENT_MIME_TYPE } from './sourceCommands';

/** Reads the state, not storage, so that it includes changes that a full storage has refused. */
export function deliverBackup(): Command<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const { rhythms, drafts, pads, stars, settings } = state.records;
    const now = new Date();
    const backup: Backup = {
      kind: 'backup',
      createdAt: now.toISOString(),
      rhythms: Object.values(rhythms),
      drafts: Object.values(drafts),
      songs: selectOrderedSongs(state),
      pads: PAD_INDICES.map((padIndex) => pads[padIndex] ?? null),
      stars: Object.keys(stars),
      settings: parsePortableSettings(settings),
    };
    const bytes = encodeDocument(backup, MAX_BACKUP_BYTE_COUNT);
    await dispatch(deliverDocument(`drum-machine-backup-${formatLocalDate(now)}`, bytes));
  };
}

export function deliverSharedFile(subject: TransferSubject): Command<Promise<void>> {
  return async (dispatch) => {
    const { name } = subject.type === 'song' ? subject.song : subject.rhythm;
    await dispatch(deliverDocument(name, dispatch(encodeSubject(subject))));
  };
}

/** Throws a `DocumentError` if the subject does not fit in a link. */
export function createShareLink(subject: TransferSubject, baseUrl: string): Command<string> {
  return (dispatch) => encodeShareLink(baseUrl, dispatch(encodeSubject(subject)));
}

function encodeSubject(subject: TransferSubject): Command<Uint8Array> {
  return (_dispatch, getState) =>
    encodeDocument(collectMusic(subject, getState().records.rhythms), MAX_SHARED_BYTE_COUNT);
}

function collectMusic(subject: TransferSubject, userRhythms: Record<string, Rhythm>): SharedMusic {
  if (subject.type === 'rhythm') return { kind: 'rhythm', rhythm: subject.rhythm };
  const rhythmIds = new Set(subject.song.parts.map(({ rhythmId }) => rhythmId));
  const rhythms = [...rhythmIds].flatMap((id) => userRhythms[id] ?? []);
  return { kind: 'song', song: subject.song, rhythms };
}

function deliverDocument(baseName: string, bytes: Uint8Array): Command<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    const name = createFileName(baseName, DOCUMENT_EXTENSION);
    const file = await services.files.createFile(name, DOCUMENT_MIME_TYPE);
    try {
      await file.appendBytes(bytes);
      await file.deliver();
    } catch (error) {
      await file.discard();
      throw error;
    }
  };
}

/** For example "2027-01-31". */
function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((field) => String(field).padStart(2, '0'))
    .join('-');
}
