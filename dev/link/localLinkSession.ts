import { clamp } from '../../src/music/math';
import { changeTempoAtTime, getBeatAtTime, type Timeline } from '../../src/music/timeline';
import type { LinkSession, LinkSnapshot } from '../../src/ports/linkSession';
import { SimulatedPermission } from './simulatedPermission';

export const MIN_LINK_BPM = 20;
export const MAX_LINK_BPM = 999;
const DEFAULT_BPM = 120;

/** A Link session on a local clock, with simulated peers. Bar lines fall on multiples of a quantum. */
export class LocalLinkSession implements LinkSession {
  readonly permission = new SimulatedPermission();
  private isEnabled = false;
  private timeline: Timeline = { bpm: DEFAULT_BPM, originBeat: 0, originTime: 0 };
  /** The peers keep their own session while the app is not in it. */
  private peerTimeline = this.timeline;
  private networkPeerCount = 0;
  private readonly peerCountListeners: ((peerCount: number) => void)[] = [];
  private readonly tempoListeners: ((bpm: number) => void)[] = [];

  /** `getTime` is Link's clock in seconds. The default differs from the host clock, as on a phone. */
  constructor(private readonly getTime = (): number => 1000 + performance.now() / 1000) {}

  setEnabled(isEnabled: boolean): void {
    this.changeMembership(() => (this.isEnabled = isEnabled));
    if (this.hasPeers()) this.setTimeline(this.peerTimeline);
  }

  setTempo(bpm: number): void {
    this.setTimeline(this.changeTempo(this.timeline, bpm));
  }

  proposeTimeline(bpm: number, barLineTime: number): void {
    if (!this.hasPeers()) this.setTimeline({ bpm, originBeat: 0, originTime: barLineTime });
  }

  captureSnapshot(): LinkSnapshot {
    const time = this.getTime();
    const beat = getBeatAtTime(this.timeline, time);
    return { peerCount: this.getPeerCount(), bpm: this.timeline.bpm, beat, time };
  }

  addPeerCountListener(listener: (peerCount: number) => void): void {
    this.peerCountListeners.push(listener);
  }

  addTempoListener(listener: (bpm: number) => void): void {
    this.tempoListeners.push(listener);
  }

  /** A peer joins the session that is on the network. Without one, it starts one at 120 BPM. */
  addPeer(): void {
    if (this.networkPeerCount === 0) {
      const newTimeline = { bpm: DEFAULT_BPM, originBeat: 0, originTime: this.getTime() };
      this.peerTimeline = this.isEnabled ? this.timeline : newTimeline;
    }
    this.changeMembership(() => this.networkPeerCount++);
  }

  removePeer(): void {
    if (this.networkPeerCount > 0) this.changeMembership(() => this.networkPeerCount--);
  }

  /** Link sends a tempo as whole microseconds per beat, so 133 arrives as 132.999947. */
  setPeerTempo(bpm: number): void {
    this.peerTimeline = this.changeTempo(this.peerTimeline, 60e6 / Math.round(60e6 / bpm));
    if (this.hasPeers()) this.setTimeline(this.peerTimeline);
  }

  /** What the peers see, whether or not the app is among them. */
  getPeerState(): { peerCount: number; timeline: Timeline } {
    return { peerCount: this.networkPeerCount, timeline: this.peerTimeline };
  }

  private getPeerCount(): number {
    return this.isEnabled ? this.networkPeerCount : 0;
  }

  private hasPeers(): boolean {
    return this.getPeerCount() > 0;
  }

  private changeTempo(timeline: Timeline, bpm: number): Timeline {
    return changeTempoAtTime(timeline, clamp(bpm, MIN_LINK_BPM, MAX_LINK_BPM), this.getTime());
  }

  private changeMembership(applyChange: () => void): void {
    const previousCount = this.getPeerCount();
    applyChange();
    const peerCount = this.getPeerCount();
    if (peerCount !== previousCount) emitLater(this.peerCountListeners, peerCount);
  }

  private setTimeline(timeline: Timeline): void {
    if (timeline.bpm !== this.timeline.bpm) emitLater(this.tempoListeners, timeline.bpm);
    this.timeline = timeline;
    if (this.hasPeers()) this.peerTimeline = timeline;
  }
}

function emitLater(listeners: ((value: number) => void)[], value: number): void {
  for (const listener of listeners) queueMicrotask(() => listener(value));
}
