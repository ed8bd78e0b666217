import { getWavByteCount } from '../../formats/wavFile';
import { getPlanLayout, iterateBars, type ExportPlan } from '../../playback/export/exportPlan';
import { listAudibleStripIds, listStripIds } from '../../playback/instrumentMix';
import type { RootState } from '../rootReducer';
import type { TransferSubject } from '../transfer/transferSlice';
import { createExportPlan, type ExportOptions } from './exportOptions';

export const MAX_EXPORT_MINUTES = 60;
/** Under 2 ** 31, past which many programs cannot read a WAV or zip file. */
export const MAX_EXPORT_BYTES = 2_000_000_000;

/** Why an export does not start. */
export type ExportRefusal = 'silent' | 'tooLong' | 'tooLarge';

/** What can be known about an export without rendering it. */
export interface ExportSummary {
  /** Without the tail. */
  durationSeconds: number;
  /** An estimate that excludes the tail and counts every audible instrument. 0 for a MIDI file. */
  byteCount: number;
  /** The instruments that the mixer's mutes and solos leave out. */
  mutedStripIds: string[];
  /** The parts whose rhythm is missing. */
  skippedPartCount: number;
  refusal: ExportRefusal | null;
}

export function selectExportSummary(
  state: RootState,
  subject: TransferSubject,
  options: ExportOptions,
): ExportSummary {
  const plan = createExportPlan(state, subject, options);
  const { segments, durationSeconds } = getPlanLayout(plan);
  const rhythms = [...new Set(segments.map(({ rhythm }) => rhythm))];
  const audibleStripIds = new Set<string>();
  const mutedStripIds = new Set<string>();
  for (const rhythm of rhythms) {
    const audibleIds = listAudibleStripIds(rhythm, plan.inputs.mix);
    for (const stripId of listStripIds(rhythm)) {
      (audibleIds.includes(stripId) ? audibleStripIds : mutedStripIds).add(stripId);
    }
  }

  const stemCount = audibleStripIds.size + (state.records.settings.reverb > 0 ? 1 : 0);
  const wavCount = { mix: 1, stems: stemCount, midi: 0 }[options.format];
  const frameCount = Math.round(durationSeconds * options.sampleRate);
  const byteCount = wavCount * getWavByteCount({ ...options, channelCount: 2 }, frameCount);

  function findRefusal(): ExportRefusal | null {
    if (durationSeconds > MAX_EXPORT_MINUTES * 60) return 'tooLong';
    if (byteCount > MAX_EXPORT_BYTES) return 'tooLarge';
    return audibleStripIds.size > 0 && hasHits(plan) ? null : 'silent';
  }

  const playedPartCount = segments.filter(({ section }) => section === 'groove').length;
  return {
    durationSeconds,
    byteCount,
    mutedStripIds: [...mutedStripIds],
    skippedPartCount: plan.song.parts.length - playedPartCount,
    refusal: findRefusal(),
  };
}

function hasHits(plan: ExportPlan): boolean {
  for (const { hits } of iterateBars(plan)) {
    if (hits.length > 0) return true;
  }
  return false;
}
