import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CLOCK, encodeMessage, START, STOP } from '../../src/midi/message';
import { changeMixStrip } from '../../src/state/practice/mixCommands';
import { changeSetting, changeTempo } from '../../src/state/settings/settingsCommands';
import { requestFill, togglePlayback } from '../../src/state/transport/transportCommands';
import { createRhythm, createTrack } from '../support/builders';
import { createMidiApp, listUnpairedNotes, START_TIME } from './midiApp';

const FULL_ROW = '3212 3212 3212 3212';
const ROLLS = createRhythm({
  tracks: [
    createTrack(FULL_ROW, { strokes: Array(4).fill(['flam', 'roll', null, 'double']).flat() }),
    createTrack(FULL_ROW, { soundId: 'tarol-hit' }),
  ],
});

async function startApp(records = {}) {
  const app = await createMidiApp({ 'settings/midiOutOn': true, ...records });
  app.store.dispatch(togglePlayback());
  return app;
}

describe('notes', () => {
  test('nothing is sent while MIDI out is off', async () => {
    const app = await startApp({ 'settings/midiOutOn': false });
    app.output.advanceBy(2);
    expect(app.sentMessages).toEqual([]);
  });

  test('each hit is a note on channel 10 with its slot and velocity', async () => {
    const app = await startApp();
    app.output.advanceBy(1.7);
    expect(app.listSentNotes()).toMatchObject(
      Array(4).fill({ channel: 10, data1: 36, data2: 120 }),
    );
  });

  test('timestamps equal the times of the audio, with swing and feel', async () => {
    const app = await startApp({ 'settings/rhythmId': 'batucada', 'settings/swing': 60 });
    app.output.advanceBy(6);
    const endTime = START_TIME + 4;
    const audioTimes = app.output.listPlayedHits().filter(({ time }) => time < endTime);
    const notes = app.listSentNotes().filter(({ timestamp }) => timestamp < endTime * 1000);
    expect(notes.length).toBeGreaterThan(100);
    expect(notes.map(({ timestamp }) => timestamp)).toEqual(
      audioTimes.map(({ time }) => expect.closeTo(time * 1000, 1)),
    );
  });

  test('the latency trim delays the timestamps', async () => {
    const app = await startApp({ 'settings/extraLatencyMs': 150 });
    app.output.advanceBy(2);
    expect(app.listSentNotes()[0].timestamp).toBeCloseTo(
      app.output.listPlayedHits()[0].time * 1000 + 150,
    );
  });

  test('two rows on one General MIDI note send it once', async () => {
    const app = await startApp({
      'rhythms/rhythm-a': createRhythm({
        tracks: [
          createTrack('1... .... .... ....'),
          createTrack('3... .... .... ....', { soundId: 'tarol-hit' }),
        ],
      }),
      'settings/noteMapId': 'generalMidi',
    });
    app.output.advanceBy(1);
    expect(app.listSentNotes()).toMatchObject([{ data1: 38, data2: 120 }]);
  });

  test('a muted instrument and the click send nothing', async () => {
    const app = await createMidiApp({ 'settings/midiOutOn': true, 'settings/clickOn': true });
    app.store.dispatch(changeMixStrip('caixa', { isMuted: true }));
    app.store.dispatch(togglePlayback());
    app.output.advanceBy(3);
    expect(app.output.listPlayedHits()).not.toEqual([]);
    expect(app.sentMessages).toEqual([]);
  });

  test('notes that a stall has made late are dropped', async () => {
    const app = await startApp();
    app.output.stallFor(3.2);
    app.output.advanceBy(0.05);
    expect(app.listSentNotes()).toHaveLength(1);
  });

  test('on and off alternate through any changes at 240 BPM and swing 100', async () => {
    const command = fc.oneof(
      fc.constant(togglePlayback()),
      fc.constant(requestFill()),
      fc.boolean().map((isMuted) => changeMixStrip('caixa', { isMuted })),
      fc.boolean().map((isOn) => changeSetting('midiOutOn', isOn)),
      fc.integer({ min: 1, max: 2 }).map((channel) => changeSetting('midiOutChannel', channel)),
      fc.constantFrom('slots', 'generalMidi').map((id) => changeSetting('noteMapId', id)),
      fc.constantFrom(0, 100).map((swing) => changeSetting('swing', swing)),
      fc.constantFrom(40, 240).map(changeTempo),
    );
    const steps = fc.array(fc.tuple(command, fc.integer({ min: 0, max: 200 })), { minLength: 30 });
    await fc.assert(
      fc.asyncProperty(steps, async (steps) => {
        const app = await startApp({
          'rhythms/rhythm-a': ROLLS,
          'settings/bpm': 240,
          'settings/swing': 100,
        });
        for (const [command, delayMs] of steps) {
          app.output.advanceBy(delayMs / 1000);
          app.store.dispatch(command);
        }
        expect(app.listSentNotes()).not.toEqual([]);
        expect(listUnpairedNotes(app.sentMessages)).toEqual([]);
      }),
      { seed: 1, numRuns: 12 },
    );
  });

  test('a device that is plugged in again gets All Notes Off', async () => {
    const app = await startApp();
    app.midi.setPluggedIn(false);
    app.midi.setPluggedIn(true);
    expect(encodeMessage(app.sentMessages.at(-1))).toEqual([0xb9, 123, 0]);
  });

  test('an echo of a note that is also a pad trigger is ignored', async () => {
    const app = await startApp({
      'rhythms/rhythm-a': createRhythm({
        tracks: [createTrack(FULL_ROW, { soundId: 'tamborim-nylon-hit' })],
      }),
      'settings/noteMapId': 'generalMidi',
    });
    app.output.advanceBy(0.05);
    app.sendBytes(...encodeMessage(app.listSentNotes()[0]));
    expect(app.getTransport().selectedPadIndex).toBeNull();
    app.sendNote(60);
    expect(app.getTransport().selectedPadIndex).toBe(0);
  });
});

