import { describe, expect, test } from 'vitest';
import { changeSetting, changeTempo } from '../../src/state/settings/settingsCommands';
import { playSong, switchRhythm } from '../../src/state/transport/transportCommands';
import { getMaxError, listIntervals } from './support/linkApp';
import { createSimulatedLinkApp, type SimulatedLinkApp } from './support/simulatedLinkApp';

const TOLERANCE_SECONDS = 0.003;

function expectOnBarLines(app: SimulatedLinkApp, hitTimes: number[], quantum = 4) {
  const errors = hitTimes.map((time) => app.getBarLineError(time, quantum));
  expect(getMaxError(errors, 0)).toBeLessThan(TOLERANCE_SECONDS);
}

function expectSpacing(hitTimes: number[], intervalSeconds: number) {
  expect(getMaxError(listIntervals(hitTimes), intervalSeconds)).toBeLessThan(TOLERANCE_SECONDS);
}

async function playWithPeer(bpm: number, options?: Parameters<typeof createSimulatedLinkApp>[0]) {
  const app = createSimulatedLinkApp(options);
  await app.joinPeer(bpm);
  await app.play();
  return app;
}

describe('with a peer', () => {
  test("Play waits for the peer's next bar line", async () => {
    const app = await playWithPeer(120);
    await app.advanceBy(2);
    // The peer's bars are 2 s long and began at 0. Play was pressed at 2.7 s.
    expect(app.stopAndListHitTimes()).toEqual([expect.closeTo(4, 2)]);
  });

  test("a count-in ends on the peer's bar line", async () => {
    const app = await playWithPeer(120, { records: { 'settings/countInBars': 1 } });
    await app.advanceBy(4);
    const expectedTimes = [4, 4.5, 5, 5.5, 6].map((time) => expect.closeTo(time, 2));
    expect(app.stopAndListHitTimes()).toEqual(expectedTimes);
  });

  test.each([{ peerClockPpm: 100 }, { hostClockPpm: -100 }])(
    'every downbeat of 10 minutes is within 3 ms, with 40 ms of latency and %o',
    async (clockError) => {
      const app = await playWithPeer(120, { ...clockError, reportedLatencySeconds: 0.04 });
      await app.advanceBy(600);
      const hitTimes = app.stopAndListHitTimes();
      expect(hitTimes).toHaveLength(300);
      expectOnBarLines(app, hitTimes);
    },
  );

  test('the latency trim cancels latency that the platform does not report', async () => {
    const app = await playWithPeer(120, { unreportedLatencySeconds: 0.18 });
    app.store.dispatch(changeSetting('extraLatencyMs', 180));
    await app.advanceBy(8);
    expectOnBarLines(app, app.stopAndListHitTimes());
  });

  test("the peer's tempo change keeps the phase and every downbeat", async () => {
    const app = await playWithPeer(120);
    await app.advanceBy(2.3);
    app.link.setPeerTempo(180);
    await app.advanceBy(4);
    const [, ...hitTimes] = app.stopAndListHitTimes();
    expect(hitTimes).toHaveLength(3);
    expectOnBarLines(app, hitTimes);
  });

  test("switching Link on while playing moves the downbeat to the peer's bar line", async () => {
    const app = createSimulatedLinkApp();
    await app.play();
    await app.advanceBy(3.1);
    await app.joinPeer(120);
    await app.advanceBy(6);
    const laterTimes = app.stopAndListHitTimes().filter((time) => time > 4);
    expectSpacing(laterTimes, 2);
    expectOnBarLines(app, laterTimes);
  });

  test('a change of meter keeps the beat and waits for no new phase', async () => {
    const app = await playWithPeer(120);
    await app.advanceBy(2);
    app.store.dispatch(switchRhythm({ rhythmId: 'waltz', padIndex: null }));
    await app.advanceBy(5);
    const expectedTimes = [4, 6, 7.5, 9].map((time) => expect.closeTo(time, 2));
    expect(app.stopAndListHitTimes()).toEqual(expectedTimes);
  });

  test('a rhythm in 3/4 starts on a three-beat bar line', async () => {
    const app = await playWithPeer(120, { records: { 'settings/rhythmId': 'waltz' } });
    await app.advanceBy(5);
    expectOnBarLines(app, app.stopAndListHitTimes(), 3);
  });

  test.each([
    { peerBpm: 300, barSeconds: 1.6, quantum: 4 },
    { peerBpm: 999, barSeconds: 1.922, quantum: 4 },
    { peerBpm: 20, barSeconds: 6, quantum: 2 },
  ])('at $peerBpm BPM a bar lasts $barSeconds s', async ({ peerBpm, barSeconds, quantum }) => {
    const app = await playWithPeer(peerBpm);
    await app.advanceBy(20);
    const hitTimes = app.stopAndListHitTimes();
    expectSpacing(hitTimes, barSeconds);
    expectOnBarLines(app, hitTimes, quantum);
  });

  test("a song plays at the peer's tempo, not at those of its parts", async () => {
    const app = createSimulatedLinkApp();
    await app.joinPeer(120);
    await app.play(playSong('song-a'));
    await app.advanceBy(8);
    expect(listIntervals(app.stopAndListHitTimes())).toEqual(Array(3).fill(expect.closeTo(2, 2)));
  });

  test("playback continues at the peer's unrounded tempo when it leaves", async () => {
    const app = await playWithPeer(120.4);
    await app.advanceBy(4);
    app.link.removePeer();
    await app.advanceBy(8);
    const hitTimes = app.stopAndListHitTimes();
    expect(hitTimes).toHaveLength(6);
    expectSpacing(hitTimes, 240 / 120.4);
  });
});

describe('without a peer', () => {
  test('Play starts at once', async () => {
    const app = createSimulatedLinkApp();
    await app.switchLink(true);
    await app.advanceBy(0.7);
    await app.play();
    await app.advanceBy(1);
    expect(app.stopAndListHitTimes()).toEqual([expect.closeTo(0.712, 3)]);
  });

  test('switching Link on and off moves no hit', async () => {
    const app = createSimulatedLinkApp();
    await app.play();
    for (const isEnabled of [true, false]) {
      await app.advanceBy(3.3);
      await app.switchLink(isEnabled);
    }
    await app.advanceBy(4);
    expectSpacing(app.stopAndListHitTimes(), 2.4);
  });

  test('a newcomer moves no hit and finds our bar line, even after minutes of drift', async () => {
    const app = createSimulatedLinkApp({ hostClockPpm: 100, reportedLatencySeconds: 0.04 });
    await app.switchLink(true);
    await app.advanceBy(0.7);
    await app.play();
    await app.advanceBy(120);
    app.link.addPeer();
    await app.advanceBy(8);
    const hitTimes = app.stopAndListHitTimes();
    expectSpacing(hitTimes, 2.4);
    expectOnBarLines(app, hitTimes.slice(-3));
  });

  test('a newcomer finds the bar line after a change of meter and tempo', async () => {
    const app = createSimulatedLinkApp();
    await app.switchLink(true);
    await app.play();
    app.store.dispatch(switchRhythm({ rhythmId: 'waltz', padIndex: null }));
    await app.advanceBy(3);
    app.store.dispatch(changeTempo(180));
    await app.advanceBy(3);
    app.link.addPeer();
    await app.advanceBy(4);
    const laterTimes = app.stopAndListHitTimes().filter((time) => time > 3);
    expectSpacing(laterTimes, 1);
    expectOnBarLines(app, laterTimes, 3);
  });
});
