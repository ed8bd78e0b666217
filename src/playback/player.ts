import type { Sound } from '../library/sounds/types';
import type { Rhythm } from '../music/rhythm';
import type { TransportCommand } from '../music/transport/commands';
import { getFirstBar, type StartRequest } from '../music/transport/start';
import { getTransportStatus, type TransportStatus } from '../music/transport/status';
import type { AudioOutput } from '../ports/audioOutput';
import type { Ticker } from '../ports/ticker';
import type { PlanInputs } from './barQueue';
import { Mixer, type MixerLevels } from './mixer';
import { Playhead } from './playhead';
import { listSounds, resolveRowSound } from './rhythmSounds';
import { Sampler } from './sampler';
import { Scheduler } from './scheduler';
import { SoundLoader } from './soundLoader';

const TICK_INTERVAL_MS = 40;
/** Keeps single sounds off the buses of the rhythm's rows, so that they do not damp it. */
const SINGLE_SOUND_ROW_INDEX = -1;

export interface PlayerStatus extends TransportStatus {
  /** True while a start is waiting for samples or for the audio device. */
  isStarting: boolean;
  /** The tempo being played, which a song can change. */
  bpm: number;
}

export type PlayerError =
  { type: 'sampleLoadFailed'; soundId: string } | { type: 'audioUnavailable' };

export interface PlayerOptions {
  output: AudioOutput;
  ticker: Ticker;
  bpm: number;
  inputs: PlanInputs;
  levels: MixerLevels;
  onStatusChange(status: PlayerStatus): void;
  onError(error: PlayerError): void;
}

/** The interface of the playback layer. */
export class Player {
  readonly playhead = new Playhead(
    () => this.scheduler.getPosition(),
    () => this.inputs.settings,
  );
  private readonly output: AudioOutput;
  private readonly mixer: Mixer;
  private readonly loader: SoundLoader;
  private readonly sampler: Sampler;
  private readonly scheduler: Scheduler;
  private bpm: number;
  private inputs: PlanInputs;
  private pendingStart: StartRequest | null = null;
  private stopTicker: (() => void) | null = null;
  private lastStatusJson = '';

  constructor(private readonly options: PlayerOptions) {
    const { output } = options;
    this.output = output;
    this.bpm = options.bpm;
    this.inputs = options.inputs;
    this.mixer = new Mixer(output, options.levels);
    this.loader = new SoundLoader(output, {
      onSampleSettled: () => this.scheduler.invalidateVoices(),
      onError: (sound) => options.onError({ type: 'sampleLoadFailed', soundId: sound.id }),
    });
    this.sampler = new Sampler(output, this.mixer, this.loader.cache);
    this.scheduler = new Scheduler(output, this.sampler);
    output.addInterruptionListener?.(() => this.stop());
  }

  /** Replaces whatever is playing. It starts synchronously if samples and device are ready. */
  async start(request: StartRequest): Promise<void> {
    const rhythm = getFirstBar(request, this.inputs.repertoire)?.rhythm;
    const sounds = listSounds(rhythm ? [rhythm] : []);
    this.pendingStart = request;
    if (!this.isReady(sounds)) {
      this.scheduler.stop();
      this.publishStatus();
      await this.prepareOutput(sounds);
      if (this.pendingStart !== request) return;
    }
    this.pendingStart = null;
    // The rhythm or song may have been edited or deleted during the wait.
    const firstBar = getFirstBar(request, this.inputs.repertoire);
    if (firstBar && this.output.isActive()) this.scheduler.start(firstBar, this.bpm, this.inputs);
    this.startClocks();
    this.publishStatus();
  }

  stop(): void {
    this.pendingStart = null;
    this.scheduler.stop();
    this.publishStatus();
  }

  sendCommand(command: TransportCommand): void {
    this.scheduler.sendCommand(command);
    this.publishStatus();
  }

  /** Plays one stroke now, whatever the transport is doing. */
  async playSound(soundId: string, midiVelocity: number): Promise<void> {
    const rowSound = resolveRowSound({ soundId }, SINGLE_SOUND_ROW_INDEX, null);
    if (!rowSound) return;
    if (!this.isReady([rowSound.sound])) await this.prepareOutput([rowSound.sound]);
    if (!this.output.isActive()) return;
    const time = this.output.context.currentTime;
    this.sampler.playHit({ key: `${soundId}:${time}`, time, midiVelocity, rowSound });
    this.startClocks();
  }

  setTempo(bpm: number): void {
    if (bpm === this.bpm) return;
    this.bpm = bpm;
    this.scheduler.setTempo(bpm);
  }

  setInputs(inputs: PlanInputs): void {
    this.inputs = inputs;
    this.scheduler.setInputs(inputs);
  }

  setLevels(levels: MixerLevels): void {
    this.mixer.setLevels(levels);
  }

  /** Loads the rhythms in the background. `activeRhythms` has priority in the cache. */
  preloadRhythms(activeRhythms: Rhythm[], standbyRhythms: Rhythm[]): void {
    this.loader.preloadSounds([listSounds(activeRhythms), listSounds(standbyRhythms)]);
  }

  /** Resolves when every layer and round robin of `rhythm` has loaded or failed. */
  loadRhythm(rhythm: Rhythm): Promise<void> {
    return this.loader.loadAllSamples(listSounds([rhythm]));
  }

  private isReady(sounds: Sound[]): boolean {
    return this.output.isActive() && this.loader.arePlayable(sounds);
  }

  private async prepareOutput(sounds: Sound[]): Promise<void> {
    await Promise.allSettled([this.output.activate(), this.loader.loadPrimarySamples(sounds)]);
    if (!this.output.isActive()) this.options.onError({ type: 'audioUnavailable' });
  }

  /** Called once the first voices are queued, so that the clock cannot overtake them. */
  private startClocks(): void {
    if (this.output.isActive() && this.output.context.currentTime === 0)
      void this.prepareOutput([]);
    this.stopTicker ??= this.options.ticker.startTicking(() => this.handleTick(), TICK_INTERVAL_MS);
  }

  private handleTick(): void {
    // A change of output device can halt the clock without an interruption event.
    if (!this.output.isActive()) this.scheduler.stop();
    this.scheduler.refillVoices();
    this.sampler.releaseEndedVoices();
    this.loader.enableFullPreloading();
    this.publishStatus();

    const isIdle = !this.scheduler.getPosition() && !this.sampler.hasVoices();
    if (isIdle || !this.output.isActive()) {
      this.stopTicker?.();
      this.stopTicker = null;
    }
  }

  private publishStatus(): void {
    this.playhead.updatePosition();
    const position = this.scheduler.getPosition();
    this.bpm = position?.bpm ?? this.bpm;
    const isAudition =
      this.pendingStart?.type === 'rhythm' && this.pendingStart.section === 'audition';
    const status: PlayerStatus = {
      ...getTransportStatus(position?.bar ?? null),
      isStarting: this.pendingStart !== null && !isAudition,
      bpm: this.bpm,
    };
    const statusJson = JSON.stringify(status);
    if (statusJson === this.lastStatusJson) return;
    this.lastStatusJson = statusJson;
    this.options.onStatusChange(status);
  }
}
