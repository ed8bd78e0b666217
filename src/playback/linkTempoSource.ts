import type { SourceTimeline, TempoSource } from '../music/tempoSource';
import { getBeatAtTime, type Timeline } from '../music/timeline';
import { createClockOffsetReader } from '../ports/clockOffset';
import type { LinkSession } from '../ports/linkSession';
import type { Ticker } from '../ports/ticker';

/** The app's own bar line is proposed again once it has drifted this far on Link's clock. */
const MAX_PROPOSAL_ERROR_SECONDS = 0.001;

/** Follows a Link session that has peers, and keeps one without peers on the app's timeline. */
export class LinkTempoSource implements TempoSource {
  /** Returns host-clock time minus Link-clock time, in seconds. */
  private readonly readClockOffset: () => number;
  /** On Link's clock. Null if the session's timeline has changed since. */
  private lastProposal: SourceTimeline | null = null;

  constructor(
    private readonly session: LinkSession,
    ticker: Ticker,
  ) {
    this.readClockOffset = createClockOffsetReader(
      () => ticker.getHostTimeMs() / 1000,
      () => session.captureSnapshot(1).time,
    );
  }

  readTimeline(beatsPerBar: number): SourceTimeline | null {
    const { peerCount, bpm, beat, time } = this.session.captureSnapshot(beatsPerBar);
    if (peerCount === 0) return null;
    this.lastProposal = null;
    const originTime = time + this.readClockOffset();
    return { bpm, originBeat: beat, originTime, quantum: beatsPerBar };
  }

  setTempo(bpm: number): void {
    this.lastProposal = null;
    this.session.setTempo(bpm);
  }

  /**
   * Compares with the last proposal, never with the session. While Link joins a session it briefly
   * has that session's timeline and no peers, and a correction then would overwrite their tempo.
   */
  publishTimeline({ bpm, originTime }: Timeline, beatsPerBar: number): void {
    const barLineTime = originTime - this.readClockOffset();
    const proposal = { bpm, originBeat: 0, originTime: barLineTime, quantum: beatsPerBar };
    if (this.lastProposal && haveSameBarLines(this.lastProposal, proposal)) return;
    this.lastProposal = proposal;
    this.session.proposeTimeline(bpm, barLineTime, beatsPerBar);
  }
}

/** Both timelines have their origin on a bar line. */
function haveSameBarLines(earlier: SourceTimeline, later: SourceTimeline): boolean {
  if (earlier.bpm !== later.bpm || earlier.quantum !== later.quantum) return false;
  const barCount = getBeatAtTime(earlier, later.originTime) / later.quantum;
  const errorSeconds = ((barCount - Math.round(barCount)) * later.quantum * 60) / later.bpm;
  return Math.abs(errorSeconds) <= MAX_PROPOSAL_ERROR_SECONDS;
}
