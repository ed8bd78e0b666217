import { strFromU8, strToU8 } from 'fflate';
import type { MidiEvent } from 'midi-file';
import { MAX_DATA_VALUE } from '../../midi/message';
import { MAX_NAME_LENGTH } from '../fieldSchemas';
import { createFailure, type ImportResult } from './importFailure';
import { parseMidiFile } from './parseMidiFile';
import { decodeRhythmLayout, type RhythmLayout } from './rhythmLayout';

const MAX_METER_DENOMINATOR = 128;

export interface ScoreNote {
  tick: number;
  /** Counted from 0. */
  channel: number;
  noteNumber: number;
  velocity: number;
}

export interface FileMeter {
  numerator: number;
  denominator: number;
}

/** A value that applies from `tick` until the next change. */
export interface Change<Value> {
  tick: number;
  value: Value;
}

/** Each list is in time order. */
export interface ScoreTimeline {
  meters: Change<FileMeter>[];
  quartersPerMinute: Change<number>[];
  layouts: Change<RhythmLayout>[];
  endTick: number;
}

export interface ScoreTrack extends ScoreTimeline {
  name: string;
  notes: ScoreNote[];
}

export interface MidiScore {
  ticksPerQuarter: number;
  /** True for format 2, in which each track is a separate sequence. */
  hasIndependentTracks: boolean;
  tracks: ScoreTrack[];
}

/** Reads a Standard MIDI File. A successful result has at least one note. */
export function readMidiScore(bytes: Uint8Array): ImportResult<MidiScore> {
  const result = parseMidiFile(bytes);
  if (!result.success) return result;
  const { header, tracks: eventLists } = result.value;
  if (header.framesPerSecond) return createFailure('timecode');
  if (!header.ticksPerBeat || !eventLists.every((events) => events.every(isValidEvent)))
    return createFailure('damaged');

  const tracks = eventLists.map(readTrack);
  if (tracks.every(({ notes }) => notes.length === 0)) return createFailure('noNotes');
  const hasIndependentTracks = header.format === 2;
  return {
    success: true,
    value: { ticksPerQuarter: header.ticksPerBeat, hasIndependentTracks, tracks },
  };
}

export function findValueAt<Value>(changes: Change<Value>[], tick: number): Value | undefined {
  return changes.filter((change) => change.tick <= tick).at(-1)?.value;
}

/** The parser checks no ranges. A field that the track ends before is undefined or NaN. */
function isValidEvent(event: MidiEvent): boolean {
  if (event.deltaTime < 0) return false;
  switch (event.type) {
    case 'noteOn':
      return event.noteNumber <= MAX_DATA_VALUE && event.velocity <= MAX_DATA_VALUE;
    case 'setTempo':
      return event.microsecondsPerBeat > 0;
    case 'timeSignature':
      return (
        event.numerator > 0 && event.denominator > 0 && event.denominator <= MAX_METER_DENOMINATOR
      );
    default:
      return true;
  }
}

function readTrack(events: MidiEvent[]): ScoreTrack {
  const track: ScoreTrack = {
    name: '',
    notes: [],
    meters: [],
    quartersPerMinute: [],
    layouts: [],
    endTick: 0,
  };
  let tick = 0;
  for (const event of events) {
    tick += event.deltaTime;
    if (event.type === 'noteOn') {
      const { channel, noteNumber, velocity } = event;
      track.notes.push({ tick, channel, noteNumber, velocity });
    } else if (event.type === 'timeSignature') {
      const { numerator, denominator } = event;
      track.meters.push({ tick, value: { numerator, denominator } });
    } else if (event.type === 'setTempo') {
      track.quartersPerMinute.push({ tick, value: 60_000_000 / event.microsecondsPerBeat });
    } else if (event.type === 'text') {
      const layout = decodeRhythmLayout(event.text);
      if (layout) track.layouts.push({ tick, value: layout });
    } else if (event.type === 'trackName') {
      track.name = decodeTrackName(event.text);
    }
  }
  return { ...track, endTick: tick };
}

/** The parser returns one character for each byte, and the bytes are taken to be UTF-8. */
function decodeTrackName(text: string): string {
  return strFromU8(strToU8(text, true)).trim().slice(0, MAX_NAME_LENGTH);
}
