import { describe, expect, it } from 'vitest';
import { SAMPLE_RATE } from '../../src/library/sounds/sampleRate';
import { findBuiltInRhythm } from '../../src/library/rhythms/catalog';
import { renderRhythm } from '../../tools/render/renderRhythm';
import { getInstrumentType } from './rhythmQueries';

/** Slow, so that each stroke has decayed before the next. One beat lasts a second. */
const BPM = 60;
const BEAT_FRAMES = SAMPLE_RATE;
const WINDOW_FRAMES = SAMPLE_RATE / 1000;

/** Returns the frame, within half a sixteenth of the grid, where the energy rises most steeply. */
function findOnsetFrame(samples: Float32Array, gridFrame: number) {
  const measureEnergy = (start: number, end: number) =>
    samples.subarray(start, end).reduce((sum, sample) => sum + sample ** 2, 1e-6);
  let onset = { frame: 0, energyRatio: 0 };
  const endFrame = gridFrame + BEAT_FRAMES / 8;
  for (let frame = gridFrame - BEAT_FRAMES / 8; frame < endFrame; frame += WINDOW_FRAMES) {
    const energyRatio =
      measureEnergy(frame, frame + WINDOW_FRAMES) / measureEnergy(frame - 5 * WINDOW_FRAMES, frame);
    if (energyRatio > onset.energyRatio) onset = { frame, energyRatio };
  }
  return onset.frame;
}

/** Renders one row alone. Returns the last three onsets of beat 2, in percent of the beat. */
async function measureSixteenths(rhythmId: string, instrumentType: string, feel: number) {
  const rhythm = findBuiltInRhythm(rhythmId)!;
  const tracks = rhythm.tracks.filter((track) => getInstrumentType(track) === instrumentType);
  const solo = { ...rhythm, tracks, fills: [], intro: null, ending: null };
  const [samples] = await renderRhythm(solo, { bars: 1, bpm: BPM, reverb: 0, feel });
  // The first difference attenuates a ringing bass note, which would mask the next attack.
  const differences = samples.map((sample, frame) => sample - (samples[frame - 1] ?? 0));
  const [firstFrame, ...laterFrames] = [1, 1.25, 1.5, 1.75].map((beat) =>
    findOnsetFrame(differences, beat * BEAT_FRAMES),
  );
  return laterFrames.map((frame) => (100 * (frame - firstFrame!)) / BEAT_FRAMES);
}

/** Matches within 0.5 percent of the beat. */
function matchPercentages(percentages: number[]) {
  return percentages.map((percentage) => expect.closeTo(percentage, 0));
}

// The expected positions are the performance measurements credited in docs/rhythms.md.
describe.each([
  { rhythmId: 'enredo-avenida', instrumentType: 'tamborim', expected: [26, 43.4, 66.6] },
  { rhythmId: 'pagode', instrumentType: 'pandeiro', expected: [26.2, 46, 69.9] },
  { rhythmId: 'kit-samba', instrumentType: 'hihat', expected: [24.5, 48, 71.5] },
])('the rendered $instrumentType of $rhythmId', ({ rhythmId, instrumentType, expected }) => {
  it('matches the measured performances at feel 100', async () => {
    expect(await measureSixteenths(rhythmId, instrumentType, 100)).toEqual(
      matchPercentages(expected),
    );
  });

  it('is on the grid at feel 0', async () => {
    expect(await measureSixteenths(rhythmId, instrumentType, 0)).toEqual(
      matchPercentages([25, 50, 75]),
    );
  });
});
