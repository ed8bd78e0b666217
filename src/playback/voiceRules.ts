/** How a hit becomes a voice. Playback and export both follow these rules. */
import { getLayerIndex, getVelocityGain, ROUND_ROBIN_COUNT } from '../music/velocity';
import type { TimedHit } from './barQueue';
import type { Damping } from './voice';

/** Hits with equal keys share one round-robin cycle. */
export function getLayerKey(hit: TimedHit): string {
  return `${hit.rowSound.sound.id}:${getLayerIndex(hit.midiVelocity)}`;
}

export function getNextRoundRobin(lastRoundRobins: Map<string, number>, layerKey: string): number {
  return ((lastRoundRobins.get(layerKey) ?? -1) + 1) % ROUND_ROBIN_COUNT;
}

export function getHitGain(hit: TimedHit): number {
  return hit.rowSound.gain * getVelocityGain(hit.midiVelocity);
}

/** The start is a whole frame, because browsers interpolate a sample between two, which dulls it. */
export function getStartFrame(hit: TimedHit, sampleRate: number): number {
  return Math.round((hit.time - hit.rowSound.sound.leadInSeconds) * sampleRate);
}

/**
 * Returns the fade of each hit, which starts at the first later hit of its row that damps its
 * stroke. `hits` is in time order.
 */
export function listDampings(hits: TimedHit[]): (Damping | undefined)[] {
  const nextDampings = new Map<string, Damping>();
  const latestFirst = [...hits].reverse().map(({ time, rowSound: { sound, channel } }) => {
    const ownDamping = nextDampings.get(channel.key + sound.stroke);
    const damping = { startTime: time, durationSeconds: sound.dampSeconds };
    for (const stroke of sound.damps) nextDampings.set(channel.key + stroke, damping);
    return ownDamping;
  });
  return latestFirst.reverse();
}
