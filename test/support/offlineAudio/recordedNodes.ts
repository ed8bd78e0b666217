/** Audio nodes that record what is scheduled on them, for `mixVoices` to render afterwards. */
import type {
  AudioBuffer,
  AudioNode,
  AudioParam,
  BufferSourceNode,
} from '../../../src/ports/audioGraph';

export interface DecodedSample extends AudioBuffer {
  getChannelData(channelIndex: number): Float32Array;
}

interface Breakpoint {
  time: number;
  value: number;
  isRamp: boolean;
}

export class RecordedParam implements AudioParam {
  value = 0;
  /** In time order. */
  private breakpoints: Breakpoint[] = [];

  setValueAtTime(value: number, time: number): void {
    this.breakpoints.push({ time, value, isRamp: false });
  }

  linearRampToValueAtTime(value: number, endTime: number): void {
    this.breakpoints.push({ time: endTime, value, isRamp: true });
  }

  cancelScheduledValues(startTime: number): void {
    this.breakpoints = this.breakpoints.filter(({ time }) => time < startTime);
  }

  getValueAtTime(time: number): number {
    let previous = { time: 0, value: this.value };
    for (const next of this.breakpoints) {
      if (next.time > time) {
        const progress = next.isRamp ? (time - previous.time) / (next.time - previous.time) : 0;
        return previous.value + (next.value - previous.value) * progress;
      }
      previous = next;
    }
    return previous.value;
  }
}

class RecordedNode<Destination extends AudioNode> implements AudioNode {
  destination: Destination | null = null;

  connect(destination: Destination): void {
    this.destination = destination;
  }

  disconnect(): void {
    this.destination = null;
  }
}

export class RecordedPanner extends RecordedNode<AudioNode> {
  readonly pan = new RecordedParam();
}

export class RecordedGain extends RecordedNode<RecordedPanner> {
  readonly gain = new RecordedParam();
}

export class RecordedSource extends RecordedNode<RecordedGain> implements BufferSourceNode {
  buffer: DecodedSample | null = null;
  startTime = Infinity;
  offsetSeconds = 0;
  stopTime = Infinity;

  constructor(private readonly clock: { readonly currentTime: number }) {
    super();
  }

  /** As on a device, a start time in the past plays late. */
  start(time: number, offset: number): void {
    this.startTime = Math.max(time, this.clock.currentTime);
    this.offsetSeconds = offset;
  }

  stop(): void {
    this.stopTime = this.clock.currentTime;
  }
}
