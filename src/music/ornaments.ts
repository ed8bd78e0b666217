import { GHOST, ORNAMENTS, type Ornament } from './rhythm';

/** 31 ms at 120 BPM. */
const FLAM_GRACE_BEATS = 1 / 16;

export interface StepNote {
  /** Distance from the step. */
  offsetBeats: number;
  stepVelocity: number;
}

export function isOrnament(stroke: string | null): stroke is Ornament {
  return ORNAMENTS.some((ornament) => ornament === stroke);
}

/** Returns the notes that one step plays. The first is always the note on the step itself. */
export function expandStep(
  stroke: string | null,
  stepVelocity: number,
  stepBeats: number,
): StepNote[] {
  const mainNote = { offsetBeats: 0, stepVelocity };
  const reboundVelocity = Math.max(GHOST, stepVelocity - 1);
  switch (stroke) {
    case 'flam':
      return [mainNote, { offsetBeats: -FLAM_GRACE_BEATS, stepVelocity: GHOST }];
    case 'double':
      return [mainNote, { offsetBeats: stepBeats / 2, stepVelocity: reboundVelocity }];
    case 'roll':
      return [
        mainNote,
        { offsetBeats: stepBeats / 3, stepVelocity: reboundVelocity },
        { offsetBeats: (2 * stepBeats) / 3, stepVelocity: reboundVelocity },
      ];
    default:
      return [mainNote];
  }
}
