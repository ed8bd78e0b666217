import { applySoftClip } from '../softClip';
import { getHitGain } from '../voiceRules';
import type { ActiveVoice } from './voiceTracker';

export type StereoChunk = [left: Float32Array, right: Float32Array];

export function createStereoChunk(frameCount: number): StereoChunk {
  return [new Float32Array(frameCount), new Float32Array(frameCount)];
}

/** Adds the part of `voice` that falls in the chunk that starts at `chunkStartFrame`. */
export function addVoice(
  [left, right]: StereoChunk,
  chunkStartFrame: number,
  voice: ActiveVoice,
  sampleRate: number,
): void {
  const { hit, sample, damping } = voice;
  // The equal-power law of the Web Audio API's stereo panner.
  const panAngle = ((hit.rowSound.channel.pan + 1) * Math.PI) / 4;
  const leftGain = getHitGain(hit) * Math.cos(panAngle);
  const rightGain = getHitGain(hit) * Math.sin(panAngle);

  // Indices count frames from the start of the chunk.
  const sampleStartIndex = voice.startFrame - chunkStartFrame;
  const endIndex = Math.min(voice.endFrame - chunkStartFrame, left.length);
  const fadeStart = damping ? damping.startTime * sampleRate - chunkStartFrame : endIndex;
  const fadeLength = (damping?.durationSeconds ?? 0) * sampleRate;
  const sustainEndIndex = Math.min(Math.ceil(fadeStart), endIndex);

  let index = Math.max(0, sampleStartIndex);
  for (; index < sustainEndIndex; index++) {
    const value = sample[index - sampleStartIndex]!;
    left[index]! += value * leftGain;
    right[index]! += value * rightGain;
  }
  for (; index < endIndex; index++) {
    const value = sample[index - sampleStartIndex]! * (1 - (index - fadeStart) / fadeLength);
    left[index]! += value * leftGain;
    right[index]! += value * rightGain;
  }
}

/** The mixer's last stage, in place: master volume, then the soft clipper. */
export function applyMasterStage(chunk: StereoChunk, volumeGain: number): void {
  for (const channel of chunk) {
    const frameCount = channel.length;
    for (let index = 0; index < frameCount; index++) {
      channel[index] = applySoftClip(channel[index]! * volumeGain);
    }
  }
}
