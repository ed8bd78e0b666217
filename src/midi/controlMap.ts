import { CONTROL_CHANGE, NOTE_ON, PROGRAM_CHANGE, type MidiMessage } from './message';

export const MIDI_MODES = ['notes', 'pc'] as const;
export const PAD_LAYOUTS = ['standard', 'chromatic'] as const;
export const TRIGGER_TYPES = ['note', 'program', 'controller'] as const;

export const PAD_ACTIONS = [
  'pad1',
  'pad2',
  'pad3',
  'pad4',
  'pad5',
  'pad6',
  'pad7',
  'pad8',
] as const;
const TRANSPORT_ACTIONS = [
  'playOrStop',
  'introOrEnd',
  'intro',
  'end',
  'fill',
  'fillNextChange',
  'fillEveryChange',
  'previewSong',
  'nextSong',
] as const;
/** Stored with learned triggers, so a name never changes. */
export const MIDI_ACTIONS = [...TRANSPORT_ACTIONS, ...PAD_ACTIONS] as const;

export type MidiAction = (typeof MIDI_ACTIONS)[number];

export type ValueControl = 'rhythm' | 'volume' | 'swing' | 'bank' | 'reverb';

export interface MidiTrigger {
  type: (typeof TRIGGER_TYPES)[number];
  number: number;
}

interface MidiBinding {
  action: MidiAction;
  trigger: MidiTrigger;
}

export interface ControlMapOptions {
  midiMode: (typeof MIDI_MODES)[number];
  padLayout: (typeof PAD_LAYOUTS)[number];
  learnedBindings: MidiBinding[];
  soundModuleOn: boolean;
}

/** Controllers that set a value, by controller number. */
export const VALUE_CONTROLS = new Map<number, ValueControl>([
  [0, 'rhythm'],
  [7, 'volume'],
  [11, 'swing'],
  [32, 'bank'],
  [91, 'reverb'],
]);

const PAD_NOTES = {
  standard: [60, 62, 64, 65, 67, 61, 63, 66],
  chromatic: [60, 61, 62, 63, 64, 65, 66, 67],
};

const TRIGGER_TYPES_BY_STATUS = new Map<number, MidiTrigger['type']>([
  [NOTE_ON, 'note'],
  [PROGRAM_CHANGE, 'program'],
  [CONTROL_CHANGE, 'controller'],
]);

export function isPadAction(action: MidiAction): action is (typeof PAD_ACTIONS)[number] {
  return PAD_ACTIONS.some((padAction) => padAction === action);
}

export function getMessageTrigger({ status, data1 }: MidiMessage): MidiTrigger | null {
  const type = TRIGGER_TYPES_BY_STATUS.get(status);
  return type ? { type, number: data1 } : null;
}

export function areTriggersEqual(a: MidiTrigger, b: MidiTrigger): boolean {
  return a.type === b.type && a.number === b.number;
}

export function findAction(
  trigger: MidiTrigger,
  options: ControlMapOptions,
  isSongsTab: boolean,
): MidiAction | undefined {
  return listBindings(options, isSongsTab).find((binding) =>
    areTriggersEqual(binding.trigger, trigger),
  )?.action;
}

/** Returns the learned trigger of `action`, or else its built-in one unless that was reassigned. */
export function findTrigger(
  action: MidiAction,
  options: ControlMapOptions,
): MidiTrigger | undefined {
  const isSongsTab = action === 'previewSong' || action === 'nextSong';
  return listBindings(options, isSongsTab).find(
    (binding) =>
      binding.action === action && findAction(binding.trigger, options, isSongsTab) === action,
  )?.trigger;
}

/** In descending precedence. In sound-module mode, notes only play sounds. */
function listBindings(options: ControlMapOptions, isSongsTab: boolean): MidiBinding[] {
  const bindings = [
    ...options.learnedBindings,
    ...(options.midiMode === 'pc' ? listProgramBindings() : listNoteBindings(options, isSongsTab)),
    createBinding('note', 55, 'playOrStop'),
    createBinding('program', 13, 'playOrStop'),
  ];
  return bindings.filter(({ trigger }) => trigger.type !== 'note' || !options.soundModuleOn);
}

function listNoteBindings({ padLayout }: ControlMapOptions, isSongsTab: boolean): MidiBinding[] {
  return [
    ...PAD_ACTIONS.map((action, index) =>
      createBinding('note', PAD_NOTES[padLayout][index]!, action),
    ),
    createBinding('note', 48, isSongsTab ? 'previewSong' : 'fill'),
    createBinding('note', 50, isSongsTab ? 'nextSong' : 'fillNextChange'),
    createBinding('note', 52, 'fillEveryChange'),
    createBinding('note', 57, 'introOrEnd'),
  ];
}

function listProgramBindings(): MidiBinding[] {
  return [
    ...PAD_ACTIONS.map((action, index) => createBinding('program', index, action)),
    createBinding('program', 8, 'fill'),
    createBinding('program', 10, 'fillEveryChange'),
    createBinding('program', 11, 'introOrEnd'),
    createBinding('program', 12, 'fillNextChange'),
    createBinding('program', 13, 'playOrStop'),
  ];
}

function createBinding(type: MidiTrigger['type'], number: number, action: MidiAction): MidiBinding {
  return { action, trigger: { type, number } };
}
