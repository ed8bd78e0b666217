import { getLayerIndex } from '../../music/velocity';
import type { TimedHit } from '../barQueue';
import { getSamplePath } from '../sampleSelection';
import { getLayerKey, getNextRoundRobin, getStartFrame } from '../voiceRules';
import { iterateBars, type ExportPlan } from './exportPlan';

export interface PlannedVoice {
  hit: TimedHit;
  samplePath: string;
  /** Negative where the lead-in precedes the first downbeat. */
  startFrame: number;
}

/** The voices of one pass through a plan, in the order of their hits. */
export function* iterateVoices(
  plan: ExportPlan,
  sampleRate: number,
): Generator<PlannedVoice, void> {
  const lastRoundRobins = new Map<string, number>();
  for (const { hits } of iterateBars(plan)) {
    for (const hit of hits) {
      const layerKey = getLayerKey(hit);
      const roundRobinIndex = getNextRoundRobin(lastRoundRobins, layerKey);
      lastRoundRobins.set(layerKey, roundRobinIndex);
      const layerIndex = getLayerIndex(hit.midiVelocity);
      const samplePath = getSamplePath(hit.rowSound.sound, layerIndex, roundRobinIndex);
      yield { hit, samplePath, startFrame: getStartFrame(hit, sampleRate) };
    }
  }
}

/**
 * Repeats a plan every `loopFrameCount` frames, from `firstFrame`, a negative multiple of that.
 * It includes the pass after the one at frame 0, whose lead-ins and damping reach back into it.
 */
export function* iterateLoopVoices(
  plan: ExportPlan,
  sampleRate: number,
  loopFrameCount: number,
  firstFrame: number,
): Generator<PlannedVoice, void> {
  for (let offset = firstFrame; offset <= loopFrameCount; offset += loopFrameCount) {
    for (const { hit, samplePath, startFrame } of iterateVoices(plan, sampleRate)) {
      const time = hit.time + offset / sampleRate;
      yield { hit: { ...hit, time }, samplePath, startFrame: startFrame + offset };
    }
  }
}
