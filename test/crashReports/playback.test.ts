import { expect, vi } from 'vitest';
import type { CrashReporter } from '../../src/ports/crashReporter';
import { closePersistentSheets, resetSelections } from '../../src/state/crashReports/crashCommands';
import { editRhythm } from '../../src/state/editor/documentCommands';
import { changeTempo } from '../../src/state/settings/settingsCommands';
import { DEFAULT_SETTINGS } from '../../src/state/settings/settingsSchema';
import { transferSheetSet } from '../../src/state/transfer/transferSlice';
import { playSong, stopPlayback } from '../../src/state/transport/transportCommands';
import { songSelected } from '../../src/state/transport/transportSlice';
import { createRhythm, createSong } from '../support/builders';
import { flushPromises, SimulatedOutput } from '../support/simulatedOutput';
import { createTestApp, INERT_SHARE_LINKS, MemoryStorage } from '../support/testApp';
import { MARKER } from './sentryServer';
import { sendReports, test } from './sentrySupport';

const RHYTHM = createRhythm({ id: `${MARKER}-rhythm`, name: MARKER });
const SONG = createSong([{ rhythmId: RHYTHM.id, bars: 8 }], { id: `${MARKER}-song`, name: MARKER });

async function startSong(crashReporter: CrashReporter | null, audio = new SimulatedOutput()) {
  const storage = new MemoryStorage({
    [`rhythms/${RHYTHM.id}`]: RHYTHM,
    [`songs/${SONG.id}`]: SONG,
    'settings/rhythmId': RHYTHM.id,
  });
  const app = createTestApp(storage, { crashReporter, audio });
  app.store.dispatch(playSong(SONG.id));
  await flushPromises();
  return app;
}

test('a report holds the changes of the transport', async ({ server, startSentry }) => {
  const sentry = startSentry();
  const { store } = await startSong(sentry);
  store.dispatch(changeTempo(90));
  store.dispatch(stopPlayback());
  sentry.reportError(new Error(), { source: 'screen' });
  await sendReports();

  expect(server.acceptedEvents[0]!.breadcrumbs!.map(({ data }) => data)).toMatchObject([
    { state: 'stopped', bpm: 120 },
    { state: 'starting' },
    { state: 'playing', isSong: true },
    { state: 'stopped', bpm: 90 },
  ]);
});

test('a failed sample is reported once, without any name', async ({ server, startSentry }) => {
  const audio = new SimulatedOutput();
  audio.failingSoundIds.add('caixa-hit');
  await startSong(startSentry(), audio);
  await sendReports();

  expect(server.listAcceptedTypes()).toEqual(['SampleLoadError']);
  expect(server.acceptedEvents[0]!.tags).toEqual({ source: 'audio', soundId: 'caixa-hit' });
  expect(server.requests.join()).not.toContain(MARKER);
});

test('an output that cannot start is reported', async ({ server, startSentry }) => {
  const audio = new SimulatedOutput();
  audio.isActive = () => false;
  await startSong(startSentry(), audio);
  await sendReports();
  expect(server.listAcceptedTypes()).toEqual(['AudioUnavailableError']);
});

test('resetting the selections closes what was open while the song plays on', async () => {
  const { store, output } = await startSong(null);
  store.dispatch(songSelected(SONG.id));
  store.dispatch(editRhythm(RHYTHM));
  store.dispatch(resetSelections());
  output.advanceBy(4);

  expect(store.getState()).toMatchObject({
    editor: { document: null },
    transport: { selectedSongId: null, status: { state: 'playing' } },
    records: { settings: { rhythmId: DEFAULT_SETTINGS.rhythmId } },
  });
});

test('a retry closes the sheets that would crash again', () => {
  const shareLinks = { ...INERT_SHARE_LINKS, dismissLink: vi.fn() };
  const { store } = createTestApp(new MemoryStorage(), { shareLinks });
  store.dispatch(transferSheetSet({ type: 'export', subject: { type: 'song', song: SONG } }));
  store.dispatch(closePersistentSheets());

  expect(store.getState().transfer.sheet).toBeNull();
  expect(shareLinks.dismissLink).toHaveBeenCalled();
});
