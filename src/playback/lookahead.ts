import { clamp } from '../music/math';
import type { AudioLimits } from '../ports/audioOutput';

const MIN_REDUCED_SECONDS = 0.4;
const MAX_REDUCED_SECONDS = 1.2;
const SECONDS_PER_IDLE_SECOND = 8;
/** Voices are added in batches of this share of the full lookahead. */
const BATCH_SHARE = 0.08;

/**
 * How far ahead voices are queued. A change shortens it, so that a moving slider does not rebuild
 * seconds of voices for each value. It drops to a multiple of the time since the previous change,
 * then grows back. Times are audio-clock seconds.
 */
export class Lookahead {
  private lastChangeTime = -Infinity;
  private reducedSeconds = 0;

  constructor(private readonly limits: AudioLimits) {}

  recordChange(now: number): void {
    this.reducedSeconds = clamp(
      this.getGrowthSeconds(now),
      MIN_REDUCED_SECONDS,
      MAX_REDUCED_SECONDS,
    );
    this.lastChangeTime = now;
  }

  getEndTime(now: number): number {
    const regrownSeconds = this.reducedSeconds + this.getGrowthSeconds(now);
    return now + Math.min(regrownSeconds, this.limits.lookaheadSeconds);
  }

  /** Returns 0 or less once a whole batch after `queuedUntil` fits into the lookahead. */
  getSecondsUntilRefill(now: number, queuedUntil: number): number {
    const { lookaheadSeconds } = this.limits;
    const endTime = this.getEndTime(now);
    const missingSeconds = queuedUntil + lookaheadSeconds * BATCH_SHARE - endTime;
    const isGrowing = endTime < now + lookaheadSeconds;
    return isGrowing ? missingSeconds / (1 + SECONDS_PER_IDLE_SECOND) : missingSeconds;
  }

  private getGrowthSeconds(now: number): number {
    return (now - this.lastChangeTime) * SECONDS_PER_IDLE_SECOND;
  }
}
