import { OfflineAudioContext } from 'node-web-audio-api';
import type {
  AudioContext,
  AudioNode,
  BufferSourceNode,
  BusNode,
} from '../../../src/ports/audioGraph';
import { SAMPLE_RATE } from '../../../src/library/sounds/sampleRate';
import type { AudioLimits, AudioOutput } from '../../../src/ports/audioOutput';
import type { Ticker } from '../../../src/ports/ticker';
import { mixVoices, type PlayedVoice, type StereoChannels } from './mixVoices';
import { RecordedGain, RecordedPanner, RecordedSource, type DecodedSample } from './recordedNodes';
import { readSample } from '../../../tools/render/sampleFiles';

/**
 * An audio output and ticker on a clock that the caller advances. Voices are summed directly, in
 * time linear in their number, and the sum then passes through the mixer's real audio nodes.
 */
export class OfflineOutput implements AudioOutput, Ticker {
  readonly context: AudioContext & { currentTime: number };
  readonly limits: AudioLimits = {
    lookaheadSeconds: 4,
    minLeadSeconds: 0.012,
    maxQueuedVoiceCount: Infinity,
    sampleCacheBytes: Infinity,
  };
  /** Voices that sounded and have been released. */
  readonly playedVoices: PlayedVoice[] = [];
  protected isActivated = false;
  private readonly busContext: OfflineAudioContext;
  private tick: { callback: () => void; interval: number; nextTime: number } | null = null;
  private mixBus: AudioNode | null = null;

  constructor(durationSeconds: number) {
    const busContext = new OfflineAudioContext(
      2,
      Math.ceil(durationSeconds * SAMPLE_RATE),
      SAMPLE_RATE,
    );
    this.busContext = busContext;
    this.context = {
      currentTime: 0,
      sampleRate: SAMPLE_RATE,
      destination: busContext.destination,
      createBuffer: (...dimensions) => busContext.createBuffer(...dimensions),
      createConvolver: () => busContext.createConvolver(),
      createWaveShaper: () => busContext.createWaveShaper(),
      createBufferSource: () => new RecordedSource(this.context),
      createGain: () => new RecordedGain(),
      createStereoPanner: () => new RecordedPanner(),
    };
  }

  createBus(): BusNode {
    return this.busContext.createGain();
  }

  releaseSource(source: RecordedSource): void {
    source.stop();
    const { buffer, startTime, offsetSeconds, stopTime, destination: envelope } = source;
    const panner = envelope?.destination;
    if (!buffer || !envelope || !panner || stopTime <= startTime) return;
    this.mixBus = panner.destination;
    this.playedVoices.push({
      sample: buffer,
      startTime,
      offsetSeconds,
      stopTime,
      gain: envelope.gain,
      pan: panner.pan.value,
    });
  }

  loadSample(path: string): Promise<DecodedSample> {
    return readSample(path);
  }

  async activate(): Promise<void> {
    this.isActivated = true;
  }

  isActive(): boolean {
    return this.isActivated;
  }

  getHostTimeMs(): number {
    return (this.context.currentTime + this.readHostTimeOffset()) * 1000;
  }

  readHostTimeOffset(): number {
    return 0;
  }

  startTicking(callback: () => void, intervalMs: number): () => void {
    const interval = intervalMs / 1000;
    this.tick = { callback, interval, nextTime: this.context.currentTime + interval };
    return () => {
      this.tick = null;
    };
  }

  /** Moves the clock to `time`, running each tick that is due on the way. */
  advanceClock(time: number): void {
    while (this.tick && this.tick.nextTime <= time) {
      this.context.currentTime = Math.max(this.context.currentTime, this.tick.nextTime);
      this.tick.nextTime = this.context.currentTime + this.tick.interval;
      this.tick.callback();
    }
    this.context.currentTime = time;
  }

  /** Renders `playedVoices`. It can be called once. */
  async renderAudio(): Promise<StereoChannels> {
    const { length } = this.busContext;
    const dryBuffer = this.busContext.createBuffer(2, length, SAMPLE_RATE);
    mixVoices(this.playedVoices, length, SAMPLE_RATE).forEach((channel, channelIndex) =>
      dryBuffer.copyToChannel(channel, channelIndex),
    );
    const drySource: BufferSourceNode = this.busContext.createBufferSource();
    drySource.buffer = dryBuffer;
    if (this.mixBus) drySource.connect(this.mixBus);
    drySource.start(0, 0);
    const rendered = await this.busContext.startRendering();
    return [rendered.getChannelData(0).slice(), rendered.getChannelData(1).slice()];
  }
}
