import { clamp } from '../music/math';
import { getLayerIndex } from '../music/velocity';
import type { AudioOutput } from '../ports/audioOutput';
import type { TimedHit } from './barQueue';
import type { Mixer } from './mixer';
import type { SampleCache } from './sampleCache';
import { selectSample } from './sampleSelection';
import { areSpecsEqual, Voice, type VoiceSpec } from './voice';
import {
  getHitGain,
  getLayerKey,
  getNextRoundRobin,
  getStartFrame,
  listDampings,
} from './voiceRules';

const STOP_FADE_SECONDS = 0.15;
/** A played hit is remembered this long, so that a change which delays it cannot repeat it. */
const MIN_RETENTION_SECONDS = 0.5;

interface ScheduledHit {
  hit: TimedHit;
  roundRobinIndex: number;
  voice: Voice;
}

export interface SyncWindow {
  /** Returns the earliest time at which a voice can still be started, moved or cancelled. */
  getCommitTime(): number;
  /** Voices are created for the hits due by this time. */
  createUntil: number;
  /** Existing voices due by this time are cancelled unless they match a hit. */
  verifyUntil: number;
  /** Returns how far a queued voice may be from its hit without being replaced, in seconds. */
  getTimeTolerance(secondsUntilHit: number): number;
  /** A new hit that is overdue by at most this is played at once. */
  maxLatenessSeconds: number;
}

/** Keeps the voices on the audio clock equal to a list of hits that can change at any moment. */
export class Sampler {
  /** Voices that can still be cancelled, by hit key. */
  private readonly pending = new Map<string, ScheduledHit>();
  /** Voices that have started, or are too close to cancel. */
  private committed: ScheduledHit[] = [];
  private readonly committedKeys = new Set<string>();
  /** For each layer of each sound, the round robin that last sounded. */
  private readonly lastRoundRobins = new Map<string, number>();

  constructor(
    private readonly output: AudioOutput,
    private readonly mixer: Mixer,
    private readonly cache: SampleCache,
  ) {}

  hasVoices(): boolean {
    return this.pending.size > 0 || this.committed.length > 0;
  }

  getLastPendingTime(): number {
    return Math.max(...Array.from(this.pending.values(), ({ hit }) => hit.time));
  }

  /** Creates, replaces and cancels voices, nearest first. `hits` is in time order. */
  syncVoices(hits: TimedHit[], window: SyncWindow): void {
    const commitTime = window.getCommitTime();
    this.commitVoices(commitTime);
    // A queued hit that a change moves before `commitTime` is played at once instead of being lost.
    const earliestTime = commitTime - window.maxLatenessSeconds;
    const playableHits = hits
      .filter(({ key, time }) => this.pending.has(key) || time >= earliestTime)
      .filter(({ key }) => !this.committedKeys.has(key))
      .slice(0, this.output.limits.maxQueuedVoiceCount);

    const keys = new Set(playableHits.map((hit) => hit.key));
    for (const scheduled of this.pending.values()) {
      const { key, time } = scheduled.hit;
      if (time <= window.verifyUntil && !keys.has(key)) this.cancelVoice(scheduled);
    }

    const roundRobins = new Map(this.lastRoundRobins);
    for (const hit of playableHits) {
      const layerKey = getLayerKey(hit);
      const scheduled = this.syncVoice(hit, getNextRoundRobin(roundRobins, layerKey), window);
      if (scheduled) roundRobins.set(layerKey, scheduled.roundRobinIndex);
    }
    this.updateDamping(window.getCommitTime());
  }

  /** Plays a hit that is not part of the plan. */
  playHit(hit: TimedHit): void {
    if (this.committed.length >= this.output.limits.maxQueuedVoiceCount) return;
    const roundRobinIndex = getNextRoundRobin(this.lastRoundRobins, getLayerKey(hit));
    const spec = this.createSpec(hit, roundRobinIndex, hit.time);
    if (!spec) return;
    this.commitVoice({ hit, roundRobinIndex, voice: new Voice(spec, this.output, this.mixer) });
    this.updateDamping(hit.time);
  }

