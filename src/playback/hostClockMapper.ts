import { isClockRunning, type AudioOutput } from '../ports/audioOutput';
import type { Ticker } from '../ports/ticker';

const WINDOW_MS = 2000;
/** Smaller changes of the estimate are noise, and would make equal bars unequal in MIDI. */
const MIN_CORRECTION_SECONDS = 0.0005;

/** Converts between the audio clock and the host-clock time at which a sound is heard. */
export class HostClockMapper {
  /** Output latency that the platform does not report, such as that of Bluetooth. */
  extraLatencySeconds = 0;
  private readings: { hostTimeMs: number; offset: number }[] = [];
  private offset = 0;

  constructor(
    private readonly output: AudioOutput,
    private readonly ticker: Ticker,
  ) {}

  /** Takes a reading. Readings err only upwards, so the estimate is the lowest recent one. */
  updateOffset(): void {
    const hostTimeMs = this.ticker.getHostTimeMs();
    const isRunning = isClockRunning(this.output);
    const recentReadings = isRunning
      ? this.readings.filter((reading) => hostTimeMs - reading.hostTimeMs < WINDOW_MS)
      : [];
    const reading = { hostTimeMs, offset: this.output.readHostTimeOffset() };
    const estimate = Math.min(reading.offset, ...recentReadings.map(({ offset }) => offset));
    if (Math.abs(estimate - this.offset) > MIN_CORRECTION_SECONDS) this.offset = estimate;
    this.readings = isRunning ? [...recentReadings, reading] : [];
  }

  /** Both times are in seconds. */
  toHostTime(audioTime: number): number {
    return audioTime + this.offset + this.extraLatencySeconds;
  }

  toAudioTime(hostTime: number): number {
    return hostTime - this.offset - this.extraLatencySeconds;
  }
}
