import type { Sound } from '../library/sounds/types';
import { clampTempo } from '../music/tempo';
import type { TempoSource } from '../music/tempoSource';
import type { TransportCommand } from '../music/transport/commands';
import { getFirstBar, type StartRequest } from '../music/transport/start';
import { getTransportStatus, type TransportStatus } from '../music/transport/status';
import { isClockRunning, type AudioOutput } from '../ports/audioOutput';
import type { Ticker } from '../ports/ticker';
import { CLICK_SOUNDS, type PlanInputs } from './barHits';
import { HostClockMapper } from './hostClockMapper';
import { MidiSender, type MidiOutOptions } from './midiOut/midiSender';
import { Mixer, type MixerLevels } from './mixer';
import { NotePlayer } from './notePlayer';
import { OutputActivator } from './outputActivator';
import { Playhead } from './playhead';
import { listSounds } from './rhythmSounds';
import { Sampler } from './sampler';
import { Scheduler } from './scheduler';
import { SoundLoader } from './soundLoader';
import { TempoFollower } from './tempoFollower';
import { TickLoop } from './tickLoop';

/** The reported tempo ignores smaller changes of an external one, so that it does not flicker. */
const TEMPO_HYSTERESIS_BPM = 0.7;

export interface PlayerStatus extends TransportStatus {
  /** True while a start is waiting for samples or for the audio device. */
  isStarting: boolean;
  /** True while an external clock sets the tempo, whether playing or not. */
  isFollowing: boolean;
  /** The tempo being played, rounded. A song, the trainer or an external clock can change it. */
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
  /** Reports that the platform will not start audio before the user touches the app. */
  onAudioBlockedChange(isBlocked: boolean): void;
  onError(error: PlayerError): void;
}

/** The interface of the playback layer. */
export class Player {
  readonly playhead: Playhead;
  readonly notes: NotePlayer;
  private readonly output: AudioOutput;
  private readonly mixer: Mixer;
  private readonly loader: SoundLoader;
  private readonly activator: OutputActivator;
  private readonly tickLoop: TickLoop;
  private readonly sampler: Sampler;
  private readonly clockMapper: HostClockMapper;
  private readonly follower: TempoFollower;
  private readonly midiSender: MidiSender;
  private readonly scheduler: Scheduler;
  private bpm: number;
  private inputs: PlanInputs;
  private pendingStart: StartRequest | null = null;
  private lastStatusJson = '';

  constructor(private readonly options: PlayerOptions) {
    const { output, ticker } = options;
    this.output = output;
    this.bpm = options.bpm;
    this.inputs = options.inputs;
    this.mixer = new Mixer(output, options.levels);
    this.loader = new SoundLoader(output, {
      onPrimarySampleSettled: () => this.scheduler.invalidateVoices(),
      onError: (sound) => options.onError({ type: 'sampleLoadFailed', soundId: sound.id }),
    });
    this.activator = new OutputActivator(output, this.loader, {
      onBlockedChange: options.onAudioBlockedChange,
      onUnavailable: () => options.onError({ type: 'audioUnavailable' }),
    });
    this.tickLoop = new TickLoop(ticker, () => this.handleTick());
    this.sampler = new Sampler(output, this.mixer, this.loader.cache);
    this.clockMapper = new HostClockMapper(output, ticker);
    this.follower = new TempoFollower(this.clockMapper);
    this.midiSender = new MidiSender(this.clockMapper);
    this.scheduler = new Scheduler(output, this.sampler, this.follower, this.tickLoop);
    this.playhead = new Playhead({
      getBarPosition: () => this.scheduler.getPosition(),
      getSettings: () => this.inputs.settings,
      getHostTimeMs: () => ticker.getHostTimeMs(),
    });
    const { activator, clockMapper, loader, sampler, tickLoop } = this;
    this.notes = new NotePlayer({
      output,
      ticker,
      activator,
      clockMapper,
      loader,
      sampler,
      tickLoop,
    });
    output.addInterruptionListener?.(() => this.stop());
  }

  /**
   * Replaces whatever is playing. It starts synchronously if samples and device are ready. With
   * `usesSourcePosition`, it joins the position of the tempo source, as MIDI Start and Continue do.
   */
  async start(request: StartRequest, usesSourcePosition = false): Promise<void> {
    const rhythm = getFirstBar(request, this.inputs.repertoire)?.rhythm;
    const sounds = [...listSounds(rhythm ? [rhythm] : []), ...this.listClickSounds()];
    this.pendingStart = request;
    if (!this.activator.isReady(sounds)) {
      this.scheduler.stop();
      this.publishChanges();
      await this.activator.prepareOutput(sounds);
      if (this.pendingStart !== request) return;
    }
    this.pendingStart = null;
    // The rhythm or song may have been edited or deleted during the wait.
    const firstBar = getFirstBar(request, this.inputs.repertoire);
    if (firstBar && this.output.isActive()) {
      if (this.usesHostClock()) this.clockMapper.updateOffset();
      this.scheduler.start(firstBar, this.bpm, this.inputs, usesSourcePosition);
    }
    this.activator.startClock();
    this.publishChanges();
  }

