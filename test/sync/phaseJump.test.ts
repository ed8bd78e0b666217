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

function getMinGap(hits: { time: number }[]) {
  return Math.min(...hits.slice(1).map(({ time }, index) => time - hits[index].time));
}

test('a tempo rise during the pause after a jump piles up no hits', async () => {
  const { player, output, stopAt } = await startTestPlayer(FAST_RHYTHM, { bpm: 40 });
  let timeline = { bpm: 40, originBeat: 0, originTime: 0 };
  player.setTempoSource({ readTimeline: () => ({ ...timeline, quantum: 2 }) });
  output.advanceClock(1);
  timeline = { ...timeline, originBeat: 0.4 };
  player.followTempoSource();
  timeline = changeTempoAtTime(timeline, 240, 1);
  player.followTempoSource();
  expect(getMinGap(stopAt(2))).toBeGreaterThan(0.02);
});

test('two jumps at the same moment double no shaker hit', async () => {
  const tracks = [createTrack('3'.repeat(16), { soundId: 'ganza-shake' })];
  for (let jumpBeats = 0.3; jumpBeats < 0.55; jumpBeats += 0.01) {
    const { player, output, stopAt } = await startTestPlayer(createRhythm({ tracks }));
    let originBeat = 0;
    player.setTempoSource({
      readTimeline: () => ({ bpm: 120, originBeat, originTime: 0, quantum: 4 }),
    });
    output.advanceClock(1.000005);
    for (originBeat of [jumpBeats, jumpBeats + 0.5]) player.followTempoSource();
    expect(getMinGap(stopAt(2))).toBeGreaterThan(0.008);
  }
});
