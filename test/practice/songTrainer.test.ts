import { expect, test } from 'vitest';
import { changeSong } from '../../src/state/songs/songCommands';
import { playSong } from '../../src/state/transport/transportCommands';
import { createMidiApp } from '../midi/midiApp';
import { createSong } from '../support/builders';

test("the trainer climbs from the current BPM, in place of a song's tempos", async () => {
  const app = await createMidiApp({
    'songs/song-a': createSong([{}, { tempo: 200 }], { tempo: 140 }),
    'settings/bpm': 60,
    'settings/trainerOn': true,
    'settings/trainerBars': 1,
  });
  app.store.dispatch(playSong('song-a'));
  app.output.advanceBy(5);
  expect(app.getSettings().bpm).toBe(62);
});

test("an edit of the playing song's tempo does not interrupt the trainer", async () => {
  const app = await createMidiApp({
    'songs/song-a': createSong([{ bars: 4 }], { tempo: 140 }),
    'settings/bpm': 60,
    'settings/trainerOn': true,
  });
  app.store.dispatch(playSong('song-a'));
  app.store.dispatch(changeSong('song-a', { tempo: 200 }));
  app.output.advanceBy(1);
  expect(app.getSettings().bpm).toBe(60);
});
