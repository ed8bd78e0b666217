import type { Rhythm, StepsPerBar, TimeSignature } from './rhythm';

/** The least common multiple of the steps per beat of every grid (4, 6, 8 and 12). */
export const PULSES_PER_BEAT = 24;

const PULSES_PER_THIRTY_SECOND = PULSES_PER_BEAT / 8;

/** The beat is the quarter note, and the dotted quarter in 6/8. */
const BEATS_PER_BAR: Record<TimeSignature, number> = { '2/4': 2, '3/4': 3, '4/4': 4, '6/8': 2 };

export function getBeatsPerBar(timeSig: TimeSignature): number {
  return BEATS_PER_BAR[timeSig];
}

export function getStepsPerBeat({
  timeSig,
  stepsPerBar,
}: Pick<Rhythm, 'timeSig' | 'stepsPerBar'>): number {
  return stepsPerBar / getBeatsPerBar(timeSig);
}

export function getPulsesPerStep(timeSig: TimeSignature, stepsPerBar: number): number {
  return (getBeatsPerBar(timeSig) * PULSES_PER_BEAT) / stepsPerBar;
}

/** True where 16 steps are a duple grid and 24 a triplet grid. */
export function hasTripletGrid(timeSig: TimeSignature): boolean {
  return timeSig === '2/4' || timeSig === '4/4';
}

export function getAllowedGrids(timeSig: TimeSignature): StepsPerBar[] {
  return hasTripletGrid(timeSig) ? [16, 24] : [24];
}

export function isTripletPulse(pulse: number): boolean {
  return pulse % PULSES_PER_THIRTY_SECOND !== 0;
}
