import { BAND_COUNT, getBandCentreHz, getBandPosition } from '../dsp/bands';
import { evaluateCurve, type Curve } from '../dsp/signal';
import { SILENCE_DB, type Mode, type Noise, type StrokeModel, type Tone } from './types';

/** A physical difference between the stroke that was measured and the one to render. */
export interface ModelChange {
  /** Scales every frequency: size or tension. */
  pitchRatio?: number;
  /** Scales every decay time, and the length of a tone: mass and material. */
  decayScale?: number;
  /** The T60 of a further loss, such as a hand resting on the instrument. */
  dampingSeconds?: number;
  /** Points `[Hz, dB]`, interpolated over log frequency: beater, strike position and body. */
  equalizer?: Curve;
  /** Gain of the noise relative to the modes and tone. */
  noiseDb?: number;
  /** Scales the pitch glide of every mode. */
  glideScale?: number;
}

interface ResolvedChange extends Required<Omit<ModelChange, 'equalizer'>> {
  getGainDb: (frequencyHz: number) => number;
}

function changeMode(mode: Mode, change: ResolvedChange): Mode {
  const frequencyHz = mode.frequencyHz * change.pitchRatio;
  return {
    ...mode,
    frequencyHz,
    t60Seconds: 1 / (1 / (mode.t60Seconds * change.decayScale) + 1 / change.dampingSeconds),
    levelDb: mode.levelDb + change.getGainDb(frequencyHz),
    riseSeconds: mode.riseSeconds / change.pitchRatio,
    glideRatio: mode.glideRatio * change.glideScale,
    glideSeconds: mode.glideSeconds / change.pitchRatio,
  };
}

function changeNoise(noise: Noise, change: ResolvedChange): Noise {
  const bands = Array.from({ length: BAND_COUNT }, (_, band) => ({
    sourcePosition: getBandPosition(getBandCentreHz(band) / change.pitchRatio),
    gainDb: change.getGainDb(getBandCentreHz(band)) + change.noiseDb,
  }));
  const knotSeconds = noise.knotSeconds.map((seconds) => seconds * change.decayScale);
  const levelsDb = noise.levelsDb.map((row, knot) => {
    const dampingDb = (60 * knotSeconds[knot]!) / change.dampingSeconds;
    // The last point rolls the spectrum off above the highest band that was measured.
    const spectrum: Curve = [...row.entries(), [1.5 * BAND_COUNT, SILENCE_DB]];
    return bands.map(
      (band) => evaluateCurve(spectrum, band.sourcePosition) + band.gainDb - dampingDb,
    );
  });
  return { ...noise, knotSeconds, levelsDb };
}

function changeTone(tone: Tone, change: ResolvedChange): Tone {
  const stepSeconds = tone.stepSeconds * change.decayScale;
  const pitchesHz = tone.pitchesHz.map((pitchHz) => pitchHz * change.pitchRatio);
  const levelsDb = tone.levelsDb.map((row, step) => {
    const dampingDb = (60 * step * stepSeconds) / change.dampingSeconds;
    return row.map(
      (levelDb, index) => levelDb + change.getGainDb((index + 1) * pitchesHz[step]!) - dampingDb,
    );
  });
  return { stepSeconds, pitchesHz, levelsDb };
}

export function changeModel(model: StrokeModel, change: ModelChange): StrokeModel {
  const logEqualizer: Curve | undefined = change.equalizer?.map(([frequencyHz, gainDb]) => [
    Math.log(frequencyHz),
    gainDb,
  ]);
  const resolved: ResolvedChange = {
    pitchRatio: 1,
    decayScale: 1,
    dampingSeconds: Infinity,
    noiseDb: 0,
    glideScale: 1,
    ...change,
    getGainDb: (frequencyHz) =>
      logEqualizer ? evaluateCurve(logEqualizer, Math.log(frequencyHz)) : 0,
  };
  return {
    ...model,
    modes: model.modes.map((mode) => changeMode(mode, resolved)),
    noise: changeNoise(model.noise, resolved),
    tone: model.tone && changeTone(model.tone, resolved),
  };
}
