import { clamp } from './math';
import type { Rhythm } from './rhythm';

export const MIN_BPM = 40;
export const MAX_BPM = 240;

/** Longer than one beat at `MIN_BPM`. */
const TAP_TIMEOUT_MS = 2000;
const MAX_TAP_COUNT = 6;

export function clampTempo(bpm: number): number {
  return clamp(Math.round(bpm), MIN_BPM, MAX_BPM);
}

/** Keeps `currentBpm` when it is in the rhythm's range, and otherwise returns the rhythm's tempo. */
export function chooseTempo(rhythm: Rhythm, currentBpm: number): number {
  const { tempo = currentBpm, tempoRange: [min, max] = [tempo, tempo] } = rhythm;
  return currentBpm >= min && currentBpm <= max ? currentBpm : tempo;
}

/** Appends a tap. A pause longer than `TAP_TIMEOUT_MS` starts a new series. */
export function addTap(tapTimesMs: number[], timeMs: number): number[] {
  const hasTimedOut = timeMs - (tapTimesMs.at(-1) ?? -Infinity) > TAP_TIMEOUT_MS;
  return hasTimedOut ? [timeMs] : [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/** Returns the mean tempo of the taps, or null for fewer than two. */
export function getTappedTempo(tapTimesMs: number[]): number | null {
  if (tapTimesMs.length < 2) return null;
  const durationMs = Math.max(...tapTimesMs) - Math.min(...tapTimesMs);
  return clampTempo((60_000 * (tapTimesMs.length - 1)) / durationMs);
}
