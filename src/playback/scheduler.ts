import { getBeatsPerBar, getStepsPerBeat } from '../music/meter';
import { findSongTempo } from '../music/practice';
import { getBeatAtTime, getTimeAtBeat } from '../music/timeline';
import { refreshBar } from '../music/transport/advance';
import type { Bar, Repertoire } from '../music/transport/bar';
import { applyCommand, type TransportCommand } from '../music/transport/commands';
import { getFirstBar } from '../music/transport/start';
import type { AudioOutput } from '../ports/audioOutput';
import type { PlanInputs } from './barHits';
import { BarQueue, getEndTime, type BarPosition } from './barQueue';
import { Lookahead } from './lookahead';
import type { Sampler } from './sampler';
import { MAX_DRIFT_SECONDS, type TempoFollower } from './tempoFollower';
import type { TickLoop } from './tickLoop';

/** Time allowed for replacing the nearest voices after a change. */
const REPLACEMENT_BUDGET_SECONDS = 0.004;

/** Voices due within this time are replaced in a pass of their own, before all the others. */
const URGENT_WINDOW_SECONDS = 0.12;

/** An external clock drifts all the time, so a voice is corrected finely only when it is near. */
const DRIFT_WINDOW_SECONDS = 0.25;
const NEAR_DRIFT_TOLERANCE_SECONDS = 0.0005;
const FAR_DRIFT_TOLERANCE_SECONDS = 0.02;
/** A larger relative change of an external tempo replaces every voice at once. */
const MAX_TEMPO_DRIFT = 0.02;

/** No hit follows a jump of the phase sooner. It is longer than any sound's lead-in. */
const JUMP_PAUSE_SECONDS = 0.05;

/** MIDI Start arrives on the downbeat, too late to schedule it. It is played late up to this. */
const MAX_START_LATENESS_SECONDS = 0.1;

/** An ending is over this long after its last hit, which the musician has then heard. */
const ENDING_HOLD_SECONDS = 0.25;

/** Queues voices far ahead of the audio clock, and replaces them whenever the plan changes. */
export class Scheduler {
  /** Null when stopped. */
  bars: BarQueue | null = null;
  private readonly lookahead: Lookahead;
  private runCount = 0;
  private queuedUntil = 0;
  /** The end of the pause after the latest jump of an external clock. */
  private resumeTime = -Infinity;

  constructor(
    private readonly output: AudioOutput,
    private readonly sampler: Sampler,
    private readonly follower: TempoFollower,
    private readonly tickLoop: TickLoop,
  ) {
    this.lookahead = new Lookahead(output.limits);
  }

  /** Returns the position being heard, or null when stopped. */
  getPosition(): BarPosition | null {
    return this.bars?.advanceTo(this.getTime()) ?? null;
  }

  /**
   * A song's own tempo takes precedence over `defaultBpm` unless the trainer is on, and an external
   * clock over both. With `usesSourcePosition`, playback joins that clock's position instead of
   * waiting for its bar line.
   */
  start(firstBar: Bar, defaultBpm: number, inputs: PlanInputs, usesSourcePosition: boolean): void {
    this.stop();
    const isAudition = firstBar.section === 'audition';
    const beatsPerBar = getBeatsPerBar(firstBar.rhythm.timeSig);
    const countInBars = isAudition || usesSourcePosition ? 0 : inputs.practice.countInBars;
    const countInBeats = countInBars * beatsPerBar;
    const bpm = findSongTempo(inputs.practice, null, firstBar) ?? defaultBpm;
    this.bars = new BarQueue({ runIndex: this.runCount++, firstBar, bpm, countInBeats }, inputs);

    // The clock is read after planning. One that has not started cannot pass the downbeat.
    const now = this.getTime();
    const startTime = now === 0 ? 0 : now + this.output.limits.minLeadSeconds;
    this.bars.setStartTime(startTime);
    if (!isAudition) {
      const timeline = usesSourcePosition
        ? this.follower.lockToSourcePosition(beatsPerBar)
        : this.follower.lockToNextBar(beatsPerBar, this.getCommitTime(), countInBeats);
      this.bars.setExternalTimeline(timeline);
    }
    if (usesSourcePosition) {
      this.bars.advanceTo(startTime - MAX_START_LATENESS_SECONDS);
      this.syncVoices(() => startTime, startTime, startTime, MAX_START_LATENESS_SECONDS);
    }
    this.replaceVoices(() => startTime);
  }

  stop(): void {
    this.bars = null;
    this.resumeTime = -Infinity;
    this.sampler.stopVoices();
  }

  /**
   * Stops after the last hit of an ending, and lets it ring. Otherwise a pad pressed in the silent
   * rest of that bar, to select the next tune, would start it.
   */
  finishEnding(): void {
    const bar = this.getPosition()?.bar;
    if (bar?.section !== 'ending' || bar.queuedCue) return;
    const lastHitTime = this.bars?.listHits(Infinity).at(-1)?.time ?? -Infinity;
    if (this.getTime() > lastHitTime + ENDING_HOLD_SECONDS) this.bars = null;
  }

  sendCommand(command: TransportCommand, repertoire: Repertoire): void {
    const position = this.getPosition();
    if (!position) return;
    const { bar, beat, timeline } = position;
    // Before the first bar, as in a count-in, the next bar line is that bar's own.
    const isWaiting =
      position.beatsUntilStart > 0 && getTimeAtBeat(timeline, 0) > this.getCommitTime();
    const section = bar.section === 'intro' ? 'intro' : 'groove';
    const firstBar =
      isWaiting && command.type === 'switch'
        ? getFirstBar({ type: 'rhythm', cue: command.cue, section }, repertoire)
        : null;
    this.bars?.setCurrentBar(firstBar ?? applyCommand(bar, command, beat));
    this.replaceVoices(this.getCommitTime);
  }

