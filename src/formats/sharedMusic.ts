import * as v from 'valibot';
import { BYTES_PER_MEGABYTE } from './documentFile';
import { createListSchema, importedRhythmSchema, importedSongSchema } from './importedSchemas';

export const MAX_SHARED_BYTE_COUNT = BYTES_PER_MEGABYTE;

/** The content of a shared file or a share link. */
export const sharedMusicSchema = v.variant('kind', [
  v.object({ kind: v.literal('rhythm'), rhythm: importedRhythmSchema }),
  v.object({
    kind: v.literal('song'),
    song: importedSongSchema,
    /** The user rhythms of the song's parts. A built-in rhythm is referred to by its id alone. */
    rhythms: createListSchema(importedRhythmSchema),
  }),
]);

export type SharedMusic = v.InferOutput<typeof sharedMusicSchema>;
