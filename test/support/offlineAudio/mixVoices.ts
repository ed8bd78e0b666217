import type { DecodedSample, RecordedParam } from './recordedNodes';

export interface PlayedVoice {
  sample: DecodedSample;
  startTime: number;
  offsetSeconds: number;
  stopTime: number;
  gain: RecordedParam;
  pan: number;
}

export type StereoChannels = [Float32Array<ArrayBuffer>, Float32Array<ArrayBuffer>];

/** Sums mono voices into two channels, with the Web Audio API's equal-power pan law. */
export function mixVoices(
  voices: PlayedVoice[],
  frameCount: number,
  sampleRate: number,
): StereoChannels {
  const left = new Float32Array(frameCount);
  const right = new Float32Array(frameCount);
  for (const voice of voices) {
    const data = voice.sample
      .getChannelData(0)
      .subarray(Math.round(voice.offsetSeconds * sampleRate));
    const startFrame = Math.round(voice.startTime * sampleRate);
    const endFrame = Math.min(startFrame + data.length, voice.stopTime * sampleRate, frameCount);
    const leftGain = Math.cos(((voice.pan + 1) * Math.PI) / 4);
    const rightGain = Math.sin(((voice.pan + 1) * Math.PI) / 4);
    for (let frame = startFrame; frame < endFrame; frame++) {
      const value = data[frame - startFrame]! * voice.gain.getValueAtTime(frame / sampleRate);
      left[frame]! += value * leftGain;
      right[frame]! += value * rightGain;
    }
  }
  return [left, right];
}
