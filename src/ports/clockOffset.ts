import { clamp } from '../music/math';

/**
 * Returns a function that gives host-clock time minus the other clock's time, in their common unit.
 *
 * Each call bounds the offset by reading the host clock before and after the other one, and moves
 * the last result only as far as those bounds require. A preempted call therefore adds no jitter,
 * and a clock that stopped while the device slept is corrected by the first call afterwards.
 */
export function createClockOffsetReader(
  readHostTime: () => number,
  readOtherTime: () => number,
): () => number {
  let offset = 0;
  return () => {
    const timeBefore = readHostTime();
    const otherTime = readOtherTime();
    const timeAfter = readHostTime();
    offset = clamp(offset, timeBefore - otherTime, timeAfter - otherTime);
    return offset;
  };
}
