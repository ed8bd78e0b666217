import { findInstrument, resolveStroke } from '../library/sounds/catalog';
import type { Sound } from '../library/sounds/types';
import type { RowStroke } from '../midi/noteMap';
import { convertDbToGain } from '../music/math';
import { getRowIndex, listPatterns } from '../music/phrase';
import type { Rhythm, Track } from '../music/rhythm';
import type { RowChannel } from './mixer';

/** Brings a rhythm whose rows have no `levelDb` near the loudness of the built-in ones. */
const MIX_GAIN_DB = 3;

const soundsByRhythm = new WeakMap<Rhythm, Sound[]>();

/** A stroke of a row, with the row's level and pan. */
export interface RowSound {
  sound: Sound;
  gain: number;
  channel: RowChannel;
  /** Null for a sound outside any rhythm, such as the click. MIDI out does not send it. */
  rowStroke: RowStroke | null;
}

/** Returns undefined when `track.soundId` is not in the catalogue. */
export function resolveRowSound(
  track: Pick<Track, 'soundId' | 'levelDb' | 'pan'>,
  rowIndex: number,
  stroke: string | null,
): RowSound | undefined {
  const sound = resolveStroke(track.soundId, stroke);
  if (!sound) return undefined;
  const pan = track.pan ?? findInstrument(sound.instrumentId)?.pan ?? 0;
  return {
    sound,
    gain: convertDbToGain(MIX_GAIN_DB + sound.gainDb + (track.levelDb ?? 0)),
    channel: { key: `${rowIndex}:${sound.instrumentId}`, pan },
    rowStroke: { rowIndex, rowSoundId: track.soundId, stroke },
  };
}

/** Takes a sound off the channels of the playing rhythm, so that neither damps the other. */
export function detachFromRhythm(rowSound: RowSound): RowSound {
  const channel = { ...rowSound.channel, key: `detached:${rowSound.channel.key}` };
  return { ...rowSound, channel, rowStroke: null };
}

/** Returns undefined when `soundId` is not in the catalogue. */
export function resolveSingleSound(soundId: string): RowSound | undefined {
  const rowSound = resolveRowSound({ soundId }, 0, null);
  return rowSound && detachFromRhythm(rowSound);
}

/** Lists each sound that the grooves, fills, intros and endings of `rhythms` can play. */
export function listSounds(rhythms: Rhythm[]): Sound[] {
  return [...new Set(rhythms.flatMap(getRhythmSounds))];
}

/** Cached, because it runs between a press of Play and the downbeat. */
function getRhythmSounds(rhythm: Rhythm): Sound[] {
  const sounds = soundsByRhythm.get(rhythm) ?? collectSounds(rhythm);
  soundsByRhythm.set(rhythm, sounds);
  return sounds;
}

function collectSounds(rhythm: Rhythm): Sound[] {
  const patternTracks = listPatterns(rhythm).flatMap(({ tracks }) => tracks);
  return rhythm.tracks.flatMap((row, rowIndex) => {
    const tracks = [
      row,
      ...patternTracks.filter((track) => getRowIndex(rhythm, track) === rowIndex),
    ];
    const strokes = new Set([null, ...tracks.flatMap((track) => track.strokes ?? [])]);
    return [...strokes].flatMap((stroke) => resolveStroke(row.soundId, stroke) ?? []);
  });
}
