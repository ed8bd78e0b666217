import { clamp } from '../music/math';
import { isClockRunning, type AudioOutput } from '../ports/audioOutput';
import type { Ticker } from '../ports/ticker';
import type { HostClockMapper } from './hostClockMapper';
import type { OutputActivator } from './outputActivator';
import { resolveSingleSound, type RowSound } from './rhythmSounds';
import type { Sampler } from './sampler';
import type { SoundLoader } from './soundLoader';
import type { TickLoop } from './tickLoop';

export interface NotePlayerDependencies {
  output: AudioOutput;
  ticker: Ticker;
  activator: OutputActivator;
  clockMapper: HostClockMapper;
  loader: SoundLoader;
  sampler: Sampler;
  tickLoop: TickLoop;
}

/** Plays single strokes, whatever the transport is doing. */
export class NotePlayer {
  private strokeCount = 0;

  constructor(private readonly dependencies: NotePlayerDependencies) {}

  /** Plays one stroke as soon as it has loaded. */
  async playSound(soundId: string, midiVelocity: number): Promise<void> {
    const { output, activator } = this.dependencies;
    const rowSound = resolveSingleSound(soundId);
    if (!rowSound) return;
    if (!activator.isReady([rowSound.sound])) await activator.prepareOutput([rowSound.sound]);
    if (output.isActive()) this.playHit(rowSound, midiVelocity, output.context.currentTime);
  }

  /** Makes `playNote` ready: starts the audio clock, and preloads every layer and round robin. */
  prepareForNotes(): void {
    this.dependencies.loader.enableFullPreloading();
    void this.dependencies.activator.activateOutput();
  }

  /**
   * Plays one stroke at once, or at `hostTimeMs` if another app has sent it ahead. It is dropped
   * while the output is not running, because a late note is a wrong note.
   */
  playNote(rowSound: RowSound, midiVelocity: number, hostTimeMs: number): void {
    const { output, ticker, activator, clockMapper } = this.dependencies;
    if (!isClockRunning(output)) return void activator.activateOutput();
    let time = output.context.currentTime;
    if (hostTimeMs > ticker.getHostTimeMs()) {
      clockMapper.updateOffset();
      const dueTime = clockMapper.toAudioTime(hostTimeMs / 1000);
      time = clamp(dueTime, time, time + output.limits.lookaheadSeconds);
    }
    this.playHit(rowSound, midiVelocity, time);
  }

  private playHit(rowSound: RowSound, midiVelocity: number, time: number): void {
    const { sampler, activator, tickLoop } = this.dependencies;
    sampler.playHit({ key: `stroke:${this.strokeCount++}`, time, midiVelocity, rowSound });
    activator.startClock();
    tickLoop.requestTick();
  }
}
