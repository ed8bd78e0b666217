import * as v from 'valibot';
import { BUILT_IN_BANK_IDS } from '../../music/rhythm';
import { DEFAULT_RHYTHM_ID } from '../../library/rhythms/catalog';
import { MIDI_ACTIONS, MIDI_MODES, PAD_LAYOUTS, TRIGGER_TYPES } from '../../midi/controlMap';
import { CHANNEL_COUNT, MAX_DATA_VALUE } from '../../midi/message';
import { NOTE_MAP_IDS } from '../../midi/noteMap';
import { MAX_VOLUME } from '../../playback/mixer';
import {
  bpmSchema,
  createIntegerSchema,
  createRangeSchema,
  fillEverySchema,
  idSchema,
  percentSchema,
} from '../../formats/fieldSchemas';

/** The nine banks, in display order. */
export const BROWSER_BANK_IDS = [...BUILT_IN_BANK_IDS, 'user', 'favourites'] as const;
export type BrowserBankId = (typeof BROWSER_BANK_IDS)[number];

/** The sound set that consists of the selected rhythm's rows. */
export const CURRENT_RHYTHM_SOUND_SET_ID = 'current-rhythm';

/** The input channel that stands for all channels. */
export const OMNI_CHANNEL = 0;
export const MIDI_CLOCK_MODES = ['off', 'send', 'follow'] as const;
const LANGUAGE_SETTINGS = ['device', 'en', 'pt'] as const;

export const MIN_EXTRA_LATENCY_MS = -50;
export const MAX_EXTRA_LATENCY_MS = 300;
export const MIN_STRIP_LEVEL_DB = -24;
export const MAX_STRIP_LEVEL_DB = 6;
export const MAX_COUNT_IN_BARS = 2;
export const MAX_TRAINER_STEP_BPM = 20;
export const MAX_TRAINER_BARS = 32;
export const MAX_SILENT_CYCLE_BARS = 16;

const midiBindingSchema = v.object({
  action: v.picklist(MIDI_ACTIONS),
  trigger: v.object({
    type: v.picklist(TRIGGER_TYPES),
    number: createIntegerSchema(0, MAX_DATA_VALUE),
  }),
});

const mixStripSchema = v.object({
  levelDb: createRangeSchema(MIN_STRIP_LEVEL_DB, MAX_STRIP_LEVEL_DB),
  pan: v.nullable(createRangeSchema(-1, 1)),
  isMuted: v.boolean(),
});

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
  language: v.picklist(LANGUAGE_SETTINGS),

  midiMode: v.picklist(MIDI_MODES),
  midiInChannel: createIntegerSchema(OMNI_CHANNEL, CHANNEL_COUNT),
  midiOutChannel: createIntegerSchema(1, CHANNEL_COUNT),
  midiOutOn: v.boolean(),
  soundModuleOn: v.boolean(),
  padLayout: v.picklist(PAD_LAYOUTS),
  noteMapId: v.picklist(NOTE_MAP_IDS),
  midiClock: v.picklist(MIDI_CLOCK_MODES),
  learnedBindings: v.array(midiBindingSchema),
  /** Entries are `input/NAME` or `output/NAME`. Every other device is enabled. */
  disabledMidiDevices: v.array(v.string()),

  /** Ableton Link. It is never true while `midiClock` is `follow`. */
  syncOn: v.boolean(),
  extraLatencyMs: createIntegerSchema(MIN_EXTRA_LATENCY_MS, MAX_EXTRA_LATENCY_MS),
  /** The preferred device buffer in frames, or 0 for the system's choice. */
  bufferFrames: createIntegerSchema(0, 4096),

  mixStrips: v.record(idSchema, mixStripSchema),
  soloStripIds: v.array(idSchema),
  clickOn: v.boolean(),
  countInBars: createIntegerSchema(0, MAX_COUNT_IN_BARS),
  trainerOn: v.boolean(),
  trainerStepBpm: createIntegerSchema(1, MAX_TRAINER_STEP_BPM),
  trainerBars: createIntegerSchema(1, MAX_TRAINER_BARS),
  trainerTargetBpm: bpmSchema,
  silentBarsOn: v.boolean(),
  audibleBarCount: createIntegerSchema(1, MAX_SILENT_CYCLE_BARS),
  silentBarCount: createIntegerSchema(1, MAX_SILENT_CYCLE_BARS),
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
  language: 'device',

  midiMode: 'notes',
  midiInChannel: OMNI_CHANNEL,
  midiOutChannel: 10,
  midiOutOn: false,
  soundModuleOn: false,
  padLayout: 'standard',
  noteMapId: 'slots',
  midiClock: 'off',
  learnedBindings: [],
  disabledMidiDevices: [],

  syncOn: false,
  extraLatencyMs: 0,
  bufferFrames: 0,

  mixStrips: {},
  soloStripIds: [],
  clickOn: false,
  countInBars: 0,
  trainerOn: false,
  trainerStepBpm: 2,
  trainerBars: 4,
  trainerTargetBpm: 140,
  silentBarsOn: false,
  audibleBarCount: 3,
  silentBarCount: 1,
};
