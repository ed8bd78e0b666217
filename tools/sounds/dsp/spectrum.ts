import FFT from 'fft.js';

/** Interleaved real and imaginary parts. Only the bins up to Nyquist are valid. */
export type Spectrum = Float64Array;

const transformsBySize = new Map<number, FFT>();

function getTransform(size: number): FFT {
  const transform = transformsBySize.get(size) ?? new FFT(size);
  transformsBySize.set(size, transform);
  return transform;
}

export function getTransformSize(frameCount: number): number {
  return 2 ** Math.ceil(Math.log2(frameCount));
}

/** Transforms `samples`, zero-padded to `size`. */
export function computeSpectrum(samples: Float32Array, size: number): Spectrum {
  const input = new Float64Array(size);
  input.set(samples);
  const spectrum = new Float64Array(2 * size);
  getTransform(size).realTransform(spectrum, input);
  return spectrum;
}

export function getBinPower(spectrum: Spectrum, bin: number): number {
  return spectrum[2 * bin]! ** 2 + spectrum[2 * bin + 1]! ** 2;
}

/** Returns the signal after a circular zero-phase filter with the given amplitude response. */
export function filterSpectrum(
  spectrum: Spectrum,
  sampleRate: number,
  getGain: (frequencyHz: number) => number,
): Float32Array {
  const size = spectrum.length / 2;
  const filtered = new Float64Array(2 * size);
  for (let bin = 0; bin < size / 2; bin++) {
    const gain = getGain((bin * sampleRate) / size);
    filtered[2 * bin] = gain * spectrum[2 * bin]!;
    filtered[2 * bin + 1] = gain * spectrum[2 * bin + 1]!;
  }
  const transform = getTransform(size);
  transform.completeSpectrum(filtered);
  const complexSignal = new Float64Array(2 * size);
  transform.inverseTransform(complexSignal, filtered);
  const samples = new Float32Array(size);
  transform.fromComplexArray(complexSignal, samples);
  return samples;
}
