import type { ValueControl } from '../../midi/controlMap';

/** About the rate of a finger on a slider. */
const THROTTLE_INTERVAL_MS = 30;
/** Changes that apply at once in each interval, so that a single message is never delayed. */
const IMMEDIATE_CHANGE_COUNT = 4;

/** Thins a flood of controller values. The last value of each control always applies. */
export class ControlThrottle {
  /** In the order of their last change, because the bank decides what a rhythm number means. */
  private readonly pendingValues = new Map<ValueControl, number>();
  private isIntervalRunning = false;
  private remainingChangeCount = IMMEDIATE_CHANGE_COUNT;

  constructor(private readonly applyValue: (control: ValueControl, value: number) => void) {}

  setValue(control: ValueControl, value: number): void {
    this.pendingValues.delete(control);
    this.pendingValues.set(control, value);
    if (!this.isIntervalRunning) this.startInterval();
    if (this.remainingChangeCount === 0) return;
    this.remainingChangeCount--;
    this.flushValues();
  }

  /** Call it before acting on any other message, so that messages take effect in order. */
  flushValues(): void {
    const values = [...this.pendingValues];
    this.pendingValues.clear();
    for (const [control, value] of values) this.applyValue(control, value);
  }

  private startInterval(): void {
    this.isIntervalRunning = true;
    setTimeout(() => {
      const isFlooded = this.pendingValues.size > 0;
      this.remainingChangeCount = isFlooded ? 0 : IMMEDIATE_CHANGE_COUNT;
      this.isIntervalRunning = false;
      if (isFlooded) this.startInterval();
      this.flushValues();
    }, THROTTLE_INTERVAL_MS);
  }
}
