import { findInstrument, resolveStroke } from '../library/sounds/catalog';
import type { Sound } from '../library/sounds/types';
import { convertDbToGain } from '../music/math';
import { getRowIndex } from '../music/phrase';
import type { Rhythm, Track } from '../music/rhythm';
import type { RowChannel } from './mixer';

/** Brings a rhythm whose rows have no `levelDb` near the loudness of the built-in ones. */
const MIX_GAIN_DB = 3;

/** A stroke of a row, with the row's level and pan. */
export interface RowSound {
  sound: Sound;
  gain: number;
  channel: RowChannel;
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
    channel: { key: `${rowIndex}:${sound.instrumentId}:${pan}`, pan },
  };
}

/** Lists each sound that the grooves, fills, intros and endings of `rhythms` can play. */
export function listSounds(rhythms: Rhythm[]): Sound[] {
  const sounds = new Set<Sound>();
  const addStrokes = (row: Track | undefined, strokes: Track['strokes'] = []): void => {
    for (const stroke of new Set([null, ...strokes])) {
      const sound = row && resolveStroke(row.soundId, stroke);
      if (sound) sounds.add(sound);
    }
  };
  for (const rhythm of rhythms) {
    for (const row of rhythm.tracks) addStrokes(row, row.strokes);
    const patterns = [...rhythm.fills, rhythm.intro, rhythm.ending];
    for (const track of patterns.flatMap((pattern) => pattern?.tracks ?? [])) {
      addStrokes(rhythm.tracks[getRowIndex(rhythm, track)], track.strokes);
    }
  }
  return [...sounds];
}
