import * as v from 'valibot';
import { getAllowedGrids } from '../music/meter';
import { getPatternGrid, listPatterns } from '../music/phrase';
import {
  ACCENT,
  BUILT_IN_BANK_IDS,
  GHOST,
  MAX_PATTERN_BARS,
  MAX_ROW_COUNT,
  NORMAL,
  REST,
  TIME_SIGNATURES,
  type Pattern,
  type Rhythm,
} from '../music/rhythm';
import {
  bpmSchema,
  createIntegerSchema,
  createRangeSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './fieldSchemas';

export const gridSchema = v.picklist([16, 24]);
const feelOffsetSchema = createRangeSchema(-0.5, 0.5);
export const feelSchema = v.tuple([
  v.literal(0),
  feelOffsetSchema,
  feelOffsetSchema,
  feelOffsetSchema,
]);

export const trackSchema = v.object({
  soundId: idSchema,
  steps: v.array(v.picklist([REST, GHOST, NORMAL, ACCENT])),
  jamProbability: createRangeSchema(0, 1),
  strokes: v.optional(v.array(v.nullable(v.string()))),
  levelDb: v.optional(createRangeSchema(-60, 24)),
  pan: v.optional(createRangeSchema(-1, 1)),
});

const patternSchema = v.object({
  tracks: v.array(
    v.object({
      ...trackSchema.entries,
      row: v.optional(createIntegerSchema(0, MAX_ROW_COUNT - 1)),
    }),
  ),
  bars: createIntegerSchema(1, MAX_PATTERN_BARS),
  stepsPerBar: v.optional(gridSchema),
});

export const rhythmSchema: v.GenericSchema<unknown, Rhythm> = v.pipe(
  v.object({
    id: idSchema,
    name: nameSchema,
    bankId: v.picklist([...BUILT_IN_BANK_IDS, 'user']),
    builtIn: v.boolean(),
    timeSig: v.picklist(TIME_SIGNATURES),
    stepsPerBar: gridSchema,
    tracks: v.pipe(v.array(trackSchema), v.maxLength(MAX_ROW_COUNT)),
    fills: v.array(patternSchema),
    intro: v.nullable(patternSchema),
    ending: v.nullable(patternSchema),
    favourite: v.boolean(),
    updatedAt: timestampSchema,
    style: v.optional(idSchema),
    tempo: v.optional(bpmSchema),
    tempoRange: v.optional(v.tuple([bpmSchema, bpmSchema])),
    feel: v.optional(feelSchema),
  }),
  v.check(
    (rhythm) => hasValidGrids(rhythm),
    'Step counts must match stepsPerBar, bars and timeSig.',
  ),
);

function hasValidGrids(rhythm: Rhythm): boolean {
  const groove: Pattern = { tracks: rhythm.tracks, bars: 1 };
  return [groove, ...listPatterns(rhythm)].every((pattern) => {
    const stepsPerBar = getPatternGrid(rhythm, pattern);
    return (
      getAllowedGrids(rhythm.timeSig).includes(stepsPerBar) &&
      pattern.tracks.every(({ steps }) => steps.length === stepsPerBar * pattern.bars)
    );
  });
}
