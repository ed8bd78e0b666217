import { getBeatsPerBar } from '../music/meter';
import { chooseTempoRatio, type SourceTimeline, type TempoSource } from '../music/tempoSource';
import { getBeatAtTime, getTimeAtBeat, type Timeline } from '../music/timeline';
import type { BarPosition } from './barQueue';
import type { HostClockMapper } from './hostClockMapper';

/** A larger phase error is a jump of the source, after which the bar lines are aligned anew. */
export const MAX_DRIFT_SECONDS = 0.1;

interface PhaseLock {
  /** Fixed while locked, so that a change of meter keeps the beat. */
  beatsPerBar: number;
  /** The source's beat at the transport's beat 0. */
  beatOffset: number;
}

/** Turns a `TempoSource` into timelines for the transport, on the audio clock. */
export class TempoFollower {
  private source: TempoSource | null = null;
  private tempoRatio = 1;
  private lock: PhaseLock | null = null;

  constructor(private readonly clockMapper: HostClockMapper) {}

  hasSource(): boolean {
    return this.source !== null;
  }

  isSource(source: TempoSource): boolean {
    return this.source === source;
  }

  setSource(source: TempoSource | null): void {
    this.source = source;
    this.lock = null;
  }

  /** Returns the tempo to play at, or null while there is nothing to follow. */
  readTempo(): number | null {
    return this.readSourceTimeline(1)?.bpm ?? null;
  }

  /** Stays in half or double time only if the app would then play at `bpm`. */
  requestTempo(bpm: number): void {
    const scaledBpm = bpm / this.tempoRatio;
    const keepsRatio = chooseTempoRatio(scaledBpm, this.tempoRatio) === this.tempoRatio;
    this.source?.setTempo?.(keepsRatio ? scaledBpm : bpm);
  }

  /** Puts beat 0 on the first bar line of the source that is `leadBeats` after `earliestTime`. */
  lockToNextBar(beatsPerBar: number, earliestTime: number, leadBeats: number): Timeline | null {
    this.lock = null;
    const source = this.readSourceTimeline(beatsPerBar);
    if (!source) return null;
    const earliestBeat = getBeatAtTime(source, earliestTime) + leadBeats;
    const beatOffset = Math.ceil(earliestBeat / source.quantum) * source.quantum;
    return this.applyLock(source, { beatsPerBar, beatOffset });
  }

  /** Puts beat 0 on the source's beat 0, which may be long past. */
  lockToSourcePosition(beatsPerBar: number): Timeline | null {
    this.lock = null;
    const source = this.readSourceTimeline(beatsPerBar);
    return source && this.applyLock(source, { beatsPerBar, beatOffset: 0 });
  }

  /** Returns the timeline on which to continue from `position`, or null to keep its own. */
  followSource(position: BarPosition, time: number): Timeline | null {
    const beatsPerBar = getBeatsPerBar(position.bar.rhythm.timeSig);
    const source = this.readSourceTimeline(this.lock?.beatsPerBar ?? beatsPerBar);
    if (!source) {
      this.lock = null;
      const barLineTime = getTimeAtBeat(position.timeline, position.startBeat);
      const originTime = this.clockMapper.toHostTime(barLineTime);
      const { bpm } = position.timeline;
      this.source?.publishTimeline?.({ bpm, originBeat: 0, originTime }, beatsPerBar);
      return null;
    }

    const beatDifference = getBeatAtTime(source, time) - getBeatAtTime(position.timeline, time);
    if (this.lock) {
      const errorSeconds = ((beatDifference - this.lock.beatOffset) * 60) / source.bpm;
      if (Math.abs(errorSeconds) <= MAX_DRIFT_SECONDS) return this.applyLock(source, this.lock);
    }
    if (this.lock && this.lock.beatsPerBar !== beatsPerBar) {
      this.lock = null;
      return this.followSource(position, time);
    }
    const sourceBarLine = roundToMultiple(beatDifference + position.startBeat, source.quantum);
    return this.applyLock(source, { beatsPerBar, beatOffset: sourceBarLine - position.startBeat });
  }

  private applyLock({ bpm, originBeat, originTime }: Timeline, lock: PhaseLock): Timeline {
    this.lock = lock;
    return { bpm, originBeat: originBeat - lock.beatOffset, originTime };
  }

  /** The result is on the audio clock, in half or double time if the tempo is out of range. */
  private readSourceTimeline(beatsPerBar: number): SourceTimeline | null {
    const timeline = this.source?.readTimeline(beatsPerBar);
    this.tempoRatio = timeline ? chooseTempoRatio(timeline.bpm, this.tempoRatio) : 1;
    if (!timeline) return null;
    return {
      bpm: timeline.bpm * this.tempoRatio,
      originBeat: timeline.originBeat * this.tempoRatio,
      originTime: this.clockMapper.toAudioTime(timeline.originTime),
      quantum: timeline.quantum * Math.min(1, this.tempoRatio),
    };
  }
}

function roundToMultiple(value: number, step: number): number {
  return Math.round(value / step) * step;
}
