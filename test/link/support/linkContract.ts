import { expect, test, vi } from 'vitest';
import { getBeatAtTime } from '../../../src/music/timeline';
import type { LinkSession, LinkSnapshot } from '../../../src/ports/linkSession';

const QUANTUM = 4;

export interface LinkPeer {
  readTempo(): number;
  /** Adds 1 BPM. */
  raiseTempo(): void;
  leave(): Promise<void>;
}

export interface LinkEnvironment {
  createSession(): LinkSession;
  /** The peer joins the session on the network, or starts one at 120 BPM. */
  startPeer(session: LinkSession): Promise<LinkPeer>;
  /** After this, a newcomer yields to the session that is on the network. */
  waitForSessionToAge(): Promise<void>;
}

/** Declares the behaviour that the app relies on, for the stand-in and for the real core. */
export function testLinkContract({
  createSession,
  startPeer,
  waitForSessionToAge,
}: LinkEnvironment) {
  /** Enables a session whose own tempo is 90 BPM beside an older peer at 120 BPM. */
  async function joinPeer(session = createSession()) {
    const peer = await startPeer(session);
    await waitForSessionToAge();
    session.setTempo(90);
    session.setEnabled(true);
    await expect.poll(() => session.captureSnapshot(QUANTUM).peerCount).toBe(1);
    return { session, peer };
  }

  test('the beat advances at the tempo that was set', async () => {
    const session = createSession();
    session.setTempo(90);
    const before = session.captureSnapshot(QUANTUM);
    await expect
      .poll(() => session.captureSnapshot(QUANTUM).time)
      .toBeGreaterThan(before.time + 0.02);
    expect(before.bpm).toBeCloseTo(90);
    expectSameTimeline(before, session.captureSnapshot(QUANTUM));
  });

  test.each([
    [5, 20],
    [2000, 999],
  ])('a tempo of %i is limited to %i', (bpm, expectedBpm) => {
    const session = createSession();
    session.setTempo(bpm);
    expect(session.captureSnapshot(QUANTUM).bpm).toBeCloseTo(expectedBpm, 1);
  });

  test('without peers, a proposal sets the tempo and the bar line', () => {
    const session = createSession();
    session.setEnabled(true);
    const barLineTime = session.captureSnapshot(3).time - 0.3;
    session.proposeTimeline(100, barLineTime, 3);
    const expected = { peerCount: 0, bpm: 100, beat: 0, time: barLineTime };
    expectSameTimeline(expected, session.captureSnapshot(3), 3);
  });

  test("joining adopts the peer's tempo", async () => {
    const { session, peer } = await joinPeer();
    expect([session.captureSnapshot(QUANTUM).bpm, peer.readTempo()]).toEqual([120, 120]);
  });

  test('with a peer, a proposal changes nothing', async () => {
    const { session } = await joinPeer();
    const before = session.captureSnapshot(QUANTUM);
    session.proposeTimeline(77, before.time + 0.1, QUANTUM);
    expectSameTimeline(before, session.captureSnapshot(QUANTUM));
  });

  test('a tempo change reaches the peer', async () => {
    const { session, peer } = await joinPeer();
    session.setTempo(133);
    await expect.poll(() => peer.readTempo()).toBeCloseTo(133);
  });

  test("a peer's tempo change is reported", async () => {
    const { session, peer } = await joinPeer();
    const listener = vi.fn();
    session.addTempoListener(listener);
    peer.raiseTempo();
    await expect.poll(() => listener.mock.lastCall?.[0]).toBeCloseTo(121);
    expect(session.captureSnapshot(QUANTUM).bpm).toBeCloseTo(121);
  });

  test('a newcomer adopts our timeline', async () => {
    const session = createSession();
    session.setTempo(100);
    session.setEnabled(true);
    await waitForSessionToAge();
    const before = session.captureSnapshot(QUANTUM);
    const peer = await startPeer(session);
    await expect.poll(() => peer.readTempo()).toBe(100);
    expectSameTimeline(before, session.captureSnapshot(QUANTUM));
  });

  test('the arrival and departure of a peer are reported', async () => {
    const session = createSession();
    const peerCounts: number[] = [];
    session.addPeerCountListener((peerCount) => peerCounts.push(peerCount));
    const { peer } = await joinPeer(session);
    await peer.leave();
    await expect.poll(() => peerCounts).toEqual([1, 0]);
  });

  test('disabling reports no peers', async () => {
    const { session } = await joinPeer();
    const listener = vi.fn();
    session.addPeerCountListener(listener);
    session.setEnabled(false);
    await expect.poll(() => listener.mock.lastCall).toEqual([0]);
  });
}

/** Checks that tempo and phase are equal. Link may change the beat by whole bars. */
function expectSameTimeline(expected: LinkSnapshot, actual: LinkSnapshot, quantum = QUANTUM) {
  const timeline = { bpm: expected.bpm, originBeat: expected.beat, originTime: expected.time };
  const barDifference = (actual.beat - getBeatAtTime(timeline, actual.time)) / quantum;
  expect(actual.bpm).toBeCloseTo(expected.bpm);
  expect(barDifference).toBeCloseTo(Math.round(barDifference), 3);
}
