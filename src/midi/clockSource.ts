import type { SourceTimeline, TempoSource } from '../music/tempoSource';
import {
  CLOCK,
  CLOCK_PULSES_PER_BEAT,
  CONTINUE,
  getPulsePeriodMs,
  SONG_POSITION,
  START,
  STOP,
  type MidiMessage,
} from './message';
import { PulseTracker } from './pulseTracker';

/** Four pulses at 20 BPM. */
const SIGNAL_TIMEOUT_MS = 500;
/** Song Position counts sixteenth notes. */
const PULSES_PER_SONG_POSITION = CLOCK_PULSES_PER_BEAT / 4;

export interface ClockSourceOptions {
  getHostTimeMs(): number;
  /** The first guess at the tempo, until enough pulses have arrived. */
  getCurrentBpm(): number;
  /** Called on the first pulse after Start or Continue, which is when the sender starts. */
  onStart(): void;
  onStop(): void;
}

/** Follows MIDI clock, Start, Stop, Continue and Song Position from one device at a time. */
export class MidiClockSource implements TempoSource {
  private tracker: PulseTracker | null = null;
  private deviceId: string | null = null;
  private lastPulseTimestamp = -Infinity;
  /** Pulses since the sender's beat 0. While it is stopped, they count on for the tempo alone. */
  private nextPulseIndex = 0;
  private resumePulseIndex = 0;
  private senderState: 'stopped' | 'starting' | 'running' = 'stopped';

  constructor(private readonly options: ClockSourceOptions) {}

  readTimeline(beatsPerBar: number): SourceTimeline | null {
    const line = this.tracker?.line;
    if (!line || !this.hasSignal(this.options.getHostTimeMs())) return null;
    return {
      bpm: 60_000 / (line.periodMs * CLOCK_PULSES_PER_BEAT),
      originBeat: line.index / CLOCK_PULSES_PER_BEAT,
      originTime: line.timestamp / 1000,
      // A sender that has not started has no bar line to wait for.
      quantum: this.senderState === 'running' ? beatsPerBar : 1 / CLOCK_PULSES_PER_BEAT,
    };
  }

  handleMessage({ status, data1, data2, timestamp }: MidiMessage, deviceId: string): void {
    if (deviceId !== this.deviceId && this.hasSignal(timestamp)) return;
    switch (status) {
      case CLOCK:
        this.deviceId = deviceId;
        return this.handlePulse(timestamp);
      case START:
        this.resumePulseIndex = 0;
        this.senderState = 'starting';
        return;
      case CONTINUE:
        if (this.senderState === 'stopped') this.senderState = 'starting';
        return;
      case SONG_POSITION:
        this.resumePulseIndex = (data2 * 128 + data1) * PULSES_PER_SONG_POSITION;
        // A sequencer that loops moves its position without stopping.
        if (this.senderState === 'running') this.senderState = 'starting';
        return;
      case STOP:
        if (this.senderState === 'running') this.resumePulseIndex = this.nextPulseIndex;
        this.senderState = 'stopped';
        return this.options.onStop();
    }
  }

  private handlePulse(timestamp: number): void {
    const isStart = this.senderState === 'starting';
    if (isStart) this.nextPulseIndex = this.resumePulseIndex;
    else if (!this.hasSignal(timestamp)) this.skipMissedPulses(timestamp);
    if (!this.tracker || isStart || !this.hasSignal(timestamp)) {
      const runningPeriodMs = this.hasSignal(timestamp) ? this.tracker?.line?.periodMs : undefined;
      const periodMs = runningPeriodMs ?? getPulsePeriodMs(this.options.getCurrentBpm());
      this.tracker = new PulseTracker(periodMs);
    }
    this.tracker.addPulse({ index: this.nextPulseIndex++, timestamp });
    this.lastPulseTimestamp = timestamp;
    if (!isStart) return;
    this.senderState = 'running';
    this.options.onStart();
  }

  /** A sender runs on while its cable is out, so its position is estimated from the last tempo. */
  private skipMissedPulses(timestamp: number): void {
    const line = this.tracker?.line;
    if (!line) return;
    this.nextPulseIndex = line.index + Math.round((timestamp - line.timestamp) / line.periodMs);
  }

  private hasSignal(timestamp: number): boolean {
    return timestamp - this.lastPulseTimestamp < SIGNAL_TIMEOUT_MS;
  }
}
