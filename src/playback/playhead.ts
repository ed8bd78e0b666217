import { getStepsPerBeat } from '../music/meter';
import type { Bar, GrooveSettings } from '../music/transport/bar';
import { findActivePattern } from '../music/transport/patterns';
import type { BarPosition } from './barQueue';

/** The audio clock advances in blocks, so a timer can fire just before it reaches a step. */
const MIN_TIMER_DELAY_MS = 5;

export interface PlayheadPosition {
  bar: Bar;
  beatIndex: number;
  /** On the grid of the rhythm's groove. */
  stepIndex: number;
  isFill: boolean;
}

/** Follows the audio clock step by step, outside the store, so that a step renders no screen. */
export class Playhead {
  private position: PlayheadPosition | null = null;
  private readonly listeners = new Set<() => void>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly getBarPosition: () => BarPosition | null,
    private readonly getSettings: () => GrooveSettings,
  ) {}

  /** Returns null while nothing is playing. */
  getPosition(): PlayheadPosition | null {
    return this.position;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  updatePosition(): void {
    clearTimeout(this.timer);
    const barPosition = this.getBarPosition();
    if (!barPosition) return this.setPosition(null);

    const { bar, beat, bpm } = barPosition;
    const stepsPerBeat = getStepsPerBeat(bar.rhythm);
    const stepIndex = Math.min(Math.floor(beat * stepsPerBeat), bar.rhythm.stepsPerBar - 1);
    const isFill = bar.section === 'groove' && findActivePattern(bar, this.getSettings()) !== null;
    this.setPosition({ bar, stepIndex, beatIndex: Math.floor(stepIndex / stepsPerBeat), isFill });

    if (this.listeners.size === 0) return;
    const msUntilNextStep = (((stepIndex + 1) / stepsPerBeat - beat) * 60_000) / bpm;
    this.timer = setTimeout(
      () => this.updatePosition(),
      Math.max(MIN_TIMER_DELAY_MS, msUntilNextStep),
    );
  }

  private setPosition(position: PlayheadPosition | null): void {
    const previous = this.position;
    if (position?.bar === previous?.bar && position?.stepIndex === previous?.stepIndex) return;
    this.position = position;
    for (const listener of this.listeners) listener();
  }
}
