import { getBeatsPerBar, getStepsPerBeat } from '../music/meter';
import type { Bar, GrooveSettings } from '../music/transport/bar';
import { findActivePattern } from '../music/transport/patterns';
import type { BarPosition } from './barQueue';

/** The audio clock advances in blocks, so a timer can fire just before it reaches a step. */
const MIN_TIMER_DELAY_MS = 5;
/** Covers the start delay of an ordinary start, which is not a wait. */
const START_MARGIN_BEATS = 0.125;
/** A reading of the audio clock is uncertain by about one device buffer. */
const TIMING_TOLERANCE_MS = 20;

/** A bar on the host clock. */
export interface BarTiming {
  startMs: number;
  durationMs: number;
}

export interface PlayheadSources {
  getBarPosition(): BarPosition | null;
  getSettings(): GrooveSettings;
  getHostTimeMs(): number;
}

export interface PlayheadPosition {
  bar: Bar;
  beatIndex: number;
  /** On the grid of the rhythm's groove. */
  stepIndex: number;
  isFill: boolean;
  /** Whole beats of count-in, or of waiting for an external clock's bar line. Otherwise 0. */
  beatsUntilStart: number;
  /** Keeps its identity until the bar ends or moves. */
  barTiming: BarTiming;
}

/** Follows the audio clock step by step, outside the store, so that a step renders no screen. */
export class Playhead {
  private position: PlayheadPosition | null = null;
  private readonly listeners = new Set<() => void>();
  /** Wakes at the next step. After a change of tempo it is stale for one step, and ticks cover that. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly sources: PlayheadSources) {}

  /** Returns null while nothing is playing. */
  getPosition(): PlayheadPosition | null {
    return this.position;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  updatePosition(): void {
    const barPosition = this.sources.getBarPosition();
    if (!barPosition) return this.setPosition(null);

    const { bar, beat, timeline } = barPosition;
    const stepsPerBeat = getStepsPerBeat(bar.rhythm);
    const stepIndex = Math.min(Math.floor(beat * stepsPerBeat), bar.rhythm.stepsPerBar - 1);
    const isFill =
      bar.section === 'groove' && findActivePattern(bar, this.sources.getSettings()) !== null;
    const beatIndex = Math.floor(stepIndex / stepsPerBeat);
    const beatsUntilStart = Math.ceil(
      Math.max(0, barPosition.beatsUntilStart - START_MARGIN_BEATS),
    );
    const barTiming = this.getBarTiming(barPosition);
    this.setPosition({ bar, stepIndex, beatIndex, isFill, beatsUntilStart, barTiming });

    if (this.timer !== undefined || this.listeners.size === 0) return;
    const msUntilNextStep = (((stepIndex + 1) / stepsPerBeat - beat) * 60_000) / timeline.bpm;
    this.timer = setTimeout(
      () => {
        this.timer = undefined;
        this.updatePosition();
      },
      Math.max(MIN_TIMER_DELAY_MS, msUntilNextStep),
    );
  }

  private getBarTiming({ bar, beat, beatsUntilStart, timeline }: BarPosition): BarTiming {
    const beatMs = 60_000 / timeline.bpm;
    const startMs = this.sources.getHostTimeMs() + (beatsUntilStart - beat) * beatMs;
    const durationMs = getBeatsPerBar(bar.rhythm.timeSig) * beatMs;
    const previous = this.position?.barTiming;
    const isPreviousValid =
      previous &&
      Math.abs(startMs - previous.startMs) + Math.abs(durationMs - previous.durationMs) <=
        TIMING_TOLERANCE_MS;
    return isPreviousValid ? previous : { startMs, durationMs };
  }

  private setPosition(position: PlayheadPosition | null): void {
    const previous = this.position;
    const isUnchanged =
      position?.bar === previous?.bar &&
      position?.barTiming === previous?.barTiming &&
      position?.stepIndex === previous?.stepIndex &&
      position?.beatsUntilStart === previous?.beatsUntilStart;
    if (isUnchanged) return;
    clearTimeout(this.timer);
    this.timer = undefined;
    this.position = position;
    for (const listener of this.listeners) listener();
  }
}
