import type { TimeSignature } from '../../music/rhythm';
import type { FileMeter } from './midiScore';

export interface MeterFit {
  timeSig: TimeSignature;
  /** The length of one beat of `timeSig`, in the file's quarter notes. */
  quartersPerBeat: number;
  /** The length of the file's bar, which may differ from that of `timeSig`. */
  beatCount: number;
}

/** Chooses the supported meter that holds a bar of the file with the least loss. */
export function fitMeter({ numerator, denominator }: FileMeter): MeterFit {
  const quartersPerUnit = 4 / denominator;
  if (numerator >= 6 && numerator % 3 === 0) {
    // Of the longer meters, only 4/4 has a triplet grid.
    const timeSig = numerator === 6 ? '6/8' : '4/4';
    return { timeSig, quartersPerBeat: 3 * quartersPerUnit, beatCount: numerator / 3 };
  }
  const quartersPerBeat = numerator >= 2 && numerator <= 4 ? quartersPerUnit : 1;
  const beatCount = (numerator * quartersPerUnit) / quartersPerBeat;
  return { timeSig: getSimpleMeter(beatCount), quartersPerBeat, beatCount };
}

export function formatMeter({ numerator, denominator }: FileMeter): string {
  return `${numerator}/${denominator}`;
}

function getSimpleMeter(beatCount: number): TimeSignature {
  if (beatCount <= 2) return '2/4';
  return beatCount <= 3 ? '3/4' : '4/4';
}
