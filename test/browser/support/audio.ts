import type { Page } from '@playwright/test';
import { WaveFile } from 'wavefile';
import { findSound } from '../../../src/library/sounds/catalog';
import { SAMPLE_RATE } from '../../../src/library/sounds/sampleRate';
import { convertDbToGain } from '../../../src/music/math';
import { LAYER_LEVELS_DB } from '../../../src/music/velocity';
import { measurePeak } from '../../../tools/sounds/dsp/signal';

/** -60 dBFS. */
const AUDIBLE_LEVEL = 0.001;

/** Runs in the page. Records the left channel of whatever is connected to the speakers. */
function installRecorder() {
  const recording = { sampleRate: 0, isReady: false, blocks: [] as Float32Array[] };
  Object.assign(window, { recording });
  const processorSource = `registerProcessor('recorder', class extends AudioWorkletProcessor {
    process([[left = new Float32Array(128)]]) { this.port.postMessage({ left, currentFrame }); return true; }
  })`;
  const { connect } = AudioNode.prototype;
  AudioNode.prototype.connect = function (this: AudioNode, destination: any) {
    if (destination instanceof AudioDestinationNode) {
      const url = URL.createObjectURL(new Blob([processorSource], { type: 'text/javascript' }));
      this.context.audioWorklet.addModule(url).then(() => {
        const recorder = new AudioWorkletNode(this.context, 'recorder');
        recorder.port.onmessage = ({ data }) => {
          recording.blocks.push(data.left);
          // On a busy machine, Chromium can advance a new clock by a few blocks before it renders
          // anything. Restoring them keeps all later hits at their audio-clock positions.
          const skippedBlockCount = recording.blocks.length === 1 ? data.currentFrame / 128 : 0;
          recording.blocks.push(...Array(skippedBlockCount).fill(new Float32Array(128)));
        };
        connect.call(this, recorder);
        connect.call(recorder, destination);
        Object.assign(recording, { sampleRate: this.context.sampleRate, isReady: true });
      });
    }
    return connect.call(this, destination);
  };
}

/** Call before the app is opened. */
export function recordOutput(page: Page) {
  return page.addInitScript(installRecorder);
}

export function waitForRecorder(page: Page) {
  return page.waitForFunction('recording.isReady', null, { polling: 20 });
}

export function createWav(samples: Int16Array) {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '16', samples);
  return Buffer.from(wav.toBuffer());
}

/** Serves each sample as one impulse after its lead-in, so that every hit has an exact frame. */
export async function serveImpulseSamples(page: Page) {
  await page.route('**/samples/*/*', (route) => {
    const [, soundId, layer] = route
      .request()
      .url()
      .match(/samples\/(.+)\/v(\d)/)!;
    const { leadInSeconds } = findSound(soundId)!;
    const samples = new Int16Array(SAMPLE_RATE / 10);
    samples[Math.round(leadInSeconds * SAMPLE_RATE)] =
      30_000 * convertDbToGain(LAYER_LEVELS_DB[Number(layer) - 1]);
    return route.fulfill({ body: createWav(samples) });
  });
}

/** Waits for `seconds` of output, counted from the first audible frame, and returns them. */
export async function readOutput(page: Page, seconds: number) {
  const result = await page.waitForFunction(
    ([seconds, audibleLevel]) => {
      const { blocks, sampleRate } = (window as any).recording;
      const first = blocks.findIndex((block) =>
        block.some((value) => Math.abs(value) > audibleLevel),
      );
      if (first === -1 || (blocks.length - first - 1) * 128 < seconds * sampleRate) return null;
      const encodeBlock = (block) => btoa(String.fromCharCode(...new Uint8Array(block.buffer)));
      return { sampleRate, base64Blocks: blocks.slice(first).map(encodeBlock).join() };
    },
    [seconds, AUDIBLE_LEVEL],
    { polling: 200 },
  );
  const { sampleRate, base64Blocks } = (await result.jsonValue())!;
  const bytes = Buffer.concat(base64Blocks.split(',').map((block) => Buffer.from(block, 'base64')));
  const allSamples = new Float32Array(new Uint8Array(bytes).buffer);
  const startFrame = allSamples.findIndex((value) => Math.abs(value) > AUDIBLE_LEVEL);
  return {
    sampleRate,
    samples: allSamples.subarray(startFrame, startFrame + seconds * sampleRate),
  };
}

/** Returns the time in seconds of each audible frame. Use it with `serveImpulseSamples`. */
export async function readOnsetTimes(page: Page, seconds: number) {
  const { samples, sampleRate } = await readOutput(page, seconds);
  return [...samples.keys()]
    .filter((frame) => Math.abs(samples[frame]) > AUDIBLE_LEVEL)
    .map((frame) => frame / sampleRate);
}

export function measurePeakDb(samples: Float32Array) {
  return 20 * Math.log10(measurePeak(samples));
}
