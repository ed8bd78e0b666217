import { expect, test } from 'vitest';
import { changeTempoAtTime } from '../../src/music/timeline';
import { createRhythm, createTrack } from '../support/builders';
import { startTestPlayer } from '../support/testPlayer';

/** 21 ms a step at 240 BPM. */
const FAST_RHYTHM = createRhythm({
  timeSig: '6/8',
  stepsPerBar: 24,
  tracks: [createTrack('3'.repeat(24))],
});

test('a tempo rise during the pause after a jump piles up no hits', async () => {
  const { player, output, stopAt } = await startTestPlayer(FAST_RHYTHM, { bpm: 40 });
  let timeline = { bpm: 40, originBeat: 0, originTime: 0 };
  player.setTempoSource({ readTimeline: () => ({ ...timeline, quantum: 2 }) });
  output.advanceClock(1);
  timeline = { ...timeline, originBeat: 0.4 };
  player.followTempoSource();
  timeline = changeTempoAtTime(timeline, 240, 1);
  player.followTempoSource();

  const times = stopAt(2).map(({ time }) => time);
  const gaps = times.slice(1).map((time, index) => time - times[index]);
  expect(Math.min(...gaps)).toBeGreaterThan(0.02);
});
