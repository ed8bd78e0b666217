import { expect, test } from 'vitest';
import { playPreview, stopPreview } from '../../src/state/transfer/previewCommands';
import { createMidiApp } from '../midi/midiApp';
import { createRhythm } from '../support/builders';

const PAD_2_NOTE = 62;

test('closing a preview leaves a pad that has taken over playing', async () => {
  const app = await createMidiApp();
  const rhythms = { preview: createRhythm({ id: 'preview' }) };
  app.store.dispatch(playPreview({ rhythms, song: null }));
  app.sendNote(PAD_2_NOTE);
  app.output.advanceBy(3);
  app.store.dispatch(stopPreview());
  expect(app.getStatus().playingCue?.rhythmId).toBe('bell');
});
