import { ACCENT, GHOST, NORMAL } from '../../music/rhythm';
import { getMidiVelocity } from '../../music/velocity';
import { groupItems } from '../groupItems';
import type { ScoreNote } from './midiScore';
import { getQuantile } from './statistics';

/** Shares of a peak velocity. */
const ACCENT_SHARE = 0.85;
const GHOST_SHARE = 0.45;
const FAINT_SHARE = 0.3;
/** Ignores a player's rare loudest strokes. */
const PEAK_QUANTILE = 0.95;
/** Loud notes are accents only if at least this share of the notes is of medium strength. */
const MIN_MEDIUM_SHARE = 0.1;

/** MIDI velocities. */
export interface VelocityThresholds {
  minNormal: number;
  minAccent: number;
}

/** Halfway between the velocities that the app writes. */
export const EXPORT_THRESHOLDS: VelocityThresholds = {
  minNormal: (getMidiVelocity(GHOST, false) + getMidiVelocity(NORMAL, false)) / 2,
  minAccent: (getMidiVelocity(NORMAL, false) + getMidiVelocity(ACCENT, false)) / 2,
};

/**
 * Returns thresholds for each note number in `notes`. They are relative to that drum's own peak, so
 * a quiet hi-hat is not all ghost notes, and a file at one velocity is all normal strokes.
 */
export function measureThresholds(notes: ScoreNote[]): Map<number, VelocityThresholds> {
  const allVelocities = notes.map(({ velocity }) => velocity);
  const overallPeak = getQuantile(allVelocities, 1);
  const overallMinAccent = findMinAccent(allVelocities, overallPeak) ?? Infinity;

  const thresholds = new Map<number, VelocityThresholds>();
  for (const [noteNumber, drumNotes] of groupItems(notes, (note) => note.noteNumber)) {
    const velocities = drumNotes.map(({ velocity }) => velocity);
    const peak = getQuantile(velocities, PEAK_QUANTILE);
    thresholds.set(noteNumber, {
      minNormal: Math.max(GHOST_SHARE * peak, FAINT_SHARE * overallPeak),
      minAccent: findMinAccent(velocities, peak) ?? overallMinAccent,
    });
  }
  return thresholds;
}

export function getStepVelocity(midiVelocity: number, thresholds: VelocityThresholds): number {
  if (midiVelocity < thresholds.minNormal) return GHOST;
  return midiVelocity < thresholds.minAccent ? NORMAL : ACCENT;
}

function findMinAccent(velocities: number[], peak: number): number | undefined {
  const minAccent = ACCENT_SHARE * peak;
  const mediumCount = velocities.filter(
    (velocity) => velocity >= GHOST_SHARE * peak && velocity < minAccent,
  ).length;
  return mediumCount >= MIN_MEDIUM_SHARE * velocities.length ? minAccent : undefined;
}
