import { getStripId } from '../instrumentMix';
import { getReverbGain, getVolumeGain, type MixerLevels } from '../mixer';
import { getImpulseFrameCount } from '../roomImpulse';
import { getPlanLayout, type ExportPlan } from './exportPlan';
import type { ExportTask } from './exportTask';
import { iterateLoopVoices, iterateVoices, type PlannedVoice } from './plannedVoices';
import { getChunkFrameCount, RoomConvolver } from './roomConvolver';
import { SampleStore } from './sampleStore';
import { addVoice, applyMasterStage, createStereoChunk, type StereoChunk } from './stereoChunk';
import { VoiceTracker } from './voiceTracker';

/** Below the soft clipper's knee, the strips and the reverb sum to the mix. */
export type AudioBus = { type: 'mix' } | { type: 'reverb' } | { type: 'strip'; stripId: string };

export interface AudioSettings extends MixerLevels {
  sampleRate: number;
}

/** What a file's header needs before its first frame is rendered. */
export interface AudioExtent {
  /** The length of every bus. */
  frameCount: number;
  /** The end of the last voice's reverb in a single pass. In a loop it may exceed `frameCount`. */
  tailEndFrame: number;
  /** The mixer strips that sound. */
  stripIds: string[];
}

/**
 * Computes what the sampler and the mixer would play, in chunks of constant size. It sums arrays,
 * because an `OfflineAudioContext` with thousands of voices is no faster than real time.
 */
export class AudioRenderer {
  private readonly samples: SampleStore;
  private readonly chunkFrameCount: number;
  private readonly reverbFrameCount: number;

  constructor(
    private readonly plan: ExportPlan,
    private readonly settings: AudioSettings,
    private readonly task: ExportTask,
  ) {
    const { sampleRate, reverb } = settings;
    this.samples = new SampleStore(sampleRate, task);
    this.chunkFrameCount = getChunkFrameCount(sampleRate);
    this.reverbFrameCount = reverb > 0 ? getImpulseFrameCount(sampleRate) : 0;
  }

  /** Passes through the plan without mixing. It loads every sample, so a missing one fails early. */
  async measureExtent(): Promise<AudioExtent> {
    const { plan, chunkFrameCount } = this;
    const { sampleRate } = this.settings;
    const tracker = new VoiceTracker(iterateVoices(plan, sampleRate), this.samples, sampleRate);
    const stripIds = new Set<string>();
    let voicesEndFrame = 0;
    for (let endFrame = chunkFrameCount; tracker.hasVoices(); endFrame += chunkFrameCount) {
      for (const voice of await tracker.advanceTo(endFrame)) {
        if (voice.endFrame > endFrame) continue;
        voicesEndFrame = Math.max(voicesEndFrame, voice.endFrame);
        stripIds.add(getVoiceStripId(voice));
      }
      await this.task.yieldIfDue();
    }
    const barsFrameCount = Math.round(getPlanLayout(plan).durationSeconds * sampleRate);
    const tailEndFrame = voicesEndFrame + this.reverbFrameCount;
    const frameCount = plan.isLoop ? barsFrameCount : Math.max(barsFrameCount, tailEndFrame);
    return { frameCount, tailEndFrame, stripIds: [...stripIds] };
  }

  /** Calls `onChunk` with consecutive chunks of `extent.frameCount` frames in all. */
  async renderBus(
    bus: AudioBus,
    extent: AudioExtent,
    onChunk: (chunk: StereoChunk) => Promise<void> | void,
  ): Promise<void> {
    const { plan, settings, task, chunkFrameCount } = this;
    const { sampleRate } = settings;
    const { frameCount, tailEndFrame } = extent;
    const hasReverb = bus.type !== 'strip' && settings.reverb > 0;
    const convolver = hasReverb
      ? await RoomConvolver.create(sampleRate, getReverbGain(settings), task)
      : null;

    // A loop starts with what earlier passes leave ringing, and with the reverb of its own lead-ins.
    const preRollFrameCount = Math.max(1, tailEndFrame - frameCount);
    const firstFrame = plan.isLoop ? -roundUp(preRollFrameCount, frameCount) : 0;
    const voices = plan.isLoop
      ? iterateLoopVoices(plan, sampleRate, frameCount, firstFrame)
      : iterateVoices(plan, sampleRate);
    const tracker = new VoiceTracker(filterVoices(voices, bus), this.samples, sampleRate);

    const firstChunkFrame = -roundUp(-firstFrame, chunkFrameCount);
    for (let startFrame = firstChunkFrame; startFrame < frameCount; startFrame += chunkFrameCount) {
      const endFrame = Math.min(startFrame + chunkFrameCount, frameCount);
      await task.yieldIfDue();
      const activeVoices = await tracker.advanceTo(endFrame);
      if (endFrame <= -this.reverbFrameCount) continue;

      const dry = createStereoChunk(endFrame - startFrame);
      for (const voice of activeVoices) {
        addVoice(dry, startFrame, voice, sampleRate);
        await task.yieldIfDue();
      }
      const output = bus.type === 'reverb' ? createStereoChunk(endFrame - startFrame) : dry;
      await convolver?.addReverb(dry, output);
      if (startFrame < 0) continue;

      applyMasterStage(output, getVolumeGain(settings));
      await task.yieldIfDue();
      await onChunk(output);
    }
  }
}

function* filterVoices(
  voices: Iterable<PlannedVoice>,
  bus: AudioBus,
): Generator<PlannedVoice, void> {
  for (const voice of voices) {
    if (bus.type !== 'strip' || getVoiceStripId(voice) === bus.stripId) yield voice;
  }
}

function getVoiceStripId({ hit }: PlannedVoice): string {
  return getStripId(hit.rowSound.sound.instrumentId);
}

function roundUp(value: number, multiple: number): number {
  return Math.ceil(value / multiple) * multiple;
}
