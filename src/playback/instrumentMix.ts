import { findSound } from '../library/sounds/catalog';
import { convertDbToGain } from '../music/math';
import type { Rhythm } from '../music/rhythm';
import { resolveRowSound, type RowSound } from './rhythmSounds';

/** The user's changes to one instrument, on top of each rhythm's own balance. */
export interface MixStrip {
  levelDb: number;
  /** -1 (left) to 1 (right), or null for the rhythm's own position. */
  pan: number | null;
  isMuted: boolean;
}

export interface InstrumentMix {
  /** By strip id. An instrument without an entry plays unchanged. */
  strips: Record<string, MixStrip>;
  /** In a rhythm that has any of these strips, only they sound. */
  soloStripIds: string[];
}

export const DEFAULT_MIX_STRIP: MixStrip = { levelDb: 0, pan: null, isMuted: false };
export const NEUTRAL_MIX: InstrumentMix = { strips: {}, soloStripIds: [] };

/** Builds of one instrument share a strip, so that a mute holds across rhythms. Ids are stored. */
const SHARED_STRIP_IDS: Record<string, string> = {
  'pandeiro-couro': 'pandeiro-nylon',
  'tamborim-couro': 'tamborim-nylon',
  'caixa-vassourinha': 'caixa',
  'agogo-ferro': 'agogo',
  'reco-reco-mola': 'reco-reco',
  'palmas-roda': 'palmas',
  'brush-kick': 'kick',
  'brush-snare': 'snare',
  'brush-hihat': 'hihat',
  'brush-ride': 'ride',
  'brush-rack-tom': 'rack-tom',
  'brush-floor-tom': 'floor-tom',
};

/** The result is itself an instrument id. */
export function getStripId(instrumentId: string): string {
  return SHARED_STRIP_IDS[instrumentId] ?? instrumentId;
}

/** Lists the strips of the rhythm's rows, in row order. */
export function listStripIds(rhythm: Rhythm): string[] {
  const sounds = rhythm.tracks.flatMap(({ soundId }) => findSound(soundId) ?? []);
  return [...new Set(sounds.map(({ instrumentId }) => getStripId(instrumentId)))];
}

/** Returns the default stroke of the first row on the strip, before the mix is applied. */
export function findStripSound(rhythm: Rhythm, stripId: string): RowSound | undefined {
  return rhythm.tracks
    .map((track, rowIndex) => resolveRowSound(track, rowIndex, null))
    .find((rowSound) => rowSound && getStripId(rowSound.sound.instrumentId) === stripId);
}

export function listAudibleStripIds(rhythm: Rhythm, mix: InstrumentMix): string[] {
  const stripIds = listStripIds(rhythm);
  const soloStripIds = stripIds.filter((stripId) => mix.soloStripIds.includes(stripId));
  if (soloStripIds.length > 0) return soloStripIds;
  return stripIds.filter((stripId) => !mix.strips[stripId]?.isMuted);
}

export function applyMixStrip(rowSound: RowSound, strip: MixStrip | undefined): RowSound {
  if (!strip) return rowSound;
  const pan = strip.pan ?? rowSound.channel.pan;
  return {
    ...rowSound,
    gain: rowSound.gain * convertDbToGain(strip.levelDb),
    channel: { ...rowSound.channel, pan },
  };
}
