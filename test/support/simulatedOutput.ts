import { SAMPLE_RATE } from '../../src/library/sounds/sampleRate';
import { SOUNDS } from '../../src/library/sounds/catalog';
import type { Sound } from '../../src/library/sounds/types';
import { OfflineOutput } from './offlineAudio/offlineOutput';
import type { DecodedSample, RecordedSource } from './offlineAudio/recordedNodes';

const SAMPLE_SECONDS = 1;

const SOUNDS_BY_PATH = new Map(
  SOUNDS.flatMap((sound) => sound.samples.map((path) => [path, sound])),
);

export interface ImpulseSample extends DecodedSample {
  path: string;
  sound: Sound;
}

/** An offline output whose samples are single impulses at the end of each sound's lead-in. */
export class SimulatedOutput extends OfflineOutput {
  readonly loadedPaths: string[] = [];
  readonly failingSoundIds = new Set<string>();
  readonly liveSources = new Set<unknown>();
  createdSourceCount = 0;
  private interruptionListener = () => {};

  constructor(renderSeconds = 0.1) {
    super(renderSeconds);
    const { createBufferSource } = this.context;
    this.context.createBufferSource = () => {
      const source = createBufferSource();
      this.liveSources.add(source);
      this.createdSourceCount++;
      return source;
    };
  }

  override releaseSource(source: RecordedSource) {
    this.liveSources.delete(source);
    super.releaseSource(source);
  }

  override async loadSample(path: string): Promise<ImpulseSample> {
    const sound = SOUNDS_BY_PATH.get(path)!;
    if (this.failingSoundIds.has(sound.id)) throw new Error(`Cannot read ${path}`);
    this.loadedPaths.push(path);
    const data = new Float32Array(Math.round(sound.leadInSeconds * SAMPLE_RATE) + 1);
    data[data.length - 1] = 0.25;
    return {
      path,
      sound,
      duration: SAMPLE_SECONDS,
      length: SAMPLE_SECONDS * SAMPLE_RATE,
      numberOfChannels: 1,
      getChannelData: () => data,
      copyToChannel: () => {},
    };
  }

  addInterruptionListener(listener: () => void) {
    this.interruptionListener = listener;
  }

  /** The output stops without an event, as after some route changes. */
  loseDevice() {
    this.isActivated = false;
  }

  sendInterruption() {
    this.loseDevice();
    this.interruptionListener();
  }

  advanceBy(seconds: number) {
    this.advanceClock(this.context.currentTime + seconds);
  }

  /** Moves the clock without running ticks, as a blocked JavaScript thread does. */
  stallFor(seconds: number) {
    this.context.currentTime += seconds;
  }

  /** The released voices in time order. `time` is when each one's impulse sounded. */
  listPlayedHits() {
    return this.playedVoices
      .map((voice) => {
        const { path, sound } = voice.sample as ImpulseSample;
        return {
          time: voice.startTime - voice.offsetSeconds + sound.leadInSeconds,
          soundId: sound.id,
          path,
          voice,
        };
      })
      .sort((a, b) => a.time - b.time);
  }
}

/** Lets pending promise callbacks run, such as simulated sample loads. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
