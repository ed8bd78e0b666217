import * as v from 'valibot';
import type { Song } from '../music/song';
import {
  bpmSchema,
  createIntegerSchema,
  fillEverySchema,
  idSchema,
  MAX_PART_BARS,
  nameSchema,
  percentSchema,
  timestampSchema,
} from './fieldSchemas';

const orderSchema = v.pipe(v.number(), v.safeInteger());

const partSchema = v.object({
  id: idSchema,
  rhythmId: idSchema,
  bars: createIntegerSchema(1, MAX_PART_BARS),
  jamLevel: percentSchema,
  fillEvery: fillEverySchema,
  order: orderSchema,
  label: v.optional(nameSchema),
  tempo: v.optional(bpmSchema),
});

export const songSchema: v.GenericSchema<unknown, Song> = v.object({
  id: idSchema,
  name: nameSchema,
  order: orderSchema,
  parts: v.array(partSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  tempo: v.optional(bpmSchema),
  playsIntro: v.optional(v.boolean()),
  playsEnding: v.optional(v.boolean()),
});
