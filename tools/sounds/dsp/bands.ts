import { clamp } from '../../../src/music/math';
import { filterSpectrum, getBinPower, type Spectrum } from './spectrum';

export const BAND_COUNT = 40;

const LOWEST_CENTRE_HZ = 60;
const HIGHEST_CENTRE_HZ = 18_000;
/** Band spacing is nearly linear below this frequency and logarithmic above it, as in the ear. */
const CORNER_HZ = 600;
const LOG_STEP =
  Math.log((HIGHEST_CENTRE_HZ + CORNER_HZ) / (LOWEST_CENTRE_HZ + CORNER_HZ)) / (BAND_COUNT - 1);

export function getBandCentreHz(bandIndex: number): number {
  return (LOWEST_CENTRE_HZ + CORNER_HZ) * Math.exp(bandIndex * LOG_STEP) - CORNER_HZ;
}

/** The inverse of `getBandCentreHz`: a fractional band index. */
export function getBandPosition(frequencyHz: number): number {
  return Math.log((frequencyHz + CORNER_HZ) / (LOWEST_CENTRE_HZ + CORNER_HZ)) / LOG_STEP;
}

/** Returns one band of a signal. Neighbouring bands overlap so that their powers sum to one. */
export function extractBand(
  spectrum: Spectrum,
  sampleRate: number,
  bandIndex: number,
): Float32Array {
  const lowHz = getBandCentreHz(bandIndex - 1);
  const highHz = getBandCentreHz(bandIndex + 1);
  return filterSpectrum(spectrum, sampleRate, (frequencyHz) =>
    frequencyHz > lowHz && frequencyHz < highHz
      ? Math.cos((Math.PI / 2) * (getBandPosition(frequencyHz) - bandIndex))
      : 0,
  );
}

export function findNearestBand(frequencyHz: number): number {
  return clamp(Math.round(getBandPosition(frequencyHz)), 0, BAND_COUNT - 1);
}

export function measureBandEnergies(spectrum: Spectrum, sampleRate: number): number[] {
  const size = spectrum.length / 2;
  const energies = Array.from({ length: BAND_COUNT }, () => 0);
  for (let bin = 0; bin < size / 2; bin++) {
    energies[findNearestBand((bin * sampleRate) / size)]! += getBinPower(spectrum, bin);
  }
  return energies;
}
