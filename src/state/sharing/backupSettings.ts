import * as v from 'valibot';
import { parseFields } from '../../formats/documentFile';
import { importedIdSchema } from '../../formats/importedSchemas';
import { settingsSchema, type Settings } from '../settings/settingsSchema';

/** They describe one device's hardware and connections, and would be wrong on another. */
const DEVICE_SETTING_NAMES = [
  'disabledMidiDevices',
  'midiClock',
  'syncOn',
  'extraLatencyMs',
  'bufferFrames',
] as const;

const portableSettingsSchema = v.object({
  settings: v.partial(
    v.object({
      ...v.omit(settingsSchema, DEVICE_SETTING_NAMES).entries,
      rhythmId: importedIdSchema,
    }),
  ),
});

/** Drops device settings and unknown names. Throws a `DocumentError` for an invalid value. */
export function parsePortableSettings(settings: object): Partial<Settings> {
  return parseFields(portableSettingsSchema, { settings }).settings;
}
