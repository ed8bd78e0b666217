import { addRow, setRowSound, type StrokeMapper } from '../../music/edits/rowEdits';
import { isOrnament } from '../../music/ornaments';
import type { Rhythm } from '../../music/rhythm';
import { findSound, findSoundInstrument, listAlternativeStrokes } from '../sounds/catalog';
import type { InstrumentRole } from '../sounds/types';

/** The parts that the ensemble relies on stay as written, and lead drums improvise most. */
const JAM_PROBABILITIES: Record<InstrumentRole, number> = {
  bass: 0,
  timeline: 0,
  effect: 0,
  subdivision: 0.2,
  lead: 0.7,
};

export function getJamProbability(soundId: string): number {
  const instrument = findSoundInstrument(soundId);
  return instrument ? JAM_PROBABILITIES[instrument.role] : 0;
}

/** Appends a silent row with the jam probability of the instrument's role. */
export function addInstrumentRow(rhythm: Rhythm, soundId: string): Rhythm {
  return addRow(rhythm, soundId, getJamProbability(soundId));
}

export function replaceRowSound(rhythm: Rhythm, rowIndex: number, soundId: string): Rhythm {
  const mapStroke = createStrokeMapper(rhythm.tracks[rowIndex]!.soundId, soundId);
  return setRowSound(rhythm, rowIndex, soundId, mapStroke);
}

/**
 * Keeps the strokes that both instruments have. Any other becomes one of the target's alternative
 * strokes, so that a two-tone part keeps its two tones.
 */
export function createStrokeMapper(sourceSoundId: string, targetSoundId: string): StrokeMapper {
  const sourceStrokes = listAlternativeStrokes(sourceSoundId);
  const targetStrokes = listAlternativeStrokes(targetSoundId);
  return (stroke) => {
    if (stroke === null || stroke === findSound(targetSoundId)?.stroke) return null;
    if (isOrnament(stroke) || targetStrokes.includes(stroke)) return stroke;
    return targetStrokes[sourceStrokes.indexOf(stroke)] ?? null;
  };
}
