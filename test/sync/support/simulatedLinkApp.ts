import { LocalLinkSession } from '../../../dev/link/localLinkSession';
import { getBeatAtTime } from '../../../src/music/timeline';
import { flushPromises, SimulatedOutput } from '../../support/simulatedOutput';
import { createLinkApp } from './linkApp';

const HOST_CLOCK_START = 5000;
const LINK_CLOCK_START = 90_000;
const BUFFER_SECONDS = 0.01;

interface SimulationOptions {
  records?: Record<string, unknown>;
  /** How much faster than the host clock the peers' clock runs, in parts per million. */
  peerClockPpm?: number;
  /** How much faster than the audio clock the host clock runs. */
  hostClockPpm?: number;
  reportedLatencySeconds?: number;
  unreportedLatencySeconds?: number;
}

/** An output whose audio clock differs from the host clock, and which reads their offset noisily. */
class SkewedOutput extends SimulatedOutput {
  private readingCount = 0;

  constructor(
    private readonly hostClockPpm: number,
    private readonly latencySeconds: number,
  ) {
    super();
  }

  toHostTime(audioTime: number) {
    return HOST_CLOCK_START + audioTime * (1 + this.hostClockPpm / 1e6);
  }

  override getHostTimeMs() {
    return this.toHostTime(this.context.currentTime) * 1000;
  }

  override readHostTimeOffset() {
    const { currentTime } = this.context;
    const readingError = ((this.readingCount++ * 0.618) % 1) * BUFFER_SECONDS;
    return this.toHostTime(currentTime) - currentTime + this.latencySeconds + readingError;
  }
}

/** The app and the Link stand-in on simulated audio, host and Link clocks, which all differ. */
export function createSimulatedLinkApp({
  records,
  peerClockPpm = 0,
  hostClockPpm = 0,
  reportedLatencySeconds = 0,
  unreportedLatencySeconds = 0,
}: SimulationOptions = {}) {
  const output = new SkewedOutput(hostClockPpm, reportedLatencySeconds);
  const toLinkTime = (hostTime: number) => LINK_CLOCK_START + hostTime * (1 + peerClockPpm / 1e6);
  const link = new LocalLinkSession(() => toLinkTime(output.getHostTimeMs() / 1000));
  const app = createLinkApp(link, output, records);

  /** Delivers pending events, then plays on. */
  async function advanceBy(seconds: number) {
    await flushPromises();
    output.advanceBy(seconds);
  }

  return {
    ...app,
    link,
    advanceBy,
    getPeerBpm: () => link.getPeerState().timeline.bpm,
    /** Switches Link on beside an existing peer, and lets the clock estimate settle. */
    async joinPeer(bpm: number) {
      link.addPeer();
      link.setPeerTempo(bpm);
      await app.switchLink(true);
      await advanceBy(2.7);
    },
    /** Returns the seconds from the peers' nearest bar line to when `audioTime` is heard. */
    getBarLineError(audioTime: number, quantum = 4) {
      const latency = reportedLatencySeconds + unreportedLatencySeconds;
      const { timeline } = link.getPeerState();
      const beat = getBeatAtTime(timeline, toLinkTime(output.toHostTime(audioTime) + latency));
      return ((beat - Math.round(beat / quantum) * quantum) * 60) / timeline.bpm;
    },
  };
}

export type SimulatedLinkApp = ReturnType<typeof createSimulatedLinkApp>;
