import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Backup } from '../../src/formats/backupFile';
import { deliverBackup } from '../../src/state/sharing/outgoingCommands';
import { readDocument } from '../../src/state/sharing/readDocument';
import { restoreBackup, type RestoreChoices } from '../../src/state/sharing/restoreCommands';
import { createRhythm, createSong, createTrack } from '../support/builders';
import { createTestApp, MemoryStorage } from '../support/testApp';

export const RHYTHM = createRhythm();
export const EDITED_RHYTHM = createRhythm({ tracks: [createTrack('3.1. 3.1. 3.1. 3.1.')] });
export const SONG = createSong([{}, { rhythmId: 'batucada' }], { order: 1024 });

/** A record of every kind. */
export const LIBRARY = {
  'rhythms/rhythm-a': RHYTHM,
  'drafts/rhythm-a': createRhythm({ tracks: [createTrack('2222 2222 2222 2222')] }),
  'songs/song-a': SONG,
  'pads/0': 'rhythm-a',
  'stars/batucada': true,
  'settings/rhythmId': 'rhythm-a',
  'settings/swing': 30,
};

const DEFAULT_CHOICES: RestoreChoices = {
  policy: 'keepBoth',
  replacesPads: false,
  replacesSettings: false,
};

export function readFixture(name: string) {
  return readFileSync(join(import.meta.dirname, '../fixtures', name));
}

export function readFile(bytes: Uint8Array) {
  const file = { name: 'file.json', byteCount: bytes.length, readBytes: async () => bytes };
  return readDocument({ type: 'file', file });
}

export function readLink(text: string) {
  return readDocument({ type: 'link', text });
}

export function createApp(records: Record<string, unknown> = {}) {
  const app = createTestApp(new MemoryStorage(records));
  return {
    ...app,
    dispatch: app.store.dispatch,
    restore: (backup: Backup, choices: Partial<RestoreChoices> = {}) =>
      app.store.dispatch(restoreBackup(backup, { ...DEFAULT_CHOICES, ...choices })),
    /** Reads the records as the next launch would. */
    loadRecords: () => createTestApp(app.storage).store.getState().records,
  };
}

/** Writes a backup file of an app with `records`, and reads it again. */
export async function createBackup(records: Record<string, unknown>) {
  const { dispatch, files } = createApp(records);
  await dispatch(deliverBackup());
  return (await readFile(files.deliveredFiles[0].bytes)) as Backup;
}
