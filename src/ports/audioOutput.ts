import type { AudioBuffer, AudioContext, BufferSourceNode, BusNode } from './audioGraph';

export interface AudioLimits {
  /** How far ahead voices are queued. Playback survives a JavaScript stall almost this long. */
  lookaheadSeconds: number;
  /** A voice is on time if it is scheduled this far ahead: at least one device buffer. */
  minLeadSeconds: number;
  maxQueuedVoiceCount: number;
  sampleCacheBytes: number;
}

export interface AudioOutput {
  readonly context: AudioContext;
  readonly limits: AudioLimits;
  /** Creates a permanent stereo gain node that may feed several other buses. */
  createBus(): BusNode;
  /** Silences a started or scheduled source and lets the platform free it. */
  releaseSource(source: BufferSourceNode): void;
  /** `path` is an entry of `Sound.samples`. */
  loadSample(path: string): Promise<AudioBuffer>;
  activate(): Promise<void>;
  /**
   * True when voices may be queued, and false after an interruption or the loss of the device. It
   * may be true while the clock is still at 0, in which case `activate` starts the clock.
   */
  isActive(): boolean;
  /**
   * Returns the host-clock time at which a frame is heard minus its audio-clock time, in seconds.
   * A single reading may be too high by up to one device buffer.
   */
  readHostTimeOffset(): number;
  /** Reports a phone call, the loss of audio focus or the removal of the output device. */
  addInterruptionListener?(listener: () => void): void;
}

export function isClockRunning(output: AudioOutput): boolean {
  return output.isActive() && output.context.currentTime > 0;
}
