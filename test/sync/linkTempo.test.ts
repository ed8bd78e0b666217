import { expect, test, vi } from 'vitest';
import { chooseTempoRatio } from '../../src/music/tempoSource';
import { changeTempo } from '../../src/state/settings/settingsCommands';
import { applyRhythmTempo, playSong } from '../../src/state/transport/transportCommands';
import { createRhythm } from '../support/builders';
import { createSimulatedLinkApp } from './support/simulatedLinkApp';

async function joinPeerAt(bpm: number) {
  const app = createSimulatedLinkApp();
  await app.joinPeer(bpm);
  return app;
}

test("joining takes the peer's tempo, not the saved one", async () => {
  const app = await joinPeerAt(150);
  expect([app.getBpm(), app.getPeerBpm()]).toEqual([150, 150]);
});

test('a received tempo is shown rounded and is never written back', async () => {
  const app = await joinPeerAt(120);
  const setTempo = vi.spyOn(app.link, 'setTempo');
  await app.play();
  app.link.setPeerTempo(132.6);
  await app.advanceBy(3);
  expect(app.getBpm()).toBe(133);
  expect(setTempo).not.toHaveBeenCalled();
});

test('an edit of the BPM changes the tempo of the peers', async () => {
  const app = await joinPeerAt(120);
  app.store.dispatch(changeTempo(96));
  await app.advanceBy(1);
  expect([app.getBpm(), app.getPeerBpm()]).toEqual([96, 96]);
});

test("picking a rhythm leaves the peers' tempo alone", async () => {
  const app = await joinPeerAt(120);
  app.store.dispatch(applyRhythmTempo(createRhythm({ tempo: 70, tempoRange: [60, 80] })));
  expect([app.getBpm(), app.getPeerBpm()]).toEqual([120, 120]);
});

test("playing a song leaves the peers' tempo alone", async () => {
  const app = await joinPeerAt(120);
  await app.play(playSong('song-a'));
  await app.advanceBy(12);
  expect([app.getBpm(), app.getPeerBpm()]).toEqual([120, 120]);
});

test("the tempo trainer leaves the peers' tempo alone", async () => {
  const records = { 'settings/trainerOn': true, 'settings/trainerBars': 1 };
  const app = createSimulatedLinkApp({ records });
  await app.joinPeer(120);
  await app.play();
  await app.advanceBy(8);
  expect([app.getBpm(), app.getPeerBpm()]).toEqual([120, 120]);
});

test('a newcomer gets our tempo while we are stopped', async () => {
  const app = createSimulatedLinkApp();
  await app.switchLink(true);
  app.link.addPeer();
  await app.advanceBy(1);
  expect([app.getBpm(), app.getPeerBpm()]).toEqual([100, 100]);
});

test("a newcomer gets the tempo of the song's current part", async () => {
  const app = createSimulatedLinkApp();
  await app.switchLink(true);
  await app.play(playSong('song-a'));
  await app.advanceBy(6.5);
  app.link.addPeer();
  expect(app.getPeerBpm()).toBe(160);
});

test('a session whose peers are not yet counted is not overwritten', async () => {
  const app = createSimulatedLinkApp();
  await app.switchLink(true);
  await app.play();
  await app.advanceBy(3);
  // This is what Link shows in the middle of a join: another timeline, and no peers.
  app.link.proposeTimeline(150, app.link.captureSnapshot().time);
  await app.advanceBy(0.2);
  expect(app.link.captureSnapshot().bpm).toBe(150);
});

test.each([
  { peerBpm: 300, editedBpm: 160, expectedPeerBpm: 320 },
  { peerBpm: 30, editedBpm: 70, expectedPeerBpm: 35 },
  { peerBpm: 300, editedBpm: 100, expectedPeerBpm: 100 },
  { peerBpm: 30, editedBpm: 100, expectedPeerBpm: 100 },
])(
  'with peers at $peerBpm, an edit to $editedBpm moves them to $expectedPeerBpm',
  async ({ peerBpm, editedBpm, expectedPeerBpm }) => {
    const app = await joinPeerAt(peerBpm);
    app.store.dispatch(changeTempo(editedBpm));
    await app.advanceBy(1);
    expect([app.getBpm(), app.getPeerBpm()]).toEqual([editedBpm, expectedPeerBpm]);
  },
);

test.each([
  { sourceBpm: 240, currentRatio: 0.5, expectedRatio: 1 },
  { sourceBpm: 241, currentRatio: 1, expectedRatio: 1 },
  { sourceBpm: 250, currentRatio: 1, expectedRatio: 0.5 },
  { sourceBpm: 250, currentRatio: 0.25, expectedRatio: 0.5 },
  { sourceBpm: 479, currentRatio: 0.25, expectedRatio: 0.25 },
  { sourceBpm: 39.5, currentRatio: 1, expectedRatio: 1 },
  { sourceBpm: 20, currentRatio: 1, expectedRatio: 2 },
])(
  '$sourceBpm BPM after a ratio of $currentRatio has a ratio of $expectedRatio',
  ({ sourceBpm, currentRatio, expectedRatio }) => {
    expect(chooseTempoRatio(sourceBpm, currentRatio)).toBe(expectedRatio);
  },
);