  setInputs(inputs: PlanInputs): void {
    const position = this.getPosition();
    if (!position) return;
    const bar = refreshBar(position.bar, inputs.repertoire);
    this.bars?.setCurrentBar(bar, inputs);
    const editedBpm = findSongTempo(inputs.practice, position.bar, bar);
    if (editedBpm && !this.isFollowing()) this.bars?.setTempo(editedBpm, this.getCommitTime());
    this.replaceVoices(this.getCommitTime);
  }

  setTempo(bpm: number): void {
    const position = this.getPosition();
    if (!position || position.timeline.bpm === bpm || this.isFollowing()) return;
    this.bars?.setTempo(bpm, this.getCommitTime());
    this.replaceVoices(this.getCommitTime);
  }

  /** Reads the external clock, if there is one, and moves the voices that no longer match it. */
  followTempoSource(): void {
    const position = this.getPosition();
    if (!position || position.bar.section === 'audition') return;
    const now = this.getTime();
    const timeline = this.follower.followSource(position, now);
    const wasFollowing = this.isFollowing();
    this.bars?.setExternalTimeline(timeline);
    if (!timeline) {
      // The tempos of a song or the trainer apply again to the bars ahead.
      if (wasFollowing) this.replaceVoices(this.getCommitTime);
      return;
    }

    const shiftSeconds = getTimeAtBeat(timeline, getBeatAtTime(position.timeline, now)) - now;
    const stepSeconds = 60 / timeline.bpm / getStepsPerBeat(position.bar.rhythm);
    const hasJumped = Math.abs(shiftSeconds) > Math.min(MAX_DRIFT_SECONDS, stepSeconds / 2);
    if (hasJumped) this.resumeTime = this.getCommitTime() + JUMP_PAUSE_SECONDS;
    const hasNewTempo = Math.abs(timeline.bpm / position.timeline.bpm - 1) > MAX_TEMPO_DRIFT;
    if (hasJumped || hasNewTempo || !wasFollowing) {
      this.replaceVoices(this.getCommitTime);
    } else {
      const driftUntil = now + DRIFT_WINDOW_SECONDS;
      this.syncVoices(this.getCommitTime, driftUntil, driftUntil);
    }
  }

  /** Checks every queued voice soon, for example after a missing sample has loaded. */
  invalidateVoices(): void {
    this.queuedUntil = -Infinity;
    if (this.bars) this.tickLoop.requestTick();
  }

  /** Extends the queue to the lookahead. It is idempotent, so any timer may call it. */
  refillVoices(): void {
    if (this.getPosition() && this.getSecondsUntilRefill() <= 0)
      this.syncAllVoices(this.getCommitTime);
  }

  /** The time until a refill is due or the bar ends. An ending can finish at any moment. */
  getSecondsUntilTick(): number {
    const position = this.getPosition();
    if (!position || position.bar.section === 'ending') return 0;
    return Math.min(this.getSecondsUntilRefill(), getEndTime(position) - this.getTime());
  }

  private getSecondsUntilRefill(): number {
    return this.lookahead.getSecondsUntilRefill(this.getTime(), this.queuedUntil);
  }

  private replaceVoices(getCommitTime: () => number): void {
    const now = this.getTime();
    const urgentUntil = now + URGENT_WINDOW_SECONDS;
    this.syncVoices(getCommitTime, urgentUntil, urgentUntil);
    this.lookahead.recordChange(now);
    this.syncAllVoices(getCommitTime);
    this.tickLoop.requestTick();
  }

  private syncAllVoices(getCommitTime: () => number): void {
    this.queuedUntil = this.lookahead.getEndTime(this.getTime());
    // Voices beyond a shortened lookahead are kept if the change leaves them as they are.
    const verifyUntil = Math.max(this.queuedUntil, this.sampler.getLastPendingTime());
    this.syncVoices(getCommitTime, this.queuedUntil, verifyUntil);
  }

  private syncVoices(
    getCommitTime: () => number,
    createUntil: number,
    verifyUntil: number,
    maxLatenessSeconds = 0,
  ): void {
    const hits = this.bars?.listHits(verifyUntil + this.getTimeTolerance(Infinity)) ?? [];
    // Otherwise the hits that a forward jump skips would be played at once, on top of others.
    const playedHits = hits.filter(({ time }) => time >= this.resumeTime);
    const { getTimeTolerance } = this;
    const window = { getCommitTime, getTimeTolerance, createUntil, verifyUntil };
    this.sampler.syncVoices(playedHits, { ...window, maxLatenessSeconds });
  }

  private readonly getTimeTolerance = (secondsUntilHit: number): number => {
    if (!this.isFollowing()) return 0;
    const isNear = secondsUntilHit <= DRIFT_WINDOW_SECONDS;
    return isNear ? NEAR_DRIFT_TOLERANCE_SECONDS : FAR_DRIFT_TOLERANCE_SECONDS;
  };

  /** A change leaves the voices that start before this time alone. */
  private readonly getCommitTime = (): number =>
    this.getTime() + this.output.limits.minLeadSeconds + REPLACEMENT_BUDGET_SECONDS;

  private isFollowing(): boolean {
    return this.bars?.isFollowing() ?? false;
  }

  private getTime(): number {
    return this.output.context.currentTime;
  }
}
