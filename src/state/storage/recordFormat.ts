import * as v from 'valibot';
import { idSchema } from '../../formats/fieldSchemas';
import { rhythmSchema } from '../../formats/rhythmSchema';
import { songSchema } from '../../formats/songSchema';
import { settingsSchema } from '../settings/settingsSchema';
import type { Collection, RecordChange } from './recordsSlice';

/** Raising it requires a migration and a new fixture. See docs/storage.md. */
const FORMAT_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)), value: v.unknown() }),
);

const SETTING_SCHEMAS = new Map<string, v.GenericSchema>(Object.entries(settingsSchema.entries));

const COLLECTION_SCHEMAS = new Map<string, v.GenericSchema>([
  ['stars', v.literal(true)],
  ['rhythms', rhythmSchema],
  ['songs', songSchema],
  ['pads', idSchema],
  ['drafts', rhythmSchema],
]);

export type DecodedRecord =
  { status: 'valid'; change: RecordChange } | { status: 'damaged' | 'newerVersion' | 'unknownKey' };

export function getRecordKey(collection: Collection, id: string): string {
  return `${collection}/${id}`;
}

export function encodeRecord(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** An undefined `text` decodes as the record's deletion. */
export function decodeRecord(key: string, text: string | undefined): DecodedRecord {
  const [collection = ''] = key.split('/');
  const id = key.slice(collection.length + 1);
  const schema =
    collection === 'settings' ? SETTING_SCHEMAS.get(id) : COLLECTION_SCHEMAS.get(collection);
  if (!schema) return { status: 'unknownKey' };
  if (text === undefined)
    return { status: 'valid', change: { collection, id, value: null } as RecordChange };

  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return { status: 'damaged' };
  if (envelope.output.version > FORMAT_VERSION) return { status: 'newerVersion' };
  const result = v.safeParse(schema, envelope.output.value, { abortEarly: true });
  if (!result.success) return { status: 'damaged' };
  return { status: 'valid', change: { collection, id, value: result.output } as RecordChange };
}
