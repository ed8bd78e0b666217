import type { Rhythm } from '../../music/rhythm';
import { INSTRUMENTS, findSoundInstrument } from '../sounds/catalog';
import { replaceRowSound } from './instrumentRows';
import { RandomSource } from './randomSource';

/** Gives each row an instrument of the same role that the rhythm does not have, if one is left. */
export function randomizeSounds(rhythm: Rhythm, seed: number): Rhythm {
  const random = new RandomSource([seed]);
  return rhythm.tracks.reduce((result, track, rowIndex) => {
    const role = findSoundInstrument(track.soundId)?.role;
    const usedInstruments = result.tracks.map(({ soundId }) => findSoundInstrument(soundId));
    const replacement = random.drawItem(
      INSTRUMENTS.filter(
        (instrument) => instrument.role === role && !usedInstruments.includes(instrument),
      ),
    );
    return replacement ? replaceRowSound(result, rowIndex, replacement.sounds[0]!.id) : result;
  }, rhythm);
}
