import { expect, test } from 'vitest';
import type { Song } from '../../src/music/song';
import { getElapsedSeconds, getSongLayout } from '../../src/music/songLayout';
import { playSong } from '../../src/state/transport/transportCommands';
import {
  createPattern,
  createRepertoire,
  createRhythm,
  createSong,
  createTrack,
} from '../support/builders';
import { flushPromises } from '../support/simulatedOutput';
import { createTestApp, MemoryStorage } from '../support/testApp';

const QUARTER_NOTES = '3... 3... 3... 3...';
const RHYTHM = createRhythm({ intro: createPattern(QUARTER_NOTES, QUARTER_NOTES) });
const WALTZ = createRhythm({
  id: 'waltz',
  timeSig: '3/4',
  tracks: [createTrack('3.......'.repeat(3))],
});

function getLayout(song: Song) {
  return getSongLayout(song, createRepertoire([RHYTHM, WALTZ]).findRhythm, 120);
}

function listDurations(song: Song) {
  return getLayout(song).segments.map(({ durationSeconds }) => durationSeconds);
}

test('a part lasts for its bars in its own meter', () => {
  expect(listDurations(createSong([{ bars: 2 }, { bars: 4, rhythmId: 'waltz' }]))).toEqual([4, 6]);
});

test("a part's tempo overrides the song's", () => {
  expect(listDurations(createSong([{ tempo: 240 }, {}], { tempo: 60 }))).toEqual([1, 4]);
});

test('a part whose rhythm is missing takes no time', () => {
  const song = createSong([{ rhythmId: 'deleted', bars: 8 }, { bars: 2 }]);
  expect(getLayout(song)).toMatchObject({ barCount: 2, durationSeconds: 4 });
});

test('the intro and the ending add to the duration but not to the bar count', () => {
  const song = createSong([{ bars: 4 }], { playsIntro: true, playsEnding: true });
  expect(getLayout(song)).toMatchObject({ barCount: 4, durationSeconds: 4 + 8 + 2 });
});

test('a song without a playable part has no intro or ending', () => {
  const song = createSong([{ rhythmId: 'deleted' }], { playsIntro: true, playsEnding: true });
  expect(getLayout(song).segments).toEqual([]);
});

test('the elapsed time follows playback to within one step until the song stops', async () => {
  const song = createSong(
    [{ bars: 2 }, { rhythmId: 'deleted' }, { rhythmId: 'waltz', bars: 3, tempo: 180 }],
    { tempo: 120, playsIntro: true, playsEnding: true },
  );
  const layout = getLayout(song);
  const { store, output, playhead } = createTestApp(
    new MemoryStorage({ 'rhythms/rhythm-a': RHYTHM, 'rhythms/waltz': WALTZ, 'songs/song-a': song }),
  );
  store.dispatch(playSong(song.id));
  await flushPromises();

  for (let seconds = 0.2; seconds < layout.durationSeconds; seconds += 0.5) {
    output.advanceClock(seconds);
    playhead.updatePosition();
    const { bar, stepIndex } = playhead.getPosition()!;
    expect(Math.abs(seconds - getElapsedSeconds(layout, bar, stepIndex)!)).toBeLessThan(0.13);
  }
  output.advanceClock(layout.durationSeconds + 0.1);
  expect(playhead.getPosition()).toBeNull();
});
