import type { MidiMessage } from '../../midi/message';
import type { BarQueue } from '../barQueue';
import type { HostClockMapper } from '../hostClockMapper';
import { ClockSender } from './clockSender';
import { NoteSender, type NoteOptions } from './noteSender';
import type { SendWindow } from './sendWindow';

/** Browsers cannot cancel a timestamped message, so a change cannot reach those sent ahead. */
const HORIZON_SECONDS = 0.12;
/** After a stall, older notes are dropped instead of being sent in a burst. */
const MAX_LATENESS_SECONDS = 0.1;

export interface MidiOutOptions {
  /** Null sends no notes. */
  notes: NoteOptions | null;
  sendsClock: boolean;
  /** Receives each batch in time order. */
  sendMessages(messages: MidiMessage[]): void;
}

/** Sends the plan as timestamped MIDI, a short way ahead of the audio. */
export class MidiSender {
  private options: MidiOutOptions | null = null;
  private readonly noteSender = new NoteSender();
  private readonly clockSender = new ClockSender();
  private lastBars: BarQueue | null = null;
  private lastEndTime = -Infinity;

  constructor(private readonly clockMapper: HostClockMapper) {}

  isEnabled(): boolean {
    return this.options !== null;
  }

  setOptions(options: MidiOutOptions | null): void {
    if (!options?.sendsClock) this.sendBatch(this.clockSender.createMessages(null));
    this.options = options;
  }

  /** `bars` is null when stopped. It is idempotent, so any timer or command may call it. */
  sendDueMessages(bars: BarQueue | null, now: number): void {
    const window = bars && this.createWindow(bars, now);
    this.lastBars = bars;
    this.lastEndTime = now + HORIZON_SECONDS;
    if (!this.options) return;
    const { notes, sendsClock } = this.options;
    this.sendBatch([
      ...this.clockSender.createMessages(sendsClock ? window : null),
      ...(window && notes ? this.noteSender.createMessages(window, notes) : []),
    ]);
  }

  private createWindow(bars: BarQueue, now: number): SendWindow {
    // A past hit inside the last window was added by a change, so it never sounded.
    const coveredUntil = bars === this.lastBars ? Math.min(now, this.lastEndTime) : -Infinity;
    return {
      bars,
      now,
      startTime: Math.max(coveredUntil, now - MAX_LATENESS_SECONDS),
      endTime: now + HORIZON_SECONDS,
      getTimestamp: (time) => this.clockMapper.toHostTime(time) * 1000,
    };
  }

  private sendBatch(messages: MidiMessage[]): void {
    if (messages.length === 0) return;
    this.options?.sendMessages(messages.sort((a, b) => a.timestamp - b.timestamp));
  }
}
