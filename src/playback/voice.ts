import type { AudioBuffer, BufferSourceNode, GainNode } from '../ports/audioGraph';
import type { AudioOutput } from '../ports/audioOutput';
import type { Mixer, RowChannel } from './mixer';

/** One playback of one sample, as data. Times are audio-clock seconds. */
export interface VoiceSpec {
  buffer: AudioBuffer;
  channel: RowChannel;
  gain: number;
  startTime: number;
  /** The part of the sample that is skipped. */
  offsetSeconds: number;
}

export interface Damping {
  startTime: number;
  durationSeconds: number;
}

export function areSpecsEqual(a: VoiceSpec, b: VoiceSpec, toleranceSeconds: number): boolean {
  return (
    a.buffer === b.buffer &&
    a.channel.key === b.channel.key &&
    a.channel.pan === b.channel.pan &&
    a.gain === b.gain &&
    Math.abs(a.startTime - b.startTime) <= toleranceSeconds &&
    Math.abs(a.offsetSeconds - b.offsetSeconds) <= toleranceSeconds
  );
}

/** The audio nodes of one `VoiceSpec`. Constructing it schedules the sound. */
export class Voice {
  damping: Damping | undefined;
  private readonly source: BufferSourceNode;
  private readonly envelope: GainNode;

  constructor(
    readonly spec: VoiceSpec,
    private readonly output: AudioOutput,
    private readonly mixer: Mixer,
  ) {
    this.source = output.context.createBufferSource();
    this.source.buffer = spec.buffer;
    this.envelope = output.context.createGain();
    this.envelope.gain.value = spec.gain;
    this.source.connect(this.envelope);
    this.envelope.connect(mixer.acquirePanBus(spec.channel.pan));
    this.source.start(spec.startTime, spec.offsetSeconds);
  }

  getEndTime(): number {
    const { startTime, buffer, offsetSeconds } = this.spec;
    const sampleEndTime = startTime + buffer.duration - offsetSeconds;
    if (!this.damping) return sampleEndTime;
    return Math.min(sampleEndTime, this.damping.startTime + this.damping.durationSeconds);
  }

  /** Replaces the scheduled fade-out. With undefined, the sample rings to its end. */
  setDamping(damping: Damping | undefined): void {
    if (damping?.startTime === this.damping?.startTime) return;
    const { gain } = this.envelope;
    if (this.damping) gain.cancelScheduledValues(this.damping.startTime);
    if (damping) {
      gain.setValueAtTime(this.spec.gain, damping.startTime);
      gain.linearRampToValueAtTime(0, damping.startTime + damping.durationSeconds);
    }
    this.damping = damping;
  }

  release(): void {
    this.output.releaseSource(this.source);
    this.envelope.disconnect();
    this.mixer.releasePanBus(this.spec.channel.pan);
  }
}
