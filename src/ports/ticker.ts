/** Drives the scheduler. It must not depend on animation frames. */
export interface Ticker {
  /** The host clock: `performance.now()`. MIDI and tempo sync are timed on it. */
  getHostTimeMs(): number;
  /** Calls `callback` repeatedly until the returned function is called. */
  startTicking(callback: () => void, intervalMs: number): () => void;
}
