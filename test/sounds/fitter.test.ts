import { expect, test } from 'vitest';
import { createRandom, drawNormal } from '../../tools/sounds/dsp/random';
import {
  convertPowerToDb,
  measureEnergy,
  measureLevelDb,
  measurePeak,
  SAMPLE_RATE,
} from '../../tools/sounds/dsp/signal';
import { fitStrokes } from '../../tools/sounds/fit/fitStrokes';
import { parseModel, serializeModel } from '../../tools/sounds/model/modelFile';
import { renderModel } from '../../tools/sounds/synth/voice';

function createRecording(getSample: (seconds: number) => number) {
  const samples = Float32Array.from({ length: 0.6 * SAMPLE_RATE }, (_, frame) =>
    getSample(frame / SAMPLE_RATE),
  );
  return { samples, sampleRate: SAMPLE_RATE };
}

function getDecay(seconds: number, t60Seconds: number) {
  return 1000 ** (-seconds / t60Seconds);
}

/** 180 Hz that starts 10% sharp and rings for 0.8 s, with 1250 Hz that rings for 0.25 s. */
function getDrumSample(seconds: number) {
  const glidingSeconds = seconds + 0.1 * 0.05 * (1 - Math.exp(-seconds / 0.05));
  const fundamental = Math.sin(2 * Math.PI * 180 * glidingSeconds) * getDecay(seconds, 0.8);
  const overtone = Math.sin(2 * Math.PI * 1250 * seconds) * getDecay(seconds, 0.25);
  return fundamental + 0.3 * overtone;
}

const drum = createRecording(getDrumSample);

test('recovers the frequencies and decay times of two modes', () => {
  const [stroke] = fitStrokes([drum], { modeCount: 2 });
  expect(stroke!.modes).toMatchObject([
    { frequencyHz: expect.closeTo(180, 0), t60Seconds: expect.closeTo(0.8, 1) },
    { frequencyHz: expect.closeTo(1250, 0), t60Seconds: expect.closeTo(0.25, 2) },
  ]);
});

test('recovers a pitch glide', () => {
  const [stroke] = fitStrokes([drum], { modeCount: 2 });
  expect(stroke!.modes[0]).toMatchObject({
    glideRatio: expect.closeTo(0.1, 2),
    glideSeconds: expect.closeTo(0.05, 2),
  });
});

test('a saved model renders the waveform that was fitted', () => {
  const strokes = fitStrokes([drum], { modeCount: 4, lowCutHz: 1 });
  const [saved] = parseModel(serializeModel(strokes, 'Synthetic'));
  const rendered = renderModel(saved!, createRandom('take'));
  const peak = measurePeak(drum.samples);
  const error = drum.samples.map((sample, frame) => sample - peak * rendered[frame]!);
  expect(convertPowerToDb(measureEnergy(error) / measureEnergy(drum.samples))).toBeLessThan(-18);
});

test('recovers the decay of noise', () => {
  const random = createRandom('burst');
  const burst = createRecording((seconds) => drawNormal(random) * getDecay(seconds, 0.5));
  const rendered = renderModel(fitStrokes([burst], { modeCount: 0 })[0]!, random);
  const dropDb = measureLevelDb(rendered) - measureLevelDb(rendered.subarray(0.25 * SAMPLE_RATE));
  expect(Math.abs(dropDb - 30)).toBeLessThan(1.5);
});

test('tracks the pitch of a rising tone', () => {
  const sweep = createRecording((seconds) => {
    const phase = 2 * Math.PI * (500 * seconds + 100 * seconds ** 2);
    return Math.sin(phase) + 0.5 * Math.sin(2 * phase);
  });
  const { tone } = fitStrokes([sweep], { modeCount: 0, pitchRange: [400, 700] })[0]!;
  for (const seconds of [0.12, 0.3, 0.48]) {
    const pitchHz = tone!.pitchesHz[Math.round(seconds / tone!.stepSeconds)]!;
    expect(Math.abs(pitchHz - (500 + 200 * seconds))).toBeLessThan(3);
  }
});

test('gives each recording its strength relative to the loudest', () => {
  const softDrum = createRecording((seconds) => getDrumSample(seconds) / 4);
  const strokes = fitStrokes([softDrum, drum], { modeCount: 1 });
  expect(strokes.map((stroke) => stroke.strengthDb)).toEqual([-12, 0]);
});

test('rejects a silent recording', () => {
  expect(() => fitStrokes([createRecording(() => 0)], { modeCount: 1 })).toThrow(/silent/);
});
