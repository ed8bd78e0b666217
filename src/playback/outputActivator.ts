import type { Sound } from '../library/sounds/types';
import { isClockRunning, type AudioOutput } from '../ports/audioOutput';
import type { SoundLoader } from './soundLoader';

/** A browser that takes longer to start audio is waiting for a tap. */
const ACTIVATION_TIMEOUT_MS = 1500;

export interface ActivationListeners {
  onBlockedChange(isBlocked: boolean): void;
  onUnavailable(): void;
}

/** Starts the audio device, and waits for the samples that the first voices need. */
export class OutputActivator {
  constructor(
    private readonly output: AudioOutput,
    private readonly loader: SoundLoader,
    private readonly listeners: ActivationListeners,
  ) {}

  isReady(sounds: Sound[]): boolean {
    return this.output.isActive() && this.loader.arePlayable(sounds);
  }

  /** Resolves also on failure, which it reports to the listener. */
  async prepareOutput(sounds: Sound[]): Promise<void> {
    await Promise.all([this.activateOutput(), this.loader.loadPrimarySamples(sounds)]);
    if (!this.output.isActive()) this.listeners.onUnavailable();
  }

  /** Call it once the first voices are queued, so that the clock cannot overtake them. */
  startClock(): void {
    if (this.output.isActive() && !isClockRunning(this.output)) void this.prepareOutput([]);
  }

  async activateOutput(): Promise<void> {
    const timer = setTimeout(() => this.listeners.onBlockedChange(true), ACTIVATION_TIMEOUT_MS);
    await Promise.allSettled([this.output.activate()]);
    clearTimeout(timer);
    this.listeners.onBlockedChange(false);
  }
}
