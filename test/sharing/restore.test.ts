import { describe, expect, test } from 'vitest';
import type { Backup } from '../../src/formats/backupFile';
import { BUILT_IN_RHYTHMS } from '../../src/library/rhythms/catalog';
import { editRhythm } from '../../src/state/editor/documentCommands';
import { planRestore } from '../../src/state/sharing/restoreCommands';
import { createRhythm, createSong } from '../support/builders';
import {
  createApp,
  createBackup,
  EDITED_RHYTHM,
  LIBRARY,
  readFile,
  readFixture,
  RHYTHM,
  SONG,
} from './sharingSupport';

const backup = await createBackup(LIBRARY);

test('a restore on a new device gives the same records', () => {
  const app = createApp();
  app.restore(backup, { replacesSettings: true });
  expect(app.loadRecords()).toEqual(createApp(LIBRARY).loadRecords());
});

test('the version 1 backup file restores whole', async () => {
  const bytes = readFixture('backup-v1.json');
  const { rhythms, drafts, songs, settings } = JSON.parse(bytes.toString());
  const app = createApp();
  app.restore((await readFile(bytes)) as Backup, { replacesSettings: true });
  expect(app.loadRecords()).toMatchObject({
    rhythms: { 'r-meu-samba': rhythms[0], 'r-seis': rhythms[1] },
    drafts: { 'r-seis': drafts[0] },
    songs: { 's-festa': songs[0] },
    pads: { 0: 'batucada', 7: 'r-meu-samba' },
    stars: { batucada: true },
    settings,
  });
});

test('a copy of any built-in rhythm can be restored', async () => {
  const copies = BUILT_IN_RHYTHMS.map((rhythm) => [`rhythms/${rhythm.id}`, rhythm]);
  expect((await createBackup(Object.fromEntries(copies))).rhythms).toHaveLength(copies.length);
});

test('device settings stay out of a backup', async () => {
  const { settings } = await createBackup({ 'settings/extraLatencyMs': 200 });
  expect(settings).not.toHaveProperty('extraLatencyMs');
});

test('planning a restore writes nothing', () => {
  const { dispatch, storage } = createApp();
  dispatch(planRestore(backup, 'replace'));
  expect(storage.getAllKeys()).toEqual([]);
});

test.each([
  ['the default', {}, false],
  ['a custom value', { 'settings/swing': 10 }, true],
])('the plan reports whether it replaces %s of a setting', (_, records, expected) => {
  const plan = createApp(records).dispatch(planRestore(backup, 'keepBoth'));
  expect(plan.replacesCustomSettings).toBe(expected);
});

test('new songs follow the stored ones, in the order of the backup', async () => {
  const app = createApp({ 'songs/song-a': SONG });
  app.restore(
    await createBackup({
      'songs/last': createSong([], { id: 'last', order: 2 }),
      'songs/middle': createSong([], { id: 'middle', order: 1 }),
    }),
  );
  const songs = Object.values(app.loadRecords().songs).sort((a, b) => a.order - b.order);
  expect(songs.map(({ id }) => id)).toEqual(['song-a', 'middle', 'last']);
});

describe('when a rhythm has been edited since the backup', () => {
  const records = { 'rhythms/rhythm-a': EDITED_RHYTHM, 'songs/song-a': SONG };

  function restoreAndLoad(otherRecords = {}, choices = {}) {
    const app = createApp({ ...records, ...otherRecords });
    app.restore(backup, choices);
    const loadedRecords = app.loadRecords();
    const copy = Object.values(loadedRecords.rhythms).find(({ id }) => id !== RHYTHM.id)!;
    return { ...loadedRecords, copy };
  }

  test('both versions are kept', () => {
    expect(Object.values(restoreAndLoad().rhythms)).toEqual([
      EDITED_RHYTHM,
      { ...RHYTHM, id: expect.any(String), name: 'Rhythm A (2)' },
    ]);
  });

  test('each version of the song plays its own version of the rhythm', () => {
    const { songs, copy } = restoreAndLoad();
    expect(Object.values(songs).map(({ name, parts }) => [name, parts[0].rhythmId])).toEqual([
      ['Song A', RHYTHM.id],
      ['Song A (2)', copy.id],
    ]);
  });

  test('the restored pad, draft and current rhythm follow the copy', () => {
    const { pads, drafts, settings, copy } = restoreAndLoad({}, { replacesSettings: true });
    expect([pads[0], ...Object.keys(drafts), settings.rhythmId]).toEqual(Array(3).fill(copy.id));
  });

  test('an assigned pad and the settings are kept by default', () => {
    expect(restoreAndLoad({ 'pads/0': 'batucada', 'settings/swing': 5 })).toMatchObject({
      pads: { 0: 'batucada' },
      settings: { swing: 5 },
    });
  });

  test('an assigned pad is replaced on request', () => {
    const { pads, copy } = restoreAndLoad({ 'pads/0': 'batucada' }, { replacesPads: true });
    expect(pads[0]).toBe(copy.id);
  });

  test.each([
    ['keepStored', EDITED_RHYTHM],
    ['replace', RHYTHM],
  ])('the policy %s leaves one version', (policy, expected) => {
    expect(restoreAndLoad({}, { policy }).rhythms).toEqual({ 'rhythm-a': expected });
  });

  test('the draft of a skipped rhythm does not join the stored one', () => {
    const { drafts } = restoreAndLoad({}, { policy: 'keepStored' });
    expect(Object.keys(drafts)).toEqual([expect.not.stringMatching(RHYTHM.id)]);
  });

  test.each(['keepBoth', 'keepStored', 'replace'] as const)(
    'a second restore with the policy %s changes nothing',
    (policy) => {
      const app = createApp(records);
      app.restore(backup, { policy });
      const expected = app.loadRecords();
      app.restore(backup, { policy });
      expect(app.loadRecords()).toEqual(expected);
    },
  );
});

test('a stored draft is never replaced', () => {
  const app = createApp({ 'rhythms/rhythm-a': RHYTHM, 'drafts/rhythm-a': EDITED_RHYTHM });
  app.restore(backup, { policy: 'replace' });
  expect(app.loadRecords().drafts['rhythm-a']).toEqual(EDITED_RHYTHM);
});

test('a draft does not join the open rhythm, whose next edit would overwrite it', () => {
  const app = createApp({ 'rhythms/rhythm-a': RHYTHM });
  app.dispatch(editRhythm(RHYTHM));
  app.restore(backup);
  expect(Object.keys(app.loadRecords().drafts)).toEqual([expect.not.stringMatching(RHYTHM.id)]);
});

test('a record from a newer release is not overwritten', () => {
  const app = createApp();
  const newerText = '{"version":999,"value":{}}';
  app.storage.set('rhythms/rhythm-a', newerText);
  app.restore(backup, { policy: 'replace' });
  expect(app.storage.getString('rhythms/rhythm-a')).toBe(newerText);
});

test('a rhythm that claims to be built in becomes a user rhythm with a new id', async () => {
  const rhythm = createRhythm({ id: 'batucada', bankId: 'samba', builtIn: true });
  const app = createApp();
  app.restore(await createBackup({ 'rhythms/batucada': rhythm }));
  expect(Object.values(app.loadRecords().rhythms)).toMatchObject([
    { id: expect.not.stringMatching('batucada'), bankId: 'user', builtIn: false },
  ]);
});
