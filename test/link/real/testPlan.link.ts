// The app's store and player on the real core. Case names are those of Ableton's TEST-PLAN.md.
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { changeTempo } from '../../../src/state/settings/settingsCommands';
import { playSong } from '../../../src/state/transport/transportCommands';
import { selectIsPlaying } from '../../../src/state/transport/transportSelectors';
import { createLinkApp, getMaxError, listIntervals } from '../../sync/support/linkApp';
import { startCoreLinkSession } from '../support/coreLinkSession';
import { startLinkHut, waitForSessionToAge } from '../support/linkHut';
import { RealTimeOutput } from '../support/realTimeOutput';

const TOLERANCE_SECONDS = 0.003;
/** At the fastest tempo, so that a test hears several bars in a few seconds. */
const FAST_BPM = 240;
const FAST_BAR_SECONDS = 1;
const MEASURED_BAR_COUNT = 7;
/** The clock estimate has seen enough readings after this long. */
const SETTLING_MS = 1000;

function startApp(bpm = 100) {
  const session = startCoreLinkSession();
  const output = new RealTimeOutput();
  onTestFinished(() => output.stopTicking());
  return { ...createLinkApp(session, output, { 'settings/bpm': bpm }), session };
}

async function joinLinkHut() {
  const peer = await startLinkHut();
  const app = startApp();
  await waitForSessionToAge();
  await app.switchLink(true);
  await expect.poll(app.isFollowing).toBe(true);
  return { app, peer };
}

async function playFastWithLinkHut() {
  const { app, peer } = await joinLinkHut();
  app.store.dispatch(changeTempo(FAST_BPM));
  await expect.poll(peer.readTempo).toBe(FAST_BPM);
  await sleep(SETTLING_MS);
  await app.play();
  return { app, peer };
}

async function playFastBeforeLinkHut() {
  const app = startApp(FAST_BPM);
  await app.switchLink(true);
  await app.play();
  await waitForSessionToAge();
  const peer = await startLinkHut();
  await expect.poll(app.isFollowing).toBe(true);
  return { app, peer };
}

function waitForBars(barCount: number) {
  return sleep(barCount * FAST_BAR_SECONDS * 1000);
}

function expectSteadyBars(hitTimes: number[], minBarCount: number) {
  expect(hitTimes.length).toBeGreaterThanOrEqual(minBarCount);
  expect(getMaxError(listIntervals(hitTimes), FAST_BAR_SECONDS)).toBeLessThan(TOLERANCE_SECONDS);
}

test.each(['stopped', 'playing'])(
  'TEMPO-1: an edit on either side is shared while %s',
  async (transport) => {
    const { app, peer } = await joinLinkHut();
    if (transport === 'playing') await app.play();
    app.store.dispatch(changeTempo(133));
    await expect.poll(peer.readTempo).toBe(133);
    peer.raiseTempo();
    await expect.poll(app.getBpm).toBe(134);
  },
);

test("TEMPO-2: an app that joins while playing takes the session's tempo", async () => {
  const peer = await startLinkHut();
  const app = startApp();
  await app.play();
  await waitForSessionToAge();
  await app.switchLink(true);
  await expect.poll(app.isFollowing).toBe(true);
  await sleep(SETTLING_MS);
  expect([app.getBpm(), peer.readTempo()]).toEqual([120, 120]);
});

test("TEMPO-3: playing a song leaves the session's tempo alone", async () => {
  const { app, peer } = await joinLinkHut();
  await app.play(playSong('song-a'));
  await sleep(SETTLING_MS);
  expect(selectIsPlaying(app.store.getState())).toBe(true);
  expect([app.getBpm(), peer.readTempo()]).toEqual([120, 120]);
});

test.each([
  { sessionBpm: 20, expectedBpm: 40 },
  { sessionBpm: 999, expectedBpm: 125 },
])(
  'TEMPO-4: a session at $sessionBpm BPM is played at $expectedBpm',
  async ({ sessionBpm, expectedBpm }) => {
    const { app, peer } = await joinLinkHut();
    await app.play();
    // LinkHut moves by 1 BPM for each key, so a third member sets the tempo.
    const member = startCoreLinkSession();
    member.setEnabled(true);
    await expect.poll(() => member.captureSnapshot(4).peerCount).toBe(2);
    member.setTempo(sessionBpm);
    await expect.poll(app.getBpm).toBe(expectedBpm);
    await sleep(SETTLING_MS);
    expect(peer.readTempo()).toBeCloseTo(sessionBpm, 1);
  },
);

test('TEMPO-5: alone, switching Link on and off keeps the tempo', async () => {
  const app = startApp(87);
  for (const isEnabled of [true, false]) {
    await app.switchLink(isEnabled);
    await sleep(200);
    expect([app.getBpm(), app.session.captureSnapshot(4).bpm]).toEqual([87, expect.closeTo(87)]);
  }
});

test('BEATTIME-1: alone, switching Link on and off causes no jump', async () => {
  const app = startApp(FAST_BPM);
  await app.play();
  for (const isEnabled of [true, false]) {
    await waitForBars(1.3);
    await app.switchLink(isEnabled);
  }
  await waitForBars(1.3);
  expectSteadyBars(app.stopAndListHitTimes(), 4);
});

test('BEATTIME-2: a newcomer causes no jump', async () => {
  const { app } = await playFastBeforeLinkHut();
  await waitForBars(2);
  expectSteadyBars(app.stopAndListHitTimes(), 4);
});

test.each(['leave', 'kill'] as const)(
  'playback continues without a jump after the peer ends by %s',
  async (method) => {
    const { app, peer } = await playFastWithLinkHut();
    await waitForBars(2);
    await peer[method]();
    await expect.poll(app.isFollowing).toBe(false);
    await waitForBars(2);
    expectSteadyBars(app.stopAndListHitTimes(), 3);
  },
);

test.each([
  { founder: 'LinkHut', startPlaying: playFastWithLinkHut },
  { founder: 'the app', startPlaying: playFastBeforeLinkHut },
])(
  "AUDIOENGINE-1: downbeats are within 3 ms of LinkHut's accents when $founder is first",
  // LinkHut's own clicks are mistimed for seconds if the machine starves its audio thread.
  { retry: 1 },
  async ({ startPlaying }) => {
    const { app, peer } = await startPlaying();
    const accentTimes = peer.recordBarLines();
    // The first accent may come before the app has started.
    await expect.poll(() => accentTimes.length).toBeGreaterThan(MEASURED_BAR_COUNT);
    await waitForBars(0.5);

    const hitTimes = app.stopAndListHitTimes().map((time) => app.output.toHeardTime(time));
    const errors = accentTimes
      .slice(1, MEASURED_BAR_COUNT + 1)
      .map((accentTime) => Math.min(...hitTimes.map((time) => Math.abs(time - accentTime))));
    console.info('Errors in ms:', errors.map((error) => (error * 1000).toFixed(2)).join(' '));
    expect(getMaxError(errors, 0)).toBeLessThan(TOLERANCE_SECONDS);
  },
);
