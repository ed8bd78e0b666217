import { SOUNDS } from '../../library/sounds/catalog';
import type { Damping } from '../voice';
import { listDampings } from '../voiceRules';
import type { PlannedVoice } from './plannedVoices';
import type { SampleStore } from './sampleStore';

const MAX_LEAD_IN_SECONDS = Math.max(...SOUNDS.map(({ leadInSeconds }) => leadInSeconds));

export interface ActiveVoice extends PlannedVoice {
  sample: Float32Array;
  damping: Damping | undefined;
  /** The first silent frame. A later hit that damps the voice can still lower it. */
  endFrame: number;
}

/** Follows which voices sound while the output advances in chunks. */
export class VoiceTracker {
  private activeVoices: ActiveVoice[] = [];
  private next: IteratorResult<PlannedVoice, void>;

  constructor(
    private readonly plannedVoices: Iterator<PlannedVoice, void>,
    private readonly samples: SampleStore,
    private readonly sampleRate: number,
  ) {
    this.next = plannedVoices.next();
  }

  hasVoices(): boolean {
    return !this.next.done || this.activeVoices.length > 0;
  }

  /** Returns the voices that may sound between the previous call's `endFrame` and this one. */
  async advanceTo(endFrame: number): Promise<ActiveVoice[]> {
    const newVoices = this.takeVoices(endFrame / this.sampleRate + MAX_LEAD_IN_SECONDS);
    const samples = await this.samples.loadSamples(newVoices.map(({ samplePath }) => samplePath));
    const voices = [
      ...this.activeVoices,
      ...newVoices.map((voice, index) => activateVoice(voice, samples[index]!)),
    ];
    this.applyDampings(voices);
    this.activeVoices = voices.filter((voice) => voice.endFrame > endFrame);
    return voices;
  }

  private takeVoices(endTime: number): PlannedVoice[] {
    const voices: PlannedVoice[] = [];
    while (!this.next.done && this.next.value.hit.time <= endTime) {
      voices.push(this.next.value);
      this.next = this.plannedVoices.next();
    }
    return voices;
  }

  private applyDampings(voices: ActiveVoice[]): void {
    listDampings(voices.map(({ hit }) => hit)).forEach((damping, index) => {
      const voice = voices[index]!;
      if (!damping || voice.damping) return;
      const fadeEndTime = damping.startTime + damping.durationSeconds;
      voice.damping = damping;
      voice.endFrame = Math.min(voice.endFrame, Math.ceil(fadeEndTime * this.sampleRate));
    });
  }
}

function activateVoice(
  { hit, samplePath, startFrame }: PlannedVoice,
  sample: Float32Array,
): ActiveVoice {
  const endFrame = startFrame + sample.length;
  return { hit, samplePath, startFrame, sample, damping: undefined, endFrame };
}
