import * as v from 'valibot';
import { BYTES_PER_MEGABYTE } from './documentFile';
import { timestampSchema } from './fieldSchemas';
import {
  createListSchema,
  importedIdSchema,
  importedRhythmSchema,
  importedSongSchema,
} from './importedSchemas';

export const MAX_BACKUP_BYTE_COUNT = 32 * BYTES_PER_MEGABYTE;

/** The state layer validates `settings`, because it declares them. */
export const backupSchema = v.object({
  kind: v.literal('backup'),
  createdAt: timestampSchema,
  rhythms: createListSchema(importedRhythmSchema),
  drafts: createListSchema(importedRhythmSchema),
  songs: createListSchema(importedSongSchema),
  /** Rhythm ids by pad index. Null is an empty pad. */
  pads: v.array(v.nullable(importedIdSchema)),
  stars: v.array(importedIdSchema),
  settings: v.record(v.string(), v.unknown()),
});

export type Backup = v.InferOutput<typeof backupSchema>;
