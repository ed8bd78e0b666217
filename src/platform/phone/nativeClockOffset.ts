import { clamp } from '../../music/math';

/**
 * Returns a function that gives `performance.now()` minus `readNativeTimeMs()`, in milliseconds.
 *
 * Each call bounds the offset by reading the host clock before and after the native one, and moves
 * the last result only as far as those bounds require. A preempted call therefore adds no jitter,
 * and a clock that stopped while the device slept is corrected by the first call afterwards.
 */
export function createClockOffsetReader(readNativeTimeMs: () => number): () => number {
  let offsetMs = 0;
  return () => {
    const beforeMs = performance.now();
    const nativeMs = readNativeTimeMs();
    const afterMs = performance.now();
    offsetMs = clamp(offsetMs, beforeMs - nativeMs, afterMs - nativeMs);
    return offsetMs;
  };
}
