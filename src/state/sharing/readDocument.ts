import * as v from 'valibot';
import { backupSchema, MAX_BACKUP_BYTE_COUNT, type Backup } from '../../formats/backupFile';
import { assertByteCount, decodeDocument, parseFields } from '../../formats/documentFile';
import {
  MAX_SHARED_BYTE_COUNT,
  sharedMusicSchema,
  type SharedMusic,
} from '../../formats/sharedMusic';
import { decodeShareLink } from '../../formats/shareLink';
import type { PickedFile } from '../../ports/files';
import { parsePortableSettings } from './backupSettings';

export type DocumentSource = { type: 'file'; file: PickedFile } | { type: 'link'; text: string };

const backupKindSchema = v.pick(backupSchema, ['kind']);

/** Validates the whole source. Rejects with a `DocumentError`, or with the platform's read error. */
export async function readDocument(source: DocumentSource): Promise<Backup | SharedMusic> {
  if (source.type === 'link')
    return parseFields(sharedMusicSchema, decodeDocument(decodeShareLink(source.text)));

  assertByteCount(source.file.byteCount, MAX_BACKUP_BYTE_COUNT);
  const bytes = await source.file.readBytes();
  const content = decodeDocument(bytes);
  if (v.is(backupKindSchema, content)) {
    const backup = parseFields(backupSchema, content);
    return { ...backup, settings: parsePortableSettings(backup.settings) };
  }
  assertByteCount(bytes.length, MAX_SHARED_BYTE_COUNT);
  return parseFields(sharedMusicSchema, content);
}
