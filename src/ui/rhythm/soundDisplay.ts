import type { TFunction } from 'i18next';
import { findSound, findSoundInstrument } from '../../library/sounds/catalog';
import { getStrokeName } from '../text/getStrokeName';
import { colors, familyColors } from '../theme';

export function getSoundColor(soundId: string): string {
  const sound = findSound(soundId);
  return sound ? familyColors[sound.family] : colors.textMuted;
}

export function getInstrumentName(soundId: string): string {
  return findSoundInstrument(soundId)?.name ?? soundId;
}

/** For example "Zabumba · Bacalhau". `soundId` must be in the library. */
export function getSoundName(t: TFunction, soundId: string): string {
  return `${getInstrumentName(soundId)} · ${getStrokeName(t, findSound(soundId)!.stroke)}`;
}
