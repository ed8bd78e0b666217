import type { BarQueue } from '../barQueue';

/** Keeps two messages in order on a receiver that sorts by time. */
export const MESSAGE_GAP_MS = 0.25;

/** The part of the plan to send now. Times are audio-clock seconds. */
export interface SendWindow {
  bars: BarQueue;
  now: number;
  /** Unsent events before this time are dropped. */
  startTime: number;
  endTime: number;
  /** Returns the host-clock milliseconds at which the audio of `time` is heard. */
  getTimestamp(time: number): number;
}
