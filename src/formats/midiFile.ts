import { writeMidi, type MidiEvent } from 'midi-file';
import type { TimeSignature } from '../music/rhythm';

const TICKS_PER_QUARTER = 960;
/** A thirty-second note. */
const MAX_NOTE_TICKS = TICKS_PER_QUARTER / 8;
/** Channel 10, counted from 0. */
const DRUM_CHANNEL = 9;
const CLOCKS_PER_QUARTER = 24;

export interface MidiNote {
  /** Beats from the start of the file. */
  beat: number;
  noteNumber: number;
  velocity: number;
}

interface TimedEvent {
  tick: number;
  event: MidiEvent;
}

export interface MidiSequence {
  /** In time order. */
  notes: MidiNote[];
  timeSig: TimeSignature;
  bpm: number;
  beatCount: number;
}

/** Encodes a format 0 Standard MIDI File. */
export function encodeMidiFile({ notes, timeSig, bpm, beatCount }: MidiSequence): Uint8Array {
  const quartersPerBeat = timeSig === '6/8' ? 1.5 : 1;
  const ticksPerBeat = TICKS_PER_QUARTER * quartersPerBeat;
  const endTick = beatCount * ticksPerBeat;
  const [numerator, denominator] = timeSig.split('/').map(Number) as [number, number];
  const metronome = CLOCKS_PER_QUARTER * quartersPerBeat;
  const microsecondsPerBeat = Math.round(60_000_000 / (bpm * quartersPerBeat));

  const events: TimedEvent[] = [
    { tick: 0, event: { deltaTime: 0, type: 'setTempo', microsecondsPerBeat } },
    {
      tick: 0,
      event: {
        deltaTime: 0,
        type: 'timeSignature',
        numerator,
        denominator,
        metronome,
        thirtyseconds: 8,
      },
    },
    ...createNoteEvents(notes, ticksPerBeat, endTick),
    { tick: endTick, event: { deltaTime: 0, type: 'endOfTrack' } },
  ];
  const track = events.map(({ tick, event }, index) => ({
    ...event,
    deltaTime: tick - (events[index - 1]?.tick ?? 0),
  }));
  const header = { format: 0, numTracks: 1, ticksPerBeat: TICKS_PER_QUARTER } as const;
  return Uint8Array.from(writeMidi({ header, tracks: [track] }));
}

/** Each note ends no later than the next note with the same number starts. */
function createNoteEvents(notes: MidiNote[], ticksPerBeat: number, endTick: number): TimedEvent[] {
  const nextStartTicks = new Map<number, number>();
  const latestFirst = [...notes]
    .reverse()
    .flatMap(({ beat, noteNumber, velocity }): TimedEvent[] => {
      const startTick = Math.max(0, Math.round(beat * ticksPerBeat));
      const stopTick = Math.min(
        startTick + MAX_NOTE_TICKS,
        nextStartTicks.get(noteNumber) ?? endTick,
      );
      nextStartTicks.set(noteNumber, startTick);
      const note = { deltaTime: 0, channel: DRUM_CHANNEL, noteNumber };
      return [
        { tick: stopTick, event: { ...note, type: 'noteOff', velocity: 0 } },
        { tick: startTick, event: { ...note, type: 'noteOn', velocity } },
      ];
    });
  return latestFirst.reverse().sort((a, b) => a.tick - b.tick);
}
