import { strToU8 } from 'fflate';
import { NOTE_OFF, NOTE_ON } from '../midi/message';
import type { TimeSignature } from '../music/rhythm';

const TICKS_PER_QUARTER = 960;
/** A thirty-second note. */
const MAX_NOTE_TICKS = TICKS_PER_QUARTER / 8;
const CLOCKS_PER_QUARTER = 24;
const THIRTY_SECONDS_PER_QUARTER = 8;

/** Channel 10, counted from 0. */
export const DRUM_CHANNEL = 9;

const META_EVENT = 0xff;
const TEXT_TYPES = { text: 0x01, trackName: 0x03, marker: 0x06 } as const;
const END_OF_TRACK_TYPE = 0x2f;
const TEMPO_TYPE = 0x51;
const TIME_SIGNATURE_TYPE = 0x58;

interface SoundingNote {
  startTick: number;
  /** The index of its note-on velocity in the track's bytes. */
  velocityIndex: number;
}

export function getTicksPerBeat(timeSig: TimeSignature): number {
  return TICKS_PER_QUARTER * getQuartersPerBeat(timeSig);
}

/**
 * Builds a format 0 Standard MIDI File from events that are added in tick order. The writer of the
 * midi-file package copies the whole track for each long delta time, which takes quadratic time.
 */
export class MidiFileWriter {
  private readonly track: number[] = [];
  /** By note number, in starting order. */
  private readonly soundingNotes = new Map<number, SoundingNote>();
  private lastTick = 0;

  /** `text` is written as UTF-8. */
  addText(tick: number, type: keyof typeof TEXT_TYPES, text: string): void {
    this.addMetaEvent(tick, TEXT_TYPES[type], [...strToU8(text)]);
  }

  /** `bpm` counts the beats of `timeSig`, whereas a MIDI tempo always counts quarter notes. */
  addTempo(tick: number, bpm: number, timeSig: TimeSignature): void {
    const microsecondsPerQuarter = Math.round(60_000_000 / (bpm * getQuartersPerBeat(timeSig)));
    this.addMetaEvent(tick, TEMPO_TYPE, encodeBigEndian(microsecondsPerQuarter, 3));
  }

  addTimeSignature(tick: number, timeSig: TimeSignature): void {
    const [numerator, denominator] = timeSig.split('/').map(Number) as [number, number];
    const clocksPerBeat = CLOCKS_PER_QUARTER * getQuartersPerBeat(timeSig);
    const data = [numerator, Math.log2(denominator), clocksPerBeat, THIRTY_SECONDS_PER_QUARTER];
    this.addMetaEvent(tick, TIME_SIGNATURE_TYPE, data);
  }

  /** A note ends before its number repeats. Two at one tick become one, at the higher velocity. */
  addNote(tick: number, noteNumber: number, velocity: number): void {
    this.endExpiredNotes(tick);
    const sounding = this.soundingNotes.get(noteNumber);
    if (sounding?.startTick === tick) {
      this.track[sounding.velocityIndex] = Math.max(velocity, this.track[sounding.velocityIndex]!);
      return;
    }
    if (sounding) this.endNote(tick, noteNumber);
    this.appendEvent(tick, [NOTE_ON + DRUM_CHANNEL, noteNumber, velocity]);
    this.soundingNotes.set(noteNumber, { startTick: tick, velocityIndex: this.track.length - 1 });
  }

  /** Ends the track at `endTick` and returns the file. */
  finishFile(endTick: number): Uint8Array {
    this.endExpiredNotes(endTick);
    for (const noteNumber of this.soundingNotes.keys()) this.endNote(endTick, noteNumber);
    this.addMetaEvent(endTick, END_OF_TRACK_TYPE, []);

    const [format, trackCount] = [0, 1];
    const header = [format, trackCount, TICKS_PER_QUARTER].flatMap((field) =>
      encodeBigEndian(field, 2),
    );
    return new Uint8Array(encodeChunk('MThd', header).concat(encodeChunk('MTrk', this.track)));
  }

  private addMetaEvent(tick: number, type: number, data: number[]): void {
    this.endExpiredNotes(tick);
    this.appendEvent(tick, [META_EVENT, type, ...encodeVariableLength(data.length), ...data]);
  }

  private endExpiredNotes(tick: number): void {
    for (const [noteNumber, { startTick }] of this.soundingNotes) {
      if (startTick + MAX_NOTE_TICKS > tick) return;
      this.endNote(startTick + MAX_NOTE_TICKS, noteNumber);
    }
  }

  private endNote(tick: number, noteNumber: number): void {
    this.appendEvent(tick, [NOTE_OFF + DRUM_CHANNEL, noteNumber, 0]);
    this.soundingNotes.delete(noteNumber);
  }

  private appendEvent(tick: number, bytes: number[]): void {
    this.track.push(...encodeVariableLength(tick - this.lastTick), ...bytes);
    this.lastTick = tick;
  }
}

function getQuartersPerBeat(timeSig: TimeSignature): number {
  return timeSig === '6/8' ? 1.5 : 1;
}

function encodeChunk(type: string, data: number[]): number[] {
  return [...strToU8(type), ...encodeBigEndian(data.length, 4)].concat(data);
}

function encodeBigEndian(value: number, byteCount: number): number[] {
  return Array.from(
    { length: byteCount },
    (_, index) => (value >> (8 * (byteCount - 1 - index))) & 0xff,
  );
}

/** Seven bits a byte, most significant first. The top bit marks each byte but the last. */
function encodeVariableLength(value: number): number[] {
  const bytes = [value & 0x7f];
  for (let rest = value >> 7; rest > 0; rest >>= 7) bytes.unshift((rest & 0x7f) | 0x80);
  return bytes;
}
