/** Builds Standard MIDI Files for the import tests. */
import { writeMidi, type MidiEvent, type MidiHeader } from 'midi-file';

const TICKS_PER_QUARTER = 480;

export const KICK = 36;
export const SNARE = 38;
export const HIHAT = 42;

export interface TimedEvent {
  /** Quarter notes from the start of the file. */
  quarter: number;
  event: MidiEvent;
}

/** `channel` counts from 1. */
export function createNotes(noteNumber: number, quarters: number[], velocity = 100, channel = 10) {
  const event = {
    deltaTime: 0,
    type: 'noteOn',
    channel: channel - 1,
    noteNumber,
    velocity,
  } as const;
  return quarters.map((quarter): TimedEvent => ({ quarter, event }));
}

export function createMeter(numerator: number, denominator: number, quarter = 0): TimedEvent {
  const fields = { numerator, denominator, metronome: 24, thirtyseconds: 8 };
  return { quarter, event: { deltaTime: 0, type: 'timeSignature', ...fields } };
}

export function createTempo(quartersPerMinute: number, quarter = 0): TimedEvent {
  const microsecondsPerBeat = Math.round(60_000_000 / quartersPerMinute);
  return { quarter, event: { deltaTime: 0, type: 'setTempo', microsecondsPerBeat } };
}

export function createText(type: 'text' | 'trackName', text: string): TimedEvent {
  return { quarter: 0, event: { deltaTime: 0, type, text } };
}

export function createEnd(quarter: number): TimedEvent {
  return { quarter, event: { deltaTime: 0, type: 'endOfTrack' } };
}

/** Repeats `offsets`, in quarter notes, `count` times at intervals of `period`. */
export function repeatOffsets(offsets: number[], count: number, period = 1) {
  return Array.from({ length: count }, (_, index) =>
    offsets.map((offset) => index * period + offset),
  ).flat();
}

/** Bars of a rock beat in 4/4, with kick, snare and hi-hat. */
export function createRockBeat(barCount = 1, startQuarter = 0, channel = 10) {
  const listQuarters = (offsets: number[]) =>
    repeatOffsets(offsets, barCount, 4).map((quarter) => startQuarter + quarter);
  return [
    ...createNotes(KICK, listQuarters([0, 2.5]), 100, channel),
    ...createNotes(SNARE, listQuarters([1, 3]), 100, channel),
    ...createNotes(HIHAT, listQuarters(repeatOffsets([0, 0.5], 4)), 100, channel),
  ];
}

export function createMidiFile(tracks: TimedEvent[][], header: Partial<MidiHeader> = {}) {
  const fullHeader = {
    format: tracks.length > 1 ? 1 : 0,
    numTracks: tracks.length,
    ticksPerBeat: TICKS_PER_QUARTER,
    ...header,
  } as const;
  const eventLists = tracks.map((track) => {
    const sorted = track.toSorted((a, b) => a.quarter - b.quarter);
    const ticks = sorted.map(({ quarter }) => Math.round(quarter * fullHeader.ticksPerBeat));
    return sorted.map(({ event }, index) => ({
      ...event,
      deltaTime: ticks[index] - (ticks[index - 1] ?? 0),
    }));
  });
  return Uint8Array.from(writeMidi({ header: fullHeader, tracks: eventLists }));
}
