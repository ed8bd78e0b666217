import { NOTE_OFF, NOTE_ON, type MidiMessage } from '../../midi/message';
import { getStrokeNote, type NoteMapId } from '../../midi/noteMap';
import { MESSAGE_GAP_MS, type SendWindow } from './sendWindow';

const NOTE_DURATION_MS = 20;
/** Hits closer than this that map to one note are sent as one. */
const UNISON_MS = 1;
/** Longer than a change of swing or tempo can delay a hit that has been sent. */
const SENT_KEY_RETENTION_SECONDS = 1;

export interface NoteOptions {
  channel: number;
  noteMapId: NoteMapId;
}

interface Note {
  key: string;
  time: number;
  timestamp: number;
  noteNumber: number;
  velocity: number;
}

/** Each note-off leaves with its note-on, so no stop, mute or change of channel strands a note. */
export class NoteSender {
  /** Audio-clock times, by hit key. */
  private readonly sentTimes = new Map<string, number>();
  private readonly noteOffTimestamps = new Map<number, number>();

  createMessages(window: SendWindow, { channel, noteMapId }: NoteOptions): MidiMessage[] {
    for (const [key, time] of this.sentTimes) {
      if (time < window.now - SENT_KEY_RETENTION_SECONDS) this.sentTimes.delete(key);
    }
    const notes = this.listUnsentNotes(window, noteMapId);
    const messages: MidiMessage[] = [];
    for (const note of notes) {
      if (note.time > window.endTime || this.sentTimes.has(note.key)) continue;
      const repeats = notes.filter(
        (other) => other.noteNumber === note.noteNumber && !this.sentTimes.has(other.key),
      );
      const unison = repeats.filter(({ timestamp }) => timestamp - note.timestamp < UNISON_MS);
      for (const { key, time } of unison) this.sentTimes.set(key, time);
      const velocity = Math.max(...unison.map((other) => other.velocity));
      const nextTimestamp = repeats[unison.length]?.timestamp ?? Infinity;
      messages.push(...this.createNotePair({ ...note, velocity }, nextTimestamp, channel));
    }
    return messages;
  }

  /** Includes the notes just past the window, because they shorten the ones before them. */
  private listUnsentNotes(window: SendWindow, noteMapId: NoteMapId): Note[] {
    return window.bars
      .listHits(window.endTime + NOTE_DURATION_MS / 1000)
      .filter(({ key, time }) => time >= window.startTime && !this.sentTimes.has(key))
      .flatMap(({ key, time, midiVelocity: velocity, rowSound: { rowStroke } }) => {
        if (!rowStroke) return [];
        const noteNumber = getStrokeNote(rowStroke, noteMapId);
        return { key, time, timestamp: window.getTimestamp(time), noteNumber, velocity };
      });
  }

  private createNotePair(note: Note, nextTimestamp: number, channel: number): MidiMessage[] {
    const previousOffTimestamp = this.noteOffTimestamps.get(note.noteNumber) ?? -Infinity;
    const onTimestamp = Math.max(note.timestamp, previousOffTimestamp + MESSAGE_GAP_MS);
    const offTimestamp = Math.max(
      onTimestamp + MESSAGE_GAP_MS,
      Math.min(onTimestamp + NOTE_DURATION_MS, nextTimestamp - MESSAGE_GAP_MS),
    );
    this.noteOffTimestamps.set(note.noteNumber, offTimestamp);
    const data1 = note.noteNumber;
    return [
      { status: NOTE_ON, data1, data2: note.velocity, channel, timestamp: onTimestamp },
      { status: NOTE_OFF, data1, data2: 0, channel, timestamp: offTimestamp },
    ];
  }
}