  /** Cancels every voice that has not started and fades out the others. */
  stopVoices(): void {
    const now = this.output.context.currentTime;
    this.commitVoices(now);
    for (const scheduled of this.pending.values()) this.cancelVoice(scheduled);
    this.releaseCommittedVoices((voice) => voice.spec.startTime > now);
    for (const { voice } of this.committed) {
      if (isDampingFinal(voice, now)) continue;
      voice.setDamping({ startTime: now, durationSeconds: STOP_FADE_SECONDS });
    }
  }

  /** Voices are released by their known end time, because `onEnded` is unreliable on phones. */
  releaseEndedVoices(): void {
    const now = this.output.context.currentTime;
    this.commitVoices(now);
    this.releaseCommittedVoices(
      (voice) => now > Math.max(voice.getEndTime(), voice.spec.startTime + MIN_RETENTION_SECONDS),
    );
  }

  private syncVoice(
    hit: TimedHit,
    roundRobinIndex: number,
    window: SyncWindow,
  ): ScheduledHit | undefined {
    // The clock is read for each hit, so a slow pass keeps the old voice instead of being late.
    const commitTime = window.getCommitTime();
    const existing = this.pending.get(hit.key);
    if (existing && existing.voice.spec.startTime < commitTime) return existing;

    const spec = this.createSpec(hit, roundRobinIndex, commitTime);
    const tolerance = window.getTimeTolerance(hit.time - commitTime);
    if (existing && spec && areSpecsEqual(existing.voice.spec, spec, tolerance)) return existing;
    if (existing) this.cancelVoice(existing);
    if (!spec || hit.time > window.createUntil) return undefined;

    const scheduled = { hit, roundRobinIndex, voice: new Voice(spec, this.output, this.mixer) };
    this.pending.set(hit.key, scheduled);
    return scheduled;
  }

  private createSpec(
    hit: TimedHit,
    roundRobinIndex: number,
    earliestTime: number,
  ): VoiceSpec | undefined {
    const { sound, channel } = hit.rowSound;
    const sample = selectSample(
      this.cache,
      sound,
      getLayerIndex(hit.midiVelocity),
      roundRobinIndex,
    );
    if (!sample) return undefined;
    const { sampleRate } = this.output.context;
    const idealStartTime = getStartFrame(hit, sampleRate) / sampleRate;
    const startTime = Math.max(idealStartTime, Math.round(earliestTime * sampleRate) / sampleRate);
    const offsetSeconds = clamp(startTime - idealStartTime, 0, sound.leadInSeconds);
    const gain = getHitGain(hit) * sample.gain;
    return { buffer: sample.buffer, channel, gain, startTime, offsetSeconds };
  }

  private updateDamping(commitTime: number): void {
    const scheduledHits = sortByTime([...this.committed, ...this.pending.values()]);
    const dampings = listDampings(scheduledHits.map(({ hit }) => hit));
    scheduledHits.forEach(({ voice }, index) => {
      if (!isDampingFinal(voice, commitTime)) voice.setDamping(dampings[index]);
    });
  }

  private commitVoices(commitTime: number): void {
    const due = [...this.pending.values()].filter(({ voice }) => voice.spec.startTime < commitTime);
    for (const scheduled of sortByTime(due)) this.commitVoice(scheduled);
  }

  private commitVoice(scheduled: ScheduledHit): void {
    this.pending.delete(scheduled.hit.key);
    this.committed.push(scheduled);
    this.committedKeys.add(scheduled.hit.key);
    this.lastRoundRobins.set(getLayerKey(scheduled.hit), scheduled.roundRobinIndex);
  }

  private cancelVoice({ hit, voice }: ScheduledHit): void {
    voice.release();
    this.pending.delete(hit.key);
  }

  private releaseCommittedVoices(shouldRelease: (voice: Voice) => boolean): void {
    const released = this.committed.filter(({ voice }) => shouldRelease(voice));
    this.committed = this.committed.filter(({ voice }) => !shouldRelease(voice));
    for (const { hit, voice } of released) {
      voice.release();
      this.committedKeys.delete(hit.key);
    }
  }
}

function isDampingFinal(voice: Voice, commitTime: number): boolean {
  return voice.damping !== undefined && voice.damping.startTime <= commitTime;
}

function sortByTime(scheduledHits: ScheduledHit[]): ScheduledHit[] {
  return scheduledHits.sort((a, b) => a.hit.time - b.hit.time);
}
