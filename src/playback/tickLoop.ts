import type { Ticker } from '../ports/ticker';

/** Several ticks fit into the time by which MIDI out is sent ahead. */
const MIN_INTERVAL_MS = 40;

/** Runs a callback that chooses the delay until its next run. */
export class TickLoop {
  private intervalMs: number | null = null;
  private stopTicker: (() => void) | null = null;

  /** `handleTick` returns the longest acceptable delay in seconds, or null to stop the loop. */
  constructor(
    private readonly ticker: Ticker,
    private readonly handleTick: () => number | null,
  ) {}

  /** Starts the loop if it is stopped, and ticks within the minimum interval. */
  requestTick(): void {
    this.setInterval(MIN_INTERVAL_MS);
  }

  private runTick(): void {
    const delaySeconds = this.handleTick();
    this.setInterval(
      delaySeconds === null ? null : Math.max(MIN_INTERVAL_MS, Math.ceil(delaySeconds * 1000)),
    );
  }

  private setInterval(intervalMs: number | null): void {
    if (intervalMs === this.intervalMs) return;
    this.intervalMs = intervalMs;
    this.stopTicker?.();
    this.stopTicker =
      intervalMs === null ? null : this.ticker.startTicking(() => this.runTick(), intervalMs);
  }
}
