import { clamp } from '../music/math';
import { refreshBar } from '../music/transport/advance';
import type { Bar } from '../music/transport/bar';
import { applyCommand, type TransportCommand } from '../music/transport/commands';
import { findTempoChange } from '../music/transport/songOrder';
import type { AudioOutput } from '../ports/audioOutput';
import { BarQueue, type BarPosition, type PlanInputs } from './barQueue';
import type { Sampler } from './sampler';

/** Time allowed for replacing the nearest voices after a change. */
const REPLACEMENT_BUDGET_SECONDS = 0.004;

/** Voices due within this time are replaced in a pass of their own, before all the others. */
const URGENT_WINDOW_SECONDS = 0.12;

/**
 * A change shortens the lookahead, so that a moving slider does not rebuild seconds of voices for
 * each value. It drops to a multiple of the time since the previous change, then grows back.
 */
const MIN_REDUCED_LOOKAHEAD_SECONDS = 0.4;
const MAX_REDUCED_LOOKAHEAD_SECONDS = 1.2;
const LOOKAHEAD_PER_IDLE_SECOND = 8;

/** Voices are added in batches, once this share of the lookahead has been played. */
const REFILL_SHARE = 0.08;

/** Queues voices far ahead of the audio clock, and replaces them whenever the plan changes. */
export class Scheduler {
  private bars: BarQueue | null = null;
  private runCount = 0;
  private queuedUntil = 0;
  private lastChangeTime = -Infinity;
  private reducedLookahead = 0;

  constructor(
    private readonly output: AudioOutput,
    private readonly sampler: Sampler,
  ) {}

  /** Returns the position being heard, or null when stopped. */
  getPosition(): BarPosition | null {
    return this.bars?.advanceTo(this.getTime()) ?? null;
  }

  /** A song's own tempo takes precedence over `defaultBpm`. */
  start(firstBar: Bar, defaultBpm: number, inputs: PlanInputs): void {
    this.stop();
    const bpm = firstBar.song?.tempo ?? defaultBpm;
    this.bars = new BarQueue(this.runCount++, firstBar, bpm, inputs);
    // The clock is read after planning. One that has not started cannot pass the downbeat.
    const now = this.getTime();
    const startTime = now === 0 ? 0 : now + this.output.limits.minLeadSeconds;
    this.bars.setStartTime(startTime);
    this.replaceVoices(() => startTime);
  }

  stop(): void {
    this.bars = null;
    this.sampler.stopVoices();
  }

  sendCommand(command: TransportCommand): void {
    const position = this.getPosition();
    if (!position) return;
    this.bars?.setCurrentBar(applyCommand(position.bar, command, position.beat));
    this.replaceVoices(this.getCommitTime);
  }

  setInputs(inputs: PlanInputs): void {
    const position = this.getPosition();
    if (!position) return;
    const bar = refreshBar(position.bar, inputs.repertoire);
    this.bars?.setCurrentBar(bar, inputs);
    const editedBpm = findTempoChange(position.bar, bar);
    if (editedBpm) this.bars?.setTempo(editedBpm, this.getCommitTime());
    this.replaceVoices(this.getCommitTime);
  }

  setTempo(bpm: number): void {
    const position = this.getPosition();
    if (!position || position.bpm === bpm) return;
    this.bars?.setTempo(bpm, this.getCommitTime());
    this.replaceVoices(this.getCommitTime);
  }

  /** Makes the next refill check every queued voice, for example after a sample has loaded. */
  invalidateVoices(): void {
    this.queuedUntil = -Infinity;
  }

  /** Extends the queue to the lookahead. It is idempotent, so any timer may call it. */
  refillVoices(): void {
    const batchSeconds = this.output.limits.lookaheadSeconds * REFILL_SHARE;
    if (!this.getPosition() || this.getLookaheadEnd() - this.queuedUntil < batchSeconds) return;
    this.syncAllVoices(this.getCommitTime);
  }

  private replaceVoices(getCommitTime: () => number): void {
    const now = this.getTime();
    const urgentUntil = now + URGENT_WINDOW_SECONDS;
    this.syncVoices(getCommitTime, urgentUntil, urgentUntil);

    this.reducedLookahead = clamp(
      (now - this.lastChangeTime) * LOOKAHEAD_PER_IDLE_SECOND,
      MIN_REDUCED_LOOKAHEAD_SECONDS,
      MAX_REDUCED_LOOKAHEAD_SECONDS,
    );
    this.lastChangeTime = now;
    this.syncAllVoices(getCommitTime);
  }

  private syncAllVoices(getCommitTime: () => number): void {
    this.queuedUntil = this.getLookaheadEnd();
    // Voices beyond a shortened lookahead are kept if the change leaves them as they are.
    const verifyUntil = Math.max(this.queuedUntil, this.sampler.getLastPendingTime());
    this.syncVoices(getCommitTime, this.queuedUntil, verifyUntil);
  }

  private syncVoices(getCommitTime: () => number, createUntil: number, verifyUntil: number): void {
    const hits = this.bars?.listHits(verifyUntil) ?? [];
    this.sampler.syncVoices(hits, { getCommitTime, createUntil, verifyUntil });
  }

  private getLookaheadEnd(): number {
    const now = this.getTime();
    const regrown = this.reducedLookahead + (now - this.lastChangeTime) * LOOKAHEAD_PER_IDLE_SECOND;
    return now + Math.min(regrown, this.output.limits.lookaheadSeconds);
  }

  /** A change leaves the voices that start before this time alone. */
  private readonly getCommitTime = (): number =>
    this.getTime() + this.output.limits.minLeadSeconds + REPLACEMENT_BUDGET_SECONDS;

  private getTime(): number {
    return this.output.context.currentTime;
  }
}
