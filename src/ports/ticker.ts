/** Drives the scheduler. It must not depend on animation frames. */
export interface Ticker {
  /** Calls `callback` repeatedly until the returned function is called. */
  startTicking(callback: () => void, intervalMs: number): () => void;
}
