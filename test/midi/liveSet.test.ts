import { expect, test } from 'vitest';
import { editNewRhythm } from '../../src/state/editor/documentCommands';
import { tapStep } from '../../src/state/editor/editCommands';
import { switchToDraft } from '../../src/state/editor/previewCommands';
import {
  requestEnding,
  stopPlayback,
  togglePlayback,
} from '../../src/state/transport/transportCommands';
import { selectTransportRhythm } from '../../src/state/transport/transportSelectors';
import { tabActivated } from '../../src/state/transport/transportSlice';
import { createPattern, createRhythm } from '../support/builders';
import { createClockSender } from './clockSender';
import { createMidiApp, type MidiApp } from './midiApp';

const PAD_2_NOTE = 62;
const EMPTY_PAD_NOTE = 64;

function getTransportTitle(app: MidiApp) {
  return selectTransportRhythm(app.store.getState())?.name;
}

async function createEditingApp() {
  const app = await createMidiApp();
  app.store.dispatch(tabActivated('editor'));
  app.store.dispatch(editNewRhythm('Draft'));
  return app;
}

test('an empty pad does not change what Play starts', async () => {
  const app = await createEditingApp();
  app.sendNote(EMPTY_PAD_NOTE);
  expect(getTransportTitle(app)).toBe('Draft');
});

test.each([
  ['an edit', tapStep(0, 0)],
  ['Hear this rhythm', switchToDraft()],
])('after a pad, %s makes Play start the open rhythm again', async (_, command) => {
  const app = await createEditingApp();
  app.sendNote(PAD_2_NOTE);
  app.store.dispatch(command);
  app.store.dispatch(stopPlayback());
  expect(getTransportTitle(app)).toBe('Draft');
});

test('Play in Settings starts the selection of the previous tab', async () => {
  const app = await createMidiApp();
  app.sendNote(PAD_2_NOTE);
  app.store.dispatch(tabActivated('settings'));
  app.store.dispatch(togglePlayback());
  expect(app.getStatus().playingCue?.rhythmId).toBe('bell');
});

test('a pad pressed during the count-in plays from the first bar', async () => {
  const app = await createMidiApp({ 'settings/countInBars': 1 });
  app.store.dispatch(togglePlayback());
  app.output.advanceBy(1);
  app.sendNote(PAD_2_NOTE);
  app.output.advanceBy(1.5);
  expect(app.playhead.getPosition()?.bar).toMatchObject({ barIndex: 0, padIndex: 1 });
});

test('a sequencer that loops keeps the pad that is playing, whichever tab is showing', async () => {
  const app = await createMidiApp({ 'settings/midiClock': 'follow' });
  const sender = createClockSender(app);
  app.sendNote(PAD_2_NOTE);
  app.sendBytes(0xfa);
  sender.sendBeats(4, 120);
  app.store.dispatch(tabActivated('grooves'));
  app.sendBytes(0xf2, 0, 0);
  sender.sendBeats(1, 120);
  expect(app.getStatus().playingCue?.rhythmId).toBe('bell');
});

test("a clock that is plugged in again keeps the sender's bar line", async () => {
  const app = await createMidiApp({ 'settings/midiClock': 'follow' });
  const sender = createClockSender(app);
  app.sendBytes(0xfa);
  sender.sendBeats(4, 120);
  app.midi.setPluggedIn(false);
  sender.sendBeats(5, 120);
  app.midi.setPluggedIn(true);
  sender.sendBeats(3.5, 120);
  expect(app.playhead.getPosition()).toMatchObject({ bar: { barIndex: 3 }, beatIndex: 0 });
});

test('a pad pressed after the last hit of an ending is selected, and does not start', async () => {
  const ending = createPattern('3... .... .... ....');
  const app = await createMidiApp({ 'rhythms/rhythm-a': createRhythm({ ending }) });
  app.store.dispatch(togglePlayback());
  app.store.dispatch(requestEnding());
  app.output.advanceBy(3);
  app.sendNote(PAD_2_NOTE);
  app.output.advanceBy(2);
  expect(app.getStatus().state).toBe('stopped');
});