  stop(): void {
    this.pendingStart = null;
    this.scheduler.stop();
    this.publishChanges();
  }

  sendCommand(command: TransportCommand): void {
    this.scheduler.sendCommand(command, this.inputs.repertoire);
    this.publishChanges();
  }

  /** While an external clock is followed, this is a request that the clock may ignore. */
  setTempo(bpm: number): void {
    if (bpm === this.bpm) return;
    this.bpm = bpm;
    this.follower.requestTempo(bpm);
    this.scheduler.setTempo(bpm);
    if (!this.follower.hasSource()) return;
    this.lastStatusJson = '';
    this.followTempoSource();
  }

  setTempoSource(source: TempoSource): void {
    this.follower.setSource(source);
    this.startListening();
    this.followTempoSource();
  }

  /** Has no effect if another source has replaced `source`. */
  removeTempoSource(source: TempoSource): void {
    if (!this.follower.isSource(source)) return;
    this.follower.setSource(null);
    this.followTempoSource();
  }

  /** Reads the tempo source now instead of on the next tick, for example after a tempo event. */
  followTempoSource(): void {
    this.clockMapper.updateOffset();
    if (isClockRunning(this.output)) this.scheduler.followTempoSource();
    this.publishChanges();
  }

  setMidiOut(options: MidiOutOptions | null): void {
    this.midiSender.setOptions(options);
    if (options) this.startListening();
  }

  /** Sets the output latency that the platform does not report. It moves MIDI out and sync. */
  setExtraLatency(latencyMs: number): void {
    this.clockMapper.extraLatencySeconds = latencyMs / 1000;
  }

  setInputs(inputs: PlanInputs): void {
    this.inputs = inputs;
    this.scheduler.setInputs(inputs);
  }

  setLevels(levels: MixerLevels): void {
    this.mixer.setLevels(levels);
  }

  /** Loads sounds in the background. `standbySounds` yield when memory is short. */
  preloadSounds(activeSounds: Sound[], standbySounds: Sound[]): void {
    this.loader.preloadSounds([...this.listClickSounds(), ...activeSounds], standbySounds);
  }

  private listClickSounds(): Sound[] {
    const { hasClick, countInBars } = this.inputs.practice;
    return hasClick || countInBars > 0 ? CLICK_SOUNDS : [];
  }

  private usesHostClock(): boolean {
    return this.follower.hasSource() || this.midiSender.isEnabled();
  }

  /** The offset between the two clocks can be measured only while the audio clock runs. */
  private startListening(): void {
    if (!isClockRunning(this.output)) void this.activator.activateOutput();
    this.tickLoop.requestTick();
  }

  /** Returns the seconds until the next tick is due, or null if there is nothing left to do. */
  private handleTick(): number | null {
    // A change of output device can halt the clock without an interruption event.
    if (!this.output.isActive()) this.scheduler.stop();
    this.scheduler.finishEnding();
    if (this.usesHostClock()) this.followTempoSource();
    else this.publishChanges();
    this.scheduler.refillVoices();
    this.sampler.releaseEndedVoices();
    this.loader.enableFullPreloading();

    if (this.usesHostClock()) return 0;
    const isIdle = !this.scheduler.getPosition() && !this.sampler.hasVoices();
    return isIdle || !this.output.isActive() ? null : this.scheduler.getSecondsUntilTick();
  }

  /** Brings MIDI out, the playhead and the store up to date. */
  private publishChanges(): void {
    const position = this.scheduler.getPosition();
    const bars = position && isClockRunning(this.output) ? this.scheduler.bars : null;
    this.midiSender.sendDueMessages(bars, this.output.context.currentTime);
    this.playhead.updatePosition();

    const sourceBpm = this.follower.readTempo();
    const playedBpm = sourceBpm ?? position?.timeline.bpm ?? this.bpm;
    if (Math.abs(playedBpm - this.bpm) > TEMPO_HYSTERESIS_BPM) this.bpm = clampTempo(playedBpm);
    const isAudition =
      this.pendingStart?.type === 'rhythm' && this.pendingStart.section === 'audition';
    const status: PlayerStatus = {
      ...getTransportStatus(position?.bar ?? null),
      isStarting: this.pendingStart !== null && !isAudition,
      isFollowing: sourceBpm !== null,
      bpm: this.bpm,
    };
    const statusJson = JSON.stringify(status);
    if (statusJson === this.lastStatusJson) return;
    this.lastStatusJson = statusJson;
    this.options.onStatusChange(status);
  }
}
