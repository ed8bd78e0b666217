import { clamp } from '../music/math';
import { getBeatsPerBar } from '../music/meter';
import { planBar } from '../music/planBar';
import { changeTempoAtTime, getBeatAtTime, getTimeAtBeat, type Timeline } from '../music/timeline';
import { getNextBar } from '../music/transport/advance';
import type { Bar, GrooveSettings, Repertoire } from '../music/transport/bar';
import { findTempoChange } from '../music/transport/songOrder';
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

/** Beats count from the start of the transport. */
interface QueuedBar {
  bar: Bar;
  startBeat: number;
  timeline: Timeline;
  hits: (Omit<TimedHit, 'time'> & { beat: number })[];
}

/** Places bars on the audio clock: the bar being heard, and those derived from it on demand. */
export class BarQueue {
  /** Starts with the bar being heard. Empty once the last bar is over. */
  private bars: QueuedBar[];

  constructor(
    private readonly runIndex: number,
    firstBar: Bar,
    bpm: number,
    private inputs: PlanInputs,
  ) {
    this.bars = [this.createQueuedBar(firstBar, 0, { bpm, originBeat: 0, originTime: 0 })];
  }

  /** Drops the bars that are over at `time`. Returns null when none is left. */
  advanceTo(time: number): BarPosition | null {
    while (this.bars[0] && getEndTime(this.bars[0]) <= time) {
      if (this.bars.length === 1) this.appendNextBar(this.bars[0]);
      this.bars.shift();
    }
    if (!this.bars[0]) return null;
    const { bar, startBeat, timeline } = this.bars[0];
    const beat = getBeatAtTime(timeline, time) - startBeat;
    return { bar, beat: clamp(beat, 0, getBeatsPerBar(bar.rhythm.timeSig)), bpm: timeline.bpm };
  }

  setCurrentBar(bar: Bar, inputs: PlanInputs = this.inputs): void {
    this.inputs = inputs;
    const [current] = this.bars;
    if (current) this.bars = [this.createQueuedBar(bar, current.startBeat, current.timeline)];
  }

  setStartTime(originTime: number): void {
    this.updateTimeline(({ bpm }) => ({ bpm, originBeat: 0, originTime }));
  }

  setTempo(bpm: number, time: number): void {
    this.updateTimeline((timeline) => changeTempoAtTime(timeline, bpm, time));
  }

  /** Lists the hits from the start of the current bar until `endTime`, in time order. */
  listHits(endTime: number): TimedHit[] {
    const timedHits: TimedHit[] = [];
    // The loop also visits the bars that it appends.
    for (const queued of this.bars) {
      for (const { key, beat, midiVelocity, rowSound } of queued.hits) {
        const time = getTimeAtBeat(queued.timeline, beat);
        if (time <= endTime) timedHits.push({ key, time, midiVelocity, rowSound });
      }
      if (getEndTime(queued) > endTime + MAX_ANTICIPATION_SECONDS) break;
      if (queued === this.bars.at(-1)) this.appendNextBar(queued);
    }
    return timedHits.sort((a, b) => a.time - b.time);
  }

  private updateTimeline(update: (timeline: Timeline) => Timeline): void {
    const [current] = this.bars;
    if (current) this.bars = [{ ...current, timeline: update(current.timeline) }];
  }

  private appendNextBar(previous: QueuedBar): void {
    const bar = getNextBar(previous.bar, this.inputs.repertoire, this.inputs.settings);
    if (!bar) return;
    const startBeat = getEndBeat(previous);
    const bpm = findTempoChange(previous.bar, bar);
    const timeline = bpm
      ? { bpm, originBeat: startBeat, originTime: getEndTime(previous) }
      : previous.timeline;
    this.bars.push(this.createQueuedBar(bar, startBeat, timeline));
  }

  private createQueuedBar(bar: Bar, startBeat: number, timeline: Timeline): QueuedBar {
    // Each run of the transport jams differently.
    const seed = this.inputs.seed + this.runIndex;
    const hits = planBar(bar, this.inputs.settings, seed).flatMap((hit) => {
      const rowSound = resolveRowSound(bar.rhythm.tracks[hit.rowIndex]!, hit.rowIndex, hit.stroke);
      if (!rowSound) return [];
      const key = `${this.runIndex}:${startBeat}:${hit.id}`;
      return { key, beat: startBeat + hit.beat, midiVelocity: hit.midiVelocity, rowSound };
    });
    return { bar, startBeat, timeline, hits };
  }
}

function getEndBeat({ bar, startBeat }: QueuedBar): number {
  return startBeat + getBeatsPerBar(bar.rhythm.timeSig);
}

function getEndTime(queued: QueuedBar): number {
  return getTimeAtBeat(queued.timeline, getEndBeat(queued));
}
