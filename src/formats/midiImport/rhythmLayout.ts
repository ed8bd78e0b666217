import * as v from 'valibot';
import { findSound, resolveStroke } from '../../library/sounds/catalog';
import { MAX_DATA_VALUE } from '../../midi/message';
import { getStrokeNote, type NoteMapId, type RowStroke } from '../../midi/noteMap';
import { isOrnament } from '../../music/ornaments';
import { getRowIndex, listPatterns } from '../../music/phrase';
import { MAX_ROW_COUNT, REST, type Rhythm, type Track } from '../../music/rhythm';
import type { GrooveSettings } from '../../music/transport/bar';
import { createIntegerSchema, idSchema, percentSchema } from '../fieldSchemas';
import { feelSchema, gridSchema, trackSchema } from '../rhythmSchema';

/** Ends in the format version. */
const LAYOUT_PREFIX = 'brazilian-drum-machine/1 ';
const MAX_SOUND_ID_LENGTH = 64;

const soundIdSchema = v.pipe(
  v.string(),
  v.check((soundId) => findSound(soundId) !== undefined),
);

const rowSchema = v.object({
  ...v.pick(trackSchema, ['jamProbability', 'levelDb', 'pan']).entries,
  soundId: v.pipe(idSchema, v.maxLength(MAX_SOUND_ID_LENGTH)),
});

const layoutSchema = v.object({
  stepsPerBar: gridSchema,
  feel: v.optional(feelSchema),
  feelAmount: percentSchema,
  swing: percentSchema,
  rows: v.pipe(v.array(rowSchema), v.maxLength(MAX_ROW_COUNT)),
  /** Note number, row index and sound id. */
  notes: v.array(
    v.tuple([
      createIntegerSchema(0, MAX_DATA_VALUE),
      createIntegerSchema(0, MAX_ROW_COUNT - 1),
      soundIdSchema,
    ]),
  ),
});

const layoutJsonSchema = v.pipe(v.string(), v.parseJson(), layoutSchema);

/** What the notes of an exported rhythm cannot express. It holds no steps. */
export type RhythmLayout = Omit<v.InferOutput<typeof layoutSchema>, 'feel'> & Pick<Rhythm, 'feel'>;

/** Returns the content of the text event that precedes the notes of `rhythm` in an exported file. */
export function encodeRhythmLayout(
  rhythm: Rhythm,
  noteMapId: NoteMapId,
  { feel, swing }: Pick<GrooveSettings, 'feel' | 'swing'>,
): string {
  const notes: RhythmLayout['notes'] = [];
  for (const rowStroke of listRowStrokes(rhythm)) {
    const noteNumber = getStrokeNote(rowStroke, noteMapId);
    const sound = resolveStroke(rowStroke.rowSoundId, rowStroke.stroke);
    if (sound && !notes.some(([listedNumber]) => listedNumber === noteNumber))
      notes.push([noteNumber, rowStroke.rowIndex, sound.id]);
  }
  const layout: RhythmLayout = {
    stepsPerBar: rhythm.stepsPerBar,
    feel: rhythm.feel,
    feelAmount: feel,
    swing,
    rows: rhythm.tracks.map(({ soundId, jamProbability, levelDb, pan }) => ({
      soundId,
      jamProbability,
      levelDb,
      pan,
    })),
    notes,
  };
  return LAYOUT_PREFIX + JSON.stringify(layout);
}

/** Returns undefined for any other text, including a layout that is damaged or of a newer version. */
export function decodeRhythmLayout(text: string): RhythmLayout | undefined {
  if (!text.startsWith(LAYOUT_PREFIX)) return undefined;
  const result = v.safeParse(layoutJsonSchema, text.slice(LAYOUT_PREFIX.length));
  return result.success ? result.output : undefined;
}

/** The groove's strokes come first, so that they take a General MIDI note that several strokes share. */
function listRowStrokes(rhythm: Rhythm): RowStroke[] {
  function createRowStrokes(rowIndex: number, strokes: (string | null)[]): RowStroke[] {
    const row = rhythm.tracks[rowIndex];
    return row ? strokes.map((stroke) => ({ rowIndex, rowSoundId: row.soundId, stroke })) : [];
  }

  const patternTracks = listPatterns(rhythm).flatMap(({ tracks }) => tracks);
  return [
    ...rhythm.tracks.flatMap((track, rowIndex) => createRowStrokes(rowIndex, listStrokes(track))),
    ...patternTracks.flatMap((track) =>
      createRowStrokes(getRowIndex(rhythm, track), listStrokes(track)),
    ),
    ...rhythm.tracks.flatMap((_, rowIndex) => createRowStrokes(rowIndex, [null])),
  ];
}

/** Lists the strokes in use. The default comes first, because only it can have ornaments. */
function listStrokes({ steps, strokes }: Track): (string | null)[] {
  const usedStrokes = steps.flatMap((velocity, index) => {
    const stroke = strokes?.[index] ?? null;
    return velocity === REST ? [] : [isOrnament(stroke) ? null : stroke];
  });
  return usedStrokes.includes(null) ? [null, ...usedStrokes] : usedStrokes;
}
