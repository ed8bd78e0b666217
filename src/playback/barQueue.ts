import { clamp } from '../music/math';
import { getBeatsPerBar } from '../music/meter';
import { planBar } from '../music/planBar';
import { changeTempoAtTime, getBeatAtTime, getTimeAtBeat, type Timeline } from '../music/timeline';
import { getNextBar } from '../music/transport/advance';
import type { Bar, GrooveSettings, Repertoire } from '../music/transport/bar';
import { resolveRowSound, type RowSound } from './rhythmSounds';

/** A grace note precedes its bar line by at most this. */
const MAX_ANTICIPATION_SECONDS = 0.1;

export interface PlanInputs {
  repertoire: Repertoire;
  settings: GrooveSettings;
  seed: number;
}

export interface TimedHit {
  /** Unique among all runs of the transport, and stable when the bar is planned again. */
  key: string;
  /** Audio-clock time at which the hit is due, before any lead-in. */
  time: number;
  midiVelocity: number;
  rowSound: RowSound;
}

export interface BarPosition {
  bar: Bar;
  /** Beats since the bar line. */
  beat: number;
  bpm: number;
}

interface QueuedBar {
  bar: Bar;
  /** Beats since the transport started. */
  startBeat: number;
  timeline: Timeline;
  /** Computed on first use. */
  hits?: TimedHit[];
}

/** Places bars on the audio clock: the bar being heard, and those derived from it on demand. */
export class BarQueue {
  /** Starts with the bar being heard. Empty once the last bar is over. */
  private bars: QueuedBar[];

  constructor(
    private readonly runIndex: number,
    firstBar: Bar,
    timeline: Timeline,
    private inputs: PlanInputs,
  ) {
    this.bars = [{ bar: firstBar, startBeat: 0, timeline }];
  }

  /** Drops the bars that are over at `time`. Returns null when none is left. */
  advanceTo(time: number): BarPosition | null {
    while (this.bars[0] && getEndTime(this.bars[0]) <= time) {
      this.getBar(1);
      this.bars.shift();
    }
    if (!this.bars[0]) return null;
    const { bar, startBeat, timeline } = this.bars[0];
    const beat = getBeatAtTime(timeline, time) - startBeat;
    return { bar, beat: clamp(beat, 0, getBeatsPerBar(bar.rhythm.timeSig)), bpm: timeline.bpm };
  }

  setInputs(inputs: PlanInputs): void {
    this.inputs = inputs;
    this.updateCurrentBar({});
  }

  setCurrentBar(bar: Bar): void {
    this.updateCurrentBar({ bar });
  }

  setTempo(bpm: number, time: number): void {
    const [current] = this.bars;
    if (current)
      this.updateCurrentBar({ timeline: changeTempoAtTime(current.timeline, bpm, time) });
  }

  /** Lists the hits from the start of the current bar until `endTime`, in time order. */
  listHits(endTime: number): TimedHit[] {
    const hits: TimedHit[] = [];
    for (let index = 0; ; index++) {
      const queued = this.getBar(index);
      if (!queued) break;
      queued.hits ??= this.planHits(queued);
      hits.push(...queued.hits.filter((hit) => hit.time <= endTime));
      if (getEndTime(queued) > endTime + MAX_ANTICIPATION_SECONDS) break;
    }
    return hits.sort((a, b) => a.time - b.time);
  }

  /** Discards everything derived from the current bar. */
  private updateCurrentBar(changes: Partial<QueuedBar>): void {
    const [current] = this.bars;
    if (current) this.bars = [{ ...current, ...changes, hits: undefined }];
  }

  /** `index` may be one past the end, which derives that bar. */
  private getBar(index: number): QueuedBar | undefined {
    const previous = this.bars[index - 1];
    if (index === this.bars.length && previous) {
      const bar = getNextBar(previous.bar, this.inputs.repertoire, this.inputs.settings);
      if (bar) this.bars.push(queueAfter(previous, bar));
    }
    return this.bars[index];
  }

  private planHits({ bar, startBeat, timeline }: QueuedBar): TimedHit[] {
    // Each run of the transport jams differently.
    const seed = this.inputs.seed + this.runIndex;
    return planBar(bar, this.inputs.settings, seed).flatMap((hit) => {
      const rowSound = resolveRowSound(bar.rhythm.tracks[hit.rowIndex]!, hit.rowIndex, hit.stroke);
      if (!rowSound) return [];
      const time = getTimeAtBeat(timeline, startBeat + hit.beat);
      const key = `${this.runIndex}:${startBeat}:${hit.id}`;
      return { key, time, midiVelocity: hit.midiVelocity, rowSound };
    });
  }
}

/** The tempo changes only where the song's does, so a manual tempo lasts across equal parts. */
function queueAfter(previous: QueuedBar, bar: Bar): QueuedBar {
  const startBeat = getEndBeat(previous);
  const bpm = bar.song?.tempo;
  const timeline =
    bpm && bpm !== previous.bar.song?.tempo
      ? { bpm, originBeat: startBeat, originTime: getEndTime(previous) }
      : previous.timeline;
  return { bar, startBeat, timeline };
}

function getEndBeat({ bar, startBeat }: QueuedBar): number {
  return startBeat + getBeatsPerBar(bar.rhythm.timeSig);
}

function getEndTime(queued: QueuedBar): number {
  return getTimeAtBeat(queued.timeline, getEndBeat(queued));
}
