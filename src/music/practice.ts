import type { Bar } from './transport/bar';
import { findTempoChange } from './transport/songOrder';

export interface TempoTrainer {
  stepBpm: number;
  intervalBars: number;
  /** The tempo moves up or down towards this, and then stays. */
  targetBpm: number;
}

/** A repeating cycle of bars that sound, followed by bars that do not. */
export interface SilentBars {
  audibleBarCount: number;
  silentBarCount: number;
}

export interface PracticeOptions {
  hasClick: boolean;
  countInBars: number;
  trainer: TempoTrainer | null;
  silentBars: SilentBars | null;
}

export const NO_PRACTICE: PracticeOptions = {
  hasClick: false,
  countInBars: 0,
  trainer: null,
  silentBars: null,
};

/** Returns the tempo at which `bar` starts, or null if the trainer leaves `currentBpm` unchanged. */
export function findTrainerTempo(
  trainer: TempoTrainer | null,
  bar: Bar,
  currentBpm: number,
): number | null {
  if (!trainer || bar.section !== 'groove' || currentBpm === trainer.targetBpm) return null;
  if (bar.barIndex === 0 || bar.barIndex % trainer.intervalBars !== 0) return null;
  return trainer.targetBpm > currentBpm
    ? Math.min(trainer.targetBpm, currentBpm + trainer.stepBpm)
    : Math.max(trainer.targetBpm, currentBpm - trainer.stepBpm);
}

/** Returns the tempo that a song sets at `bar`, or null. The trainer overrides a song's tempos. */
export function findSongTempo(
  { trainer }: PracticeOptions,
  previousBar: Bar | null,
  bar: Bar,
): number | null {
  return trainer ? null : findTempoChange(previousBar, bar);
}

/** Intros and endings always sound. */
export function isSilentBar(silentBars: SilentBars | null, bar: Bar): boolean {
  if (!silentBars || bar.section !== 'groove') return false;
  const { audibleBarCount, silentBarCount } = silentBars;
  return bar.barIndex % (audibleBarCount + silentBarCount) >= audibleBarCount;
}
