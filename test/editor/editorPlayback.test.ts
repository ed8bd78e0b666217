import { expect, test } from 'vitest';
import {
  closeDocument,
  deleteDocument,
  editNewRhythm,
  editRhythm,
} from '../../src/state/editor/documentCommands';
import { tapStep } from '../../src/state/editor/editCommands';
import { selectionChanged } from '../../src/state/editor/editorSlice';
import { previewPattern, switchToDraft } from '../../src/state/editor/previewCommands';
import {
  playSong,
  stopPlayback,
  togglePlayback,
} from '../../src/state/transport/transportCommands';
import { selectIsPlaying } from '../../src/state/transport/transportSelectors';
import { tabActivated } from '../../src/state/transport/transportSlice';
import { createPattern, createRhythm, createSong, createTrack } from '../support/builders';
import { flushPromises } from '../support/simulatedOutput';
import { openEditor } from './editorSupport';

/** At the default 120 BPM. */
const STEP_SECONDS = 0.125;
const BAR_SECONDS = 2;

const RHYTHM = createRhythm({
  tracks: [createTrack('3... .... .... ....')],
  fills: [
    createPattern('33.. .... .... ....'),
    createPattern('3.3. .... .... ....', '3..3 .... .... ....'),
  ],
  ending: createPattern('.... 3... .... ....'),
});
const OTHER_RHYTHM = createRhythm({ id: 'rhythm-b', tempo: 70 });
const OTHER_RECORDS = { 'rhythms/rhythm-b': OTHER_RHYTHM };

async function startEditor(commands, records = {}) {
  const app = openEditor(RHYTHM, records);
  for (const command of commands) app.dispatch(command);
  await flushPromises();
  return app;
}

/** Plays until half a bar before the end of bar `barCount`. Steps count from the first hit. */
function recordSteps({ dispatch, output }, barCount: number) {
  output.advanceClock((barCount - 0.5) * BAR_SECONDS);
  dispatch(stopPlayback());
  output.advanceBy(2 * BAR_SECONDS);
  const hits = output.listPlayedHits();
  return hits.map(({ time }) => Math.round((time - hits[0].time) / STEP_SECONDS));
}

test('a hit added ahead of the cursor sounds in the same bar, and only in time', async () => {
  const app = await startEditor([togglePlayback()]);
  app.output.advanceBy(2 * STEP_SECONDS);
  app.dispatch(tapStep(0, 5));
  expect(recordSteps(app, 2)).toEqual([0, 5, 16, 21]);
});

test('the selected bar of a fill loops', async () => {
  const app = await startEditor([
    selectionChanged({ patternId: 1, barIndex: 1 }),
    togglePlayback(),
  ]);
  expect(recordSteps(app, 2)).toEqual([0, 3, 16, 19]);
});

test('another tab hears the groove in place of a looped fill', async () => {
  const app = await startEditor([
    selectionChanged({ patternId: 1 }),
    togglePlayback(),
    tabActivated('pads'),
  ]);
  expect(recordSteps(app, 2)).toEqual([0, 16]);
});

test('the preview of a fill plays all its bars and then the groove', async () => {
  const app = await startEditor([selectionChanged({ patternId: 1 }), previewPattern()]);
  expect(recordSteps(app, 3)).toEqual([0, 2, 16, 19, 32]);
});

test('the preview of the ending follows one bar of the groove', async () => {
  const app = await startEditor([selectionChanged({ patternId: 'ending' }), previewPattern()]);
  expect(recordSteps(app, 3)).toEqual([0, 20]);
});

test('opening a rhythm changes neither the music nor its tempo', async () => {
  const { dispatch, getState, output } = await startEditor([togglePlayback()], OTHER_RECORDS);
  dispatch(editRhythm(OTHER_RHYTHM));
  output.advanceBy(2 * BAR_SECONDS);
  expect(getState().transport.status.playingCue?.rhythmId).toBe(RHYTHM.id);
  expect(getState().records.settings.bpm).toBe(120);
});

test('a rhythm that was never saved can take over the music', async () => {
  const { dispatch, getState, getDocument, output } = await startEditor([togglePlayback()]);
  dispatch(editNewRhythm('Untitled'));
  dispatch(switchToDraft());
  output.advanceBy(2 * BAR_SECONDS);
  expect(getState().transport.status.playingCue?.rhythmId).toBe(getDocument().rhythm.id);
});

test('after changes are discarded, the saved version plays on', async () => {
  const app = await startEditor([togglePlayback()]);
  app.dispatch(tapStep(0, 5));
  app.dispatch(closeDocument());
  expect(recordSteps(app, 2)).toEqual([0, 16]);
});

test('deleting the rhythm that is playing stops the transport', async () => {
  const { dispatch, getState } = await startEditor([togglePlayback()]);
  dispatch(deleteDocument());
  expect(selectIsPlaying(getState())).toBe(false);
});

test('deleting the rhythm of the part that is playing skips to the next part', async () => {
  const song = createSong([{ bars: 8 }, { rhythmId: OTHER_RHYTHM.id, bars: 8 }]);
  const { dispatch, getState, output } = await startEditor([playSong(song.id)], {
    ...OTHER_RECORDS,
    'songs/song-a': song,
  });
  dispatch(deleteDocument());
  output.advanceBy(1.5 * BAR_SECONDS);
  expect(getState().transport.status.song?.partId).toBe('part-1');
});
