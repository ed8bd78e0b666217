import * as v from 'valibot';
import { BUILT_IN_BANK_IDS } from '../../music/rhythm';
import { DEFAULT_RHYTHM_ID } from '../../library/rhythms/catalog';
import { MAX_VOLUME } from '../../playback/mixer';
import {
  bpmSchema,
  createIntegerSchema,
  fillEverySchema,
  idSchema,
  percentSchema,
} from '../../formats/fieldSchemas';

/** The nine banks, in display order. */
export const BROWSER_BANK_IDS = [...BUILT_IN_BANK_IDS, 'user', 'favourites'] as const;
export type BrowserBankId = (typeof BROWSER_BANK_IDS)[number];

/** The sound set that consists of the selected rhythm's rows. */
export const CURRENT_RHYTHM_SOUND_SET_ID = 'current-rhythm';

export const settingsSchema = v.object({
  bpm: bpmSchema,
  tempoLock: v.boolean(),
  swing: percentSchema,
  feel: percentSchema,
  jamLevel: percentSchema,
  fillEvery: fillEverySchema,
  tripletFills: v.boolean(),
  fillEveryChange: v.boolean(),
  reverb: percentSchema,
  masterVolume: createIntegerSchema(0, MAX_VOLUME),
  rhythmId: idSchema,
  bankId: v.picklist(BROWSER_BANK_IDS),
  soundSetId: idSchema,
  midiMode: v.picklist(['pc', 'notes']),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  bpm: 120,
  tempoLock: false,
  swing: 0,
  feel: 100,
  jamLevel: 0,
  fillEvery: 0,
  tripletFills: false,
  fillEveryChange: false,
  reverb: 20,
  masterVolume: 100,
  rhythmId: DEFAULT_RHYTHM_ID,
  bankId: 'samba',
  soundSetId: CURRENT_RHYTHM_SOUND_SET_ID,
  midiMode: 'notes',
};
