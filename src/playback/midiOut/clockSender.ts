import {
  CLOCK,
  CLOCK_PULSES_PER_BEAT,
  createSystemMessage,
  START,
  STOP,
  type MidiMessage,
} from '../../midi/message';
import { getTimeAtBeat } from '../../music/timeline';
import { getEndBeat, type BarQueue, type PlacedBar } from '../barQueue';
import { MESSAGE_GAP_MS, type SendWindow } from './sendWindow';

/** The MIDI specification gives a receiver this long between Start and the first pulse. */
const START_LEAD_MS = 1;
/** After a longer stall the receiver is restarted on a bar line, instead of flooded with pulses. */
const MAX_PULSE_LATENESS_SECONDS = 0.5;

interface ClockRun {
  bars: BarQueue;
  nextPulseIndex: number;
  lastTimestamp: number;
}

export class ClockSender {
  private run: ClockRun | null = null;
  private stopTimestamp = -Infinity;

  /** A null `window` stops the receiver. */
  createMessages(window: SendWindow | null): MidiMessage[] {
    const stopMessages = this.run && !canContinue(this.run, window) ? this.stopRun(this.run) : [];
    if (!window || window.bars.run.firstBar.section === 'audition') return stopMessages;
    const placedBars = window.bars.listBars(window.endTime);
    const startMessages = this.run ? [] : this.startRun(placedBars, window);
    const { run } = this;
    const pulses = run ? placedBars.flatMap((bar) => createPulses(run, bar, window)) : [];
    return [...stopMessages, ...startMessages, ...pulses];
  }

  /** To the receiver, Start means bar 1, so it waits for a bar line. */
  private startRun(placedBars: PlacedBar[], window: SendWindow): MidiMessage[] {
    for (const { timeline, startBeat } of placedBars) {
      const time = getTimeAtBeat(timeline, startBeat);
      if (time < window.startTime || time > window.endTime) continue;
      // After a quick restart, the previous run's Stop may still be waiting for its time.
      const lastTimestamp = Math.max(
        window.getTimestamp(time) - START_LEAD_MS,
        this.stopTimestamp + MESSAGE_GAP_MS,
      );
      const nextPulseIndex = startBeat * CLOCK_PULSES_PER_BEAT;
      this.run = { bars: window.bars, nextPulseIndex, lastTimestamp };
      return [createSystemMessage(START, lastTimestamp)];
    }
    return [];
  }

  private stopRun({ lastTimestamp }: ClockRun): MidiMessage[] {
    this.run = null;
    this.stopTimestamp = lastTimestamp + MESSAGE_GAP_MS;
    return [createSystemMessage(STOP, this.stopTimestamp)];
  }
}

function canContinue(run: ClockRun, window: SendWindow | null): boolean {
  if (window?.bars !== run.bars) return false;
  return run.lastTimestamp >= window.getTimestamp(window.now - MAX_PULSE_LATENESS_SECONDS);
}

/** Late pulses are still sent, because the receiver counts them to keep its position. */
function createPulses(run: ClockRun, placedBar: PlacedBar, window: SendWindow): MidiMessage[] {
  const pulses: MidiMessage[] = [];
  while (run.nextPulseIndex < getEndBeat(placedBar) * CLOCK_PULSES_PER_BEAT) {
    const time = getTimeAtBeat(placedBar.timeline, run.nextPulseIndex / CLOCK_PULSES_PER_BEAT);
    if (time > window.endTime) break;
    run.lastTimestamp = Math.max(window.getTimestamp(time), run.lastTimestamp + MESSAGE_GAP_MS);
    run.nextPulseIndex++;
    pulses.push(createSystemMessage(CLOCK, run.lastTimestamp));
  }
  return pulses;
}
