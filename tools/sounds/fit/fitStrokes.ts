import {
  applyGain,
  applyHighPass,
  countFrames,
  findMaximumIndex,
  measureBlockPowers,
  measureLevelDb,
  measurePeak,
  type Recording,
} from '../dsp/signal';
import type { StrokeModel } from '../model/types';
import { fitModes } from './fitModes';
import { fitNoise } from './fitNoise';
import { fitTone, type PitchRange } from './fitTone';

/** The onset is the first frame above this fraction of the peak. */
const ONSET_RATIO = 0.06;
const PRE_ONSET_SECONDS = 0.0003;
const MIN_STROKE_SECONDS = 0.02;
const TAIL_BLOCK_SECONDS = 0.04;
/** Power, relative to the loudest block, below which the tail is dropped. */
const TAIL_POWER_RATIO = 1e-6;

export interface FitOptions {
  modeCount: number;
  /** Where a recording is cut short, this stops hum from being fitted as an endless ring. */
  maxT60Seconds?: number;
  /** Fit a harmonic tone with its fundamental in this range, in place of modes. */
  pitchRange?: PitchRange;
  /** Keep the fast level changes of a buzz, clap or jingle. */
  hasBounce?: boolean;
  /** Removes rumble, or another part of the instrument, before the fit. */
  lowCutHz?: number;
  /** The span of each recording that holds the stroke. */
  startSeconds?: number;
  endSeconds?: number;
}

/** Cuts the stroke out of the recording, from its onset to the end of its tail. */
function isolateStroke({ samples, sampleRate }: Recording, options: FitOptions): Recording {
  const { lowCutHz = 25, startSeconds = 0, endSeconds = Infinity } = options;
  const filtered = samples.slice();
  applyHighPass(filtered, lowCutHz, sampleRate);
  const span = filtered.subarray(
    countFrames(startSeconds, sampleRate),
    countFrames(endSeconds, sampleRate),
  );
  const peak = measurePeak(span);
  if (peak === 0) throw new Error(`Recording is silent from ${startSeconds} s to ${endSeconds} s`);

  const onset = span.findIndex((sample) => Math.abs(sample) > ONSET_RATIO * peak);
  const stroke = span.subarray(Math.max(0, onset - countFrames(PRE_ONSET_SECONDS, sampleRate)));
  if (stroke.length < MIN_STROKE_SECONDS * sampleRate) {
    throw new Error(`Stroke has ${stroke.length} frames, less than ${MIN_STROKE_SECONDS} s`);
  }
  const blockSize = countFrames(TAIL_BLOCK_SECONDS, sampleRate);
  const powers = measureBlockPowers(stroke, blockSize);
  const threshold = TAIL_POWER_RATIO * powers[findMaximumIndex(powers)]!;
  const blockCount = powers.findLastIndex((power) => power > threshold) + 2;
  return { samples: stroke.slice(0, blockCount * blockSize), sampleRate };
}

function fitStroke(stroke: Recording, strengthDb: number, options: FitOptions): StrokeModel {
  applyGain(stroke.samples, 1 / measurePeak(stroke.samples));
  const { pitchRange, modeCount, maxT60Seconds = 9, hasBounce = false } = options;
  const { residual, ...partials } = pitchRange
    ? fitTone(stroke, pitchRange)
    : fitModes(stroke, modeCount, maxT60Seconds);
  return { strengthDb, modes: [], ...partials, noise: fitNoise(stroke, residual, hasBounce) };
}

/** Fits recordings of one stroke at different strengths. They must share one recording gain. */
export function fitStrokes(recordings: Recording[], options: FitOptions): StrokeModel[] {
  const strokes = recordings.map((recording) => isolateStroke(recording, options));
  const levelsDb = strokes.map(({ samples, sampleRate }) => measureLevelDb(samples, sampleRate));
  const loudestDb = Math.max(...levelsDb);
  return strokes.map((stroke, index) =>
    fitStroke(stroke, Math.round(levelsDb[index]! - loudestDb), options),
  );
}
