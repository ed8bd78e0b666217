import { describe, expect, test } from 'vitest';
import { findBuiltInRhythm } from '../../src/library/rhythms/catalog';
import { findSound } from '../../src/library/sounds/catalog';
import { SAMPLE_RATE } from '../../src/library/sounds/sampleRate';
import type { Feel, Track } from '../../src/music/rhythm';
import { renderRhythm } from '../../tools/render/renderRhythm';
import { measurePeak } from '../../tools/sounds/dsp/signal';
import { createRhythm, createTrack } from '../support/builders';
import { SimulatedOutput } from '../support/simulatedOutput';
import { createInputs, startTestPlayer } from '../support/testPlayer';

const DOWNBEAT = '3... .... .... ....';
const OPEN_SURDO = createTrack(DOWNBEAT, { soundId: 'surdo-primeira-open', pan: 0 });
const OPEN_THEN_MUTED_SURDO = createTrack('3... 1... .... ....', {
  soundId: 'surdo-primeira-open',
  pan: 0,
  strokes: [null, null, null, null, 'muted'],
});

function measurePeakDb(channel: Float32Array, startSeconds = 0) {
  return 20 * Math.log10(measurePeak(channel.subarray(Math.round(startSeconds * SAMPLE_RATE))));
}

function renderBar(tracks: Track[], options = {}) {
  return renderRhythm(createRhythm({ tracks }), { bars: 1, bpm: 240, reverb: 0, ...options });
}

test.each(['caixa-hit', 'ganza-shake'])(
  'each hit of %s is within one frame of its formula',
  async (soundId) => {
    const [bpm, swing, feel] = [113, 37, [0, 0.04, -0.26, -0.34] as Feel];
    const rhythm = createRhythm({ tracks: [createTrack('3'.repeat(16), { soundId })], feel });
    const { output, stopAt } = await startTestPlayer(rhythm, {
      output: new SimulatedOutput(5),
      bpm,
      settings: { swing },
    });
    stopAt(4.2);
    const [left] = await output.renderAudio();

    const impulseFrames = [...left.keys()].filter((frame) => Math.abs(left[frame]) > 0.001);
    expect(impulseFrames).toHaveLength(32);
    impulseFrames.forEach((frame, step) => {
      const sixteenths = step + feel[step % 4] + (step % 2) * (swing / 100 / 3);
      expect(Math.abs(frame - sixteenths * (15 / bpm) * SAMPLE_RATE)).toBeLessThanOrEqual(1);
    });
  },
);

test('a shaker starts early by its lead-in, except on the first downbeat', async () => {
  const { leadInSeconds } = findSound('ganza-shake')!;
  const { stopAt } = await startTestPlayer(
    createRhythm({ tracks: [createTrack(DOWNBEAT, { soundId: 'ganza-shake' })] }),
  );
  expect(leadInSeconds).toBeGreaterThan(0.005);
  expect(stopAt(2.5).map(({ voice }) => voice.startTime)).toEqual([
    0,
    expect.closeTo(2 - leadInSeconds, 4),
  ]);
});

describe('damping', () => {
  test('a muted surdo stops the open one', async () => {
    const [[ringing], [damped]] = await Promise.all([
      renderBar([OPEN_SURDO]),
      renderBar([OPEN_THEN_MUTED_SURDO]),
    ]);
    expect(measurePeakDb(damped, 0.55)).toBeLessThan(measurePeakDb(ringing, 0.55) - 25);
  });

  test('a muted stroke in another row leaves it ringing', async () => {
    const mutedRow = createTrack('.... 1... .... ....', { soundId: 'surdo-primeira-muted' });
    const [[alone], [together]] = await Promise.all([
      renderBar([OPEN_SURDO]),
      renderBar([OPEN_SURDO, mutedRow]),
    ]);
    expect(measurePeakDb(together, 0.55)).toBeCloseTo(measurePeakDb(alone, 0.55), 0);
  });

  test('a cancelled stroke takes back its damping', async () => {
    const { player, output, stopAt } = await startTestPlayer(
      createRhythm({ tracks: [OPEN_THEN_MUTED_SURDO] }),
    );
    output.advanceClock(0.2);
    player.setInputs(createInputs(createRhythm({ tracks: [OPEN_SURDO] })));
    const { gain } = stopAt(1.5)[0].voice;
    expect(gain.getValueAtTime(0.9)).toBe(gain.value);
  });
});

test('a row panned left is silent on the right', async () => {
  const [left, right] = await renderBar([createTrack(DOWNBEAT, { pan: -1 })]);
  expect(measurePeakDb(right)).toBeLessThan(measurePeakDb(left) - 80);
});

test('reverb adds a tail', async () => {
  const tracks = [createTrack(DOWNBEAT, { soundId: 'tamborim-nylon-hit' })];
  const [[dry], [wet]] = await Promise.all([renderBar(tracks), renderBar(tracks, { reverb: 100 })]);
  expect(measurePeakDb(wet, 0.4)).toBeGreaterThan(Math.max(-70, measurePeakDb(dry, 0.4) + 10));
});

test('volume 0 is silent', async () => {
  const [left] = await renderBar([OPEN_SURDO], { masterVolume: 0 });
  expect(measurePeakDb(left)).toBe(-Infinity);
});

test('eight unison surdos at full volume stay under -1 dBFS', async () => {
  const [left] = await renderBar(Array(8).fill(OPEN_SURDO), { masterVolume: 127, reverb: 100 });
  expect(measurePeakDb(left)).toBeLessThanOrEqual(-1);
});

test('the last hits ring out after the transport has stopped', async () => {
  const [left] = await renderRhythm(findBuiltInRhythm('batucada')!, {
    bars: 1,
    bpm: 120,
    reverb: 0,
  });
  expect(measurePeakDb(left, 2.3)).toBeGreaterThan(-50);
});