describe('clock', () => {
  const SEND_CLOCK = { 'settings/midiClock': 'send' };
  const listTimestamps = (app, status: number) =>
    app.sentMessages
      .filter((message) => message.status === status)
      .map(({ timestamp }) => timestamp);

  test('Start precedes the first pulse, and Stop follows the last', async () => {
    const app = await startApp({ ...SEND_CLOCK, 'settings/midiOutOn': false });
    app.output.advanceBy(1);
    app.store.dispatch(togglePlayback());
    const statuses = app.sentMessages.map(({ status }) => status);
    expect(statuses).toEqual([START, ...Array(statuses.length - 2).fill(CLOCK), STOP]);
  });

  test('every 24th pulse is on a beat, through a change of tempo', async () => {
    const app = await startApp(SEND_CLOCK);
    app.output.advanceBy(2.2);
    app.store.dispatch(changeTempo(90));
    app.output.advanceBy(4);
    expect(listTimestamps(app, CLOCK).filter((_, index) => index % 24 === 0)).toEqual(
      app.listSentNotes().map(({ timestamp }) => expect.closeTo(timestamp, 3)),
    );
  });

  test('Start waits for the end of the count-in', async () => {
    const app = await startApp({ ...SEND_CLOCK, 'settings/countInBars': 1 });
    app.output.advanceBy(3);
    expect(listTimestamps(app, CLOCK)[0]).toBe(app.listSentNotes()[0].timestamp);
  });

  test('after a long stall the receiver is restarted on a bar line', async () => {
    const app = await startApp(SEND_CLOCK);
    app.output.stallFor(3);
    app.output.advanceBy(2);
    const [firstStart, secondStart] = listTimestamps(app, START);
    expect(secondStart - firstStart).toBeCloseTo(4000);
  });
});
