import { clamp } from '../music/math';
import { getBeatsPerBar } from '../music/meter';
import { findSongTempo, findTrainerTempo } from '../music/practice';
import { changeTempoAtTime, getBeatAtTime, getTimeAtBeat, type Timeline } from '../music/timeline';
import { getNextBar } from '../music/transport/advance';
import type { Bar } from '../music/transport/bar';
import { listBarHits, listClicks, type PlanInputs } from './barHits';
import type { RowSound } from './rhythmSounds';

/** A grace note precedes its bar line by at most this. */
const MAX_ANTICIPATION_SECONDS = 0.1;

export interface TimedHit {
  /** Unique among all runs of the transport, and stable when the bar is planned again. */
  key: string;
  /** Audio-clock time at which the hit is due, before any lead-in. */
  time: number;
  midiVelocity: number;
  rowSound: RowSound;
}

/** A bar on the audio clock. Beats count from the first bar line of the run. */
export interface PlacedBar {
  bar: Bar;
  startBeat: number;
  timeline: Timeline;
}

export interface BarPosition extends PlacedBar {
  /** Beats since the bar line. */
  beat: number;
  /** Positive during a count-in, and while waiting for the bar line of an external clock. */
  beatsUntilStart: number;
}

export interface RunOptions {
  /** Makes the hit keys and the jamming of each run of the transport different. */
  runIndex: number;
  firstBar: Bar;
  bpm: number;
  countInBeats: number;
}

type PlacedHit = Omit<TimedHit, 'time'> & { beat: number };

interface QueuedBar extends PlacedBar {
  /** Planned on first use, so that joining a clock many bars in stays quick. */
  hits?: PlacedHit[];
}

/** Places bars on the audio clock: the bar being heard, and those derived from it on demand. */
export class BarQueue {
  /** Starts with the bar being heard. Empty once the last bar is over. */
  private bars: QueuedBar[];
  /** While true, neither a song nor the tempo trainer changes the tempo. */
  private hasExternalTimeline = false;

  constructor(
    readonly run: RunOptions,
    private inputs: PlanInputs,
  ) {
    const timeline = { bpm: run.bpm, originBeat: 0, originTime: 0 };
    const firstBar = { bar: run.firstBar, startBeat: 0, timeline };
    this.bars = [{ ...firstBar, hits: this.planHits(firstBar) }];
  }

  /** Drops the bars that are over at `time`. Returns null when none is left. */
  advanceTo(time: number): BarPosition | null {
    while (this.bars[0] && getEndTime(this.bars[0]) <= time) {
      if (this.bars.length === 1) this.appendNextBar(this.bars[0]);
      this.bars.shift();
    }
    if (!this.bars[0]) return null;
    const { bar, startBeat, timeline } = this.bars[0];
    const runBeat = getBeatAtTime(timeline, time);
    const beat = clamp(runBeat - startBeat, 0, getBeatsPerBar(bar.rhythm.timeSig));
    return { bar, startBeat, timeline, beat, beatsUntilStart: Math.max(0, -runBeat) };
  }

  setCurrentBar(bar: Bar, inputs: PlanInputs = this.inputs): void {
    this.inputs = inputs;
    const [current] = this.bars;
    if (current) this.bars = [{ bar, startBeat: current.startBeat, timeline: current.timeline }];
  }

  /** `originTime` is when the count-in starts or, without one, the first bar. */
  setStartTime(originTime: number): void {
    this.updateTimeline(({ bpm }) => ({ bpm, originBeat: -this.run.countInBeats, originTime }));
  }

  setTempo(bpm: number, time: number): void {
    this.updateTimeline((timeline) => changeTempoAtTime(timeline, bpm, time));
  }

  isFollowing(): boolean {
    return this.hasExternalTimeline;
  }

  /** Moves every bar onto `timeline`. With null, the bars continue from the last one received. */
  setExternalTimeline(timeline: Timeline | null): void {
    if (timeline) this.bars = this.bars.map((queued) => ({ ...queued, timeline }));
    else if (this.hasExternalTimeline) this.bars = this.bars.slice(0, 1);
    this.hasExternalTimeline = timeline !== null;
  }

  /** Lists the bars from the current one to the one that is playing at `endTime`. */
  listBars(endTime: number): QueuedBar[] {
    const bars: QueuedBar[] = [];
    // The loop also visits the bars that it appends.
    for (const queued of this.bars) {
      bars.push(queued);
      if (getEndTime(queued) > endTime) break;
      if (queued === this.bars.at(-1)) this.appendNextBar(queued);
    }
    return bars;
  }

  /** Lists the hits from the start of the current bar until `endTime`, in time order. */
  listHits(endTime: number): TimedHit[] {
    const timedHits: TimedHit[] = [];
    for (const queued of this.listBars(endTime + MAX_ANTICIPATION_SECONDS)) {
      queued.hits ??= this.planHits(queued);
      for (const { key, beat, midiVelocity, rowSound } of queued.hits) {
        const time = getTimeAtBeat(queued.timeline, beat);
        if (time <= endTime) timedHits.push({ key, time, midiVelocity, rowSound });
      }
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
    const bpm = this.findNewTempo(previous, bar);
    const timeline = bpm
      ? { bpm, originBeat: startBeat, originTime: getEndTime(previous) }
      : previous.timeline;
    this.bars.push({ bar, startBeat, timeline });
  }

  private findNewTempo(previous: PlacedBar, bar: Bar): number | null {
    if (this.hasExternalTimeline) return null;
    const { practice } = this.inputs;
    return (
      findSongTempo(practice, previous.bar, bar) ??
      findTrainerTempo(practice.trainer, bar, previous.timeline.bpm)
    );
  }

  private planHits({ bar, startBeat }: PlacedBar): PlacedHit[] {
    const { runIndex, countInBeats } = this.run;
    const countIn = startBeat === 0 ? listClicks(bar, -countInBeats, 0) : [];
    const barHits = listBarHits(bar, { ...this.inputs, seed: this.inputs.seed + runIndex });
    return [...countIn, ...barHits].map(({ id, beat, midiVelocity, rowSound }) => ({
      key: `${runIndex}:${startBeat}:${id}`,
      beat: startBeat + beat,
      midiVelocity,
      rowSound,
    }));
  }
}

export function getEndBeat({ bar, startBeat }: PlacedBar): number {
  return startBeat + getBeatsPerBar(bar.rhythm.timeSig);
}

export function getEndTime(placedBar: PlacedBar): number {
  return getTimeAtBeat(placedBar.timeline, getEndBeat(placedBar));
}
