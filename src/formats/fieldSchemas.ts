import * as v from 'valibot';
import { MAX_BPM, MIN_BPM } from '../music/tempo';

export const MAX_NAME_LENGTH = 40;
export const MAX_FILL_EVERY = 16;
export const MAX_PART_BARS = 64;

export function createRangeSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const idSchema = v.pipe(v.string(), v.nonEmpty());
export const nameSchema = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_NAME_LENGTH));
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const percentSchema = createIntegerSchema(0, 100);
export const bpmSchema = createIntegerSchema(MIN_BPM, MAX_BPM);
export const fillEverySchema = createIntegerSchema(0, MAX_FILL_EVERY);
