import type { BitDepth } from '../../formats/wavFile';
import type { NoteMapId } from '../../midi/noteMap';
import {
  createRhythmPlan,
  createSongPlan,
  type ExportPlan,
} from '../../playback/export/exportPlan';
import type { RootState } from '../rootReducer';
import type { TransferSubject } from '../transfer/transferSlice';
import { createPlanInputs } from '../transport/playerSync';

export const EXPORT_FORMATS = ['mix', 'stems', 'midi'] as const;
export const EXPORT_SAMPLE_RATES = [44_100, 48_000] as const;

const DEFAULT_BAR_COUNT = 4;
/** Constant, so that a mix, stems and a MIDI file jam alike whenever they are exported. */
const EXPORT_SEED = 0;

export interface ExportOptions {
  format: (typeof EXPORT_FORMATS)[number];
  /** A rhythm's length. */
  barCount: number;
  /** A rhythm's tempo, and that of a song without its own. */
  bpm: number;
  sampleRate: (typeof EXPORT_SAMPLE_RATES)[number];
  bitDepth: BitDepth;
  noteMapId: NoteMapId;
}

export function selectDefaultExportOptions({ records }: RootState): ExportOptions {
  const { bpm, noteMapId, fillEvery } = records.settings;
  // A whole number of fill intervals, so that the loop keeps the fills evenly spaced.
  const barCount = fillEvery
    ? Math.ceil(DEFAULT_BAR_COUNT / fillEvery) * fillEvery
    : DEFAULT_BAR_COUNT;
  return { format: 'mix', barCount, bpm, sampleRate: 48_000, bitDepth: 16, noteMapId };
}

export function createExportPlan(
  state: RootState,
  subject: TransferSubject,
  { barCount, bpm }: ExportOptions,
): ExportPlan {
  const inputs = createPlanInputs(state, EXPORT_SEED);
  return subject.type === 'song'
    ? createSongPlan(subject.song, inputs, bpm)
    : createRhythmPlan(subject.rhythm, inputs, { barCount, bpm, isLoop: true });
}
