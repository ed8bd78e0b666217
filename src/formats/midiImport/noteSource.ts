import { DRUM_CHANNEL } from '../midiFile';
import type { MidiScore } from './midiScore';

const DRUM_TRACK_NAME = /drum|perc|kit|bateria/i;

/** The notes of a file that are taken to be the drums. */
export interface NoteSource {
  /** Counted from 0. */
  channel: number;
  /** Null selects the channel's notes in all tracks. */
  trackIndex: number | null;
}

export interface ChannelSummary {
  channel: number;
  noteCount: number;
  /** The tracks that have notes on the channel. */
  trackIndices: number[];
}

/** Lists the channels that have notes, in ascending order. */
export function listChannels({ tracks }: MidiScore): ChannelSummary[] {
  const summaries = new Map<number, ChannelSummary>();
  tracks.forEach(({ notes }, trackIndex) => {
    for (const { channel } of notes) {
      const summary = summaries.get(channel) ?? { channel, noteCount: 0, trackIndices: [] };
      summaries.set(channel, summary);
      summary.noteCount++;
      if (summary.trackIndices.at(-1) !== trackIndex) summary.trackIndices.push(trackIndex);
    }
  });
  return [...summaries.values()].sort((a, b) => a.channel - b.channel);
}

/** Prefers channel 10, then a channel in a track named like a drum part, then the one with most notes. */
export function chooseChannel(score: MidiScore, channels: ChannelSummary[]): ChannelSummary {
  const byNoteCount = [...channels].sort((a, b) => b.noteCount - a.noteCount);
  return (
    channels.find(({ channel }) => channel === DRUM_CHANNEL) ??
    byNoteCount.find(({ trackIndices }) => listDrumTracks(score, trackIndices).length > 0) ??
    byNoteCount[0]!
  );
}

/**
 * Takes all tracks of the channel, as a file may have one for each drum. Some programs write every
 * instrument on channel 1, so outside channel 10 a sole track named like a drum part is taken alone.
 */
export function chooseSource(score: MidiScore, summary: ChannelSummary): NoteSource {
  const { channel, trackIndices } = summary;
  const drumTracks = listDrumTracks(score, trackIndices);
  if (score.hasIndependentTracks) return { channel, trackIndex: drumTracks[0] ?? trackIndices[0]! };
  const hasSoleDrumTrack = channel !== DRUM_CHANNEL && drumTracks.length === 1;
  return { channel, trackIndex: hasSoleDrumTrack ? drumTracks[0]! : null };
}

function listDrumTracks({ tracks }: MidiScore, trackIndices: number[]): number[] {
  return trackIndices.filter((trackIndex) => DRUM_TRACK_NAME.test(tracks[trackIndex]!.name));
}
