import { MAX_BPM, MIN_BPM } from './tempo';
import type { Timeline } from './timeline';

/** A tempo that wavers around a limit keeps its ratio while it is within this factor of it. */
const RANGE_TOLERANCE = 1.02;

export interface SourceTimeline extends Timeline {
  /** A bar of the app may start on any multiple of this many beats. */
  quantum: number;
}

/** An external clock: an Ableton Link session or MIDI clock. Times are host-clock seconds. */
export interface TempoSource {
  /** Returns null while there is nothing to follow, in which case the app uses its own clock. */
  readTimeline(beatsPerBar: number): SourceTimeline | null;
  /** Receives each tempo that the user sets. A source without this method cannot be changed. */
  setTempo?(bpm: number): void;
  /** Receives the app's timeline on each tick on its own clock. Beat 0 is the current bar line. */
  publishTimeline?(timeline: Timeline, beatsPerBar: number): void;
}

/** Returns the power of two that brings `sourceBpm` into the app's range: 0.5 is half time. */
export function chooseTempoRatio(sourceBpm: number, currentRatio: number): number {
  const ratio = getTempoRatio(sourceBpm);
  const nearbyRatios = [RANGE_TOLERANCE, 1 / RANGE_TOLERANCE].map((factor) =>
    getTempoRatio(sourceBpm * factor),
  );
  return ratio !== 1 && nearbyRatios.includes(currentRatio) ? currentRatio : ratio;
}

function getTempoRatio(sourceBpm: number): number {
  if (sourceBpm > MAX_BPM) return 2 ** Math.floor(Math.log2(MAX_BPM / sourceBpm));
  if (sourceBpm < MIN_BPM) return 2 ** Math.ceil(Math.log2(MIN_BPM / sourceBpm));
  return 1;
}
