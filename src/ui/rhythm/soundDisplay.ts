import { findSound, findSoundInstrument } from '../../library/sounds/catalog';
import { colors, familyColors } from '../theme';

export function getSoundColor(soundId: string): string {
  const sound = findSound(soundId);
  return sound ? familyColors[sound.family] : colors.textMuted;
}

export function getInstrumentName(soundId: string): string {
  return findSoundInstrument(soundId)?.name ?? soundId;
}
