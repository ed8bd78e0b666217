import { SAMPLE_RATE } from '../../../src/library/sounds/sampleRate';
import { SimulatedOutput } from '../../support/simulatedOutput';

const BUFFER_SECONDS = 256 / SAMPLE_RATE;
const OUTPUT_LATENCY_SECONDS = 0.04;

/** CLOCK_MONOTONIC, which the click recorder also uses. Link itself uses CLOCK_MONOTONIC_RAW. */
function getHostTime() {
  return Number(process.hrtime.bigint()) / 1e9;
}

/** A simulated device whose clock moves in real time, one buffer at a time. */
export class RealTimeOutput extends SimulatedOutput {
  private readonly startTime = getHostTime();
  private timer: NodeJS.Timeout | undefined;
  private tickCallback = () => {};
  private skippedSeconds = 0;

  constructor() {
    super();
    Object.defineProperty(this.context, 'currentTime', {
      get: () =>
        Math.floor((getHostTime() - this.startTime) / BUFFER_SECONDS) * BUFFER_SECONDS +
        this.skippedSeconds,
    });
  }

  /** Returns the host time at which `audioTime` is heard. */
  toHeardTime(audioTime: number) {
    return this.startTime + audioTime + OUTPUT_LATENCY_SECONDS;
  }

  override getHostTimeMs() {
    return getHostTime() * 1000;
  }

  override readHostTimeOffset() {
    const { currentTime } = this.context;
    return getHostTime() + OUTPUT_LATENCY_SECONDS - currentTime;
  }

  override startTicking(callback: () => void, intervalMs: number) {
    this.tickCallback = callback;
    this.timer = setInterval(callback, intervalMs);
    return () => this.stopTicking();
  }

  stopTicking() {
    clearInterval(this.timer);
  }

  /** Skips ahead, so that the last voices are released and listed. It ends the run. */
  override advanceBy(seconds: number) {
    this.skippedSeconds += seconds;
    this.tickCallback();
  }
}
