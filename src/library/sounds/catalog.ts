import { DRUM_KIT } from './instruments/drumKit';
import { LOW_DRUMS } from './instruments/lowDrums';
import { METALS } from './instruments/metals';
import { SHAKERS } from './instruments/shakers';
import { SKINS } from './instruments/skins';
import { WOODS } from './instruments/woods';
import type { Instrument, Sound } from './types';

export const INSTRUMENTS: Instrument[] = [
  ...LOW_DRUMS,
  ...SKINS,
  ...METALS,
  ...SHAKERS,
  ...WOODS,
  ...DRUM_KIT,
];

export const SOUNDS: Sound[] = INSTRUMENTS.flatMap((instrument) => instrument.sounds);

const instrumentsById = new Map(INSTRUMENTS.map((instrument) => [instrument.id, instrument]));
const soundsById = new Map(SOUNDS.map((sound) => [sound.id, sound]));

export function findSound(soundId: string): Sound | undefined {
  return soundsById.get(soundId);
}

export function findInstrument(instrumentId: string): Instrument | undefined {
  return instrumentsById.get(instrumentId);
}

/**
 * Returns `stroke` of the instrument that plays `soundId`, or that sound itself if `stroke` is null
 * or the instrument lacks it.
 */
export function resolveStroke(soundId: string, stroke: string | null): Sound | undefined {
  const sound = findSound(soundId);
  if (!sound || stroke === null) return sound;
  const siblings = findInstrument(sound.instrumentId)?.sounds;
  return siblings?.find((sibling) => sibling.stroke === stroke) ?? sound;
}

export function findSoundInstrument(soundId: string): Instrument | undefined {
  const sound = findSound(soundId);
  return sound && findInstrument(sound.instrumentId);
}

/** Lists the other strokes of the instrument that plays `soundId`, in catalogue order. */
export function listAlternativeStrokes(soundId: string): string[] {
  const sounds = findSoundInstrument(soundId)?.sounds ?? [];
  return sounds.filter(({ id }) => id !== soundId).map(({ stroke }) => stroke);
}
