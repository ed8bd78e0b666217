import { expect, test } from 'vitest';
import { pickRhythm } from '../../src/state/rhythms/rhythmCommands';
import {
  changeTempo,
  setLinkEnabled,
  setMidiClockMode,
} from '../../src/state/settings/settingsCommands';
import { togglePlayback } from '../../src/state/transport/transportCommands';
import { createRhythm, createSong, createTrack } from '../support/builders';
import { songSelected } from '../../src/state/transport/transportSlice';
import { createClockSender } from './clockSender';
import { BELL, createMidiApp } from './midiApp';

const SIXTEENTHS = createRhythm({ tracks: [createTrack('3222 2222 2222 2222')] });

async function createFollower(records = {}, jitterMs = 0) {
  const app = await createMidiApp({
    'rhythms/rhythm-a': SIXTEENTHS,
    'settings/midiClock': 'follow',
    ...records,
  });
  const sender = createClockSender(app, jitterMs);

  /** Stops the sender, and returns each hit's distance from its pulse in milliseconds. */
  function listErrorsMs(pulsesPerHit = 6) {
    app.sendBytes(0xfc);
    app.output.advanceBy(2);
    return app.output
      .listPlayedHits()
      .map(({ time }, index) => Math.abs(time - sender.pulseTimes[index * pulsesPerHit]) * 1000);
  }
  return { ...app, ...sender, listErrorsMs };
}

test('the tempo follows the clock while stopped', async () => {
  const app = await createFollower();
  app.sendBeats(2, 97);
  expect(app.getSettings().bpm).toBe(97);
  expect(app.getStatus()).toMatchObject({ state: 'stopped', isFollowing: true });
});

test('clock and Start are ignored unless it is followed', async () => {
  const app = await createFollower({ 'settings/midiClock': 'off' });
  app.sendBytes(0xfa);
  app.sendBeats(2, 97);
  expect(app.getSettings().bpm).toBe(120);
  expect(app.getStatus().state).toBe('stopped');
});

test('after Start the downbeat sounds, and every later hit is on its pulse', async () => {
  const app = await createFollower({ 'settings/bpm': 100 });
  app.sendBytes(0xfa);
  app.sendBeats(8, 100);
  const [downbeatErrorMs, ...errorsMs] = app.listErrorsMs();
  expect(downbeatErrorMs).toBeCloseTo(app.output.limits.minLeadSeconds * 1000);
  expect(errorsMs).toHaveLength(31);
  expect(Math.max(...errorsMs)).toBeLessThan(0.6);
});

test.each([40, 133, 240])(
  'a clock at %i BPM with 2 ms of jitter is followed within 3 ms',
  async (bpm) => {
    const app = await createFollower({}, 2);
    app.sendBytes(0xfa);
    app.sendBeats(32, bpm);
    const errorsMs = app.listErrorsMs();
    expect(errorsMs).toHaveLength(128);
    expect(Math.max(...errorsMs.slice(4))).toBeLessThan(3);
  },
);

test('a beat after a jump in tempo the hits are on their pulses again, and none is lost', async () => {
  const app = await createFollower({}, 1);
  app.sendBytes(0xfa);
  app.sendBeats(4, 120);
  app.sendBeats(4, 150);
  const errorsMs = app.listErrorsMs();
  expect(errorsMs).toHaveLength(32);
  expect(Math.max(...errorsMs.slice(20))).toBeLessThan(3);
});

test('a clock at 300 BPM is followed in half time', async () => {
  const app = await createFollower();
  app.sendBeats(4, 300);
  expect(app.getSettings().bpm).toBe(150);
});

test('Continue resumes where Stop left off', async () => {
  const app = await createFollower();
  app.sendBytes(0xfa);
  app.sendBeats(6, 120);
  app.sendBytes(0xfc);
  app.sendBeats(3, 120);
  app.sendBytes(0xfb);
  app.sendBeats(0.5, 120);
  expect(app.playhead.getPosition()).toMatchObject({ bar: { barIndex: 1 }, beatIndex: 2 });
});

test('Song Position selects the part of a song', async () => {
  const song = createSong([{ bars: 8 }, { bars: 8, rhythmId: 'bell' }], { tempo: 60 });
  const app = await createFollower({ 'songs/song-a': song });
  app.store.dispatch(songSelected('song-a'));
  // 160 sixteenths are 10 bars.
  app.sendBytes(0xf2, 32, 1, 0xfb);
  app.sendBeats(2, 120);
  expect(app.playhead.getPosition()?.bar).toMatchObject({ barIndex: 10, song: { partIndex: 1 } });
});

test("Play waits for a running sender's bar line", async () => {
  const app = await createFollower();
  app.sendBytes(0xfa);
  app.sendBeats(1, 120);
  app.store.dispatch(togglePlayback());
  const stopTime = app.output.context.currentTime;
  app.sendBeats(1, 120);
  app.store.dispatch(togglePlayback());
  app.sendBeats(6, 120);
  const firstHit = app.output.listPlayedHits().find(({ time }) => time > stopTime);
  expect(firstHit.time).toBeCloseTo(app.pulseTimes[96], 3);
});

test('playback goes on at the last tempo when the clock is unplugged', async () => {
  const app = await createFollower();
  app.sendBytes(0xfa);
  app.sendBeats(4, 90);
  app.output.advanceBy(5);
  expect(app.getStatus()).toMatchObject({ state: 'playing', isFollowing: false });
  expect(app.getSettings().bpm).toBe(90);
});

test("a song's own tempo applies to the next part once the clock is unplugged", async () => {
  const song = createSong([{}, { rhythmId: 'bell', tempo: 240 }], { tempo: 120 });
  const app = await createFollower({ 'songs/song-a': song });
  app.store.dispatch(songSelected('song-a'));
  app.sendBytes(0xfa);
  app.sendBeats(2.9, 120);
  app.output.advanceBy(0.6);
  app.output.stallFor(0.3);
  app.output.advanceBy(3);
  const [first, second] = app.output
    .listPlayedHits()
    .filter(({ soundId }) => soundId === 'agogo-low');
  expect(second.time - first.time).toBeCloseTo(0.25);
});

test.each([
  ['an edit of the BPM', changeTempo(150)],
  ['picking a slower rhythm', pickRhythm({ ...BELL, tempo: 60 })],
])('%s does not change a followed tempo', async (_, command) => {
  const app = await createFollower();
  app.sendBeats(2, 120);
  app.store.dispatch(command);
  expect(app.getSettings().bpm).toBe(120);
});

test('Link and MIDI clock switch each other off', async () => {
  const app = await createFollower();
  app.store.dispatch(setLinkEnabled(true));
  expect(app.getSettings()).toMatchObject({ syncOn: true, midiClock: 'off' });
  app.store.dispatch(setMidiClockMode('follow'));
  expect(app.getSettings()).toMatchObject({ syncOn: false, midiClock: 'follow' });
});
