import { expect, test } from 'vitest';
import { BUILT_IN_RHYTHMS } from '../../src/library/rhythms/catalog';
import { resolveStroke } from '../../src/library/sounds/catalog';
import { isOrnament } from '../../src/music/ornaments';
import { REST, type Track } from '../../src/music/rhythm';
import { renderRhythmToMidi } from '../../tools/render/renderRhythm';
import { runExport } from '../export/exportSupport';
import { createPattern, createRhythm, createSong, createTrack } from '../support/builders';
import { importFile } from './importSupport';

/** Lists each step that sounds, with the sound that its stroke resolves to. */
function listHits({ soundId, steps, strokes }: Track) {
  return steps.flatMap((velocity, index) => {
    const stroke = strokes?.[index] ?? null;
    const sound = resolveStroke(soundId, stroke)!;
    return velocity === REST
      ? []
      : { index, velocity, sound, ornament: isOrnament(stroke) && stroke };
  });
}

function describeRow(track: Track, includesSounds = true) {
  const { soundId, jamProbability, levelDb, pan } = track;
  const hits = listHits(track).map(({ index, velocity, sound, ornament }) =>
    [index, velocity, includesSounds ? sound.id : sound.generalMidiNote, ornament].join(' '),
  );
  return [soundId, jamProbability, levelDb, pan, ...hits].join();
}

test.each([
  { feel: 100, swing: 0 },
  { feel: 70, swing: 100 },
])(
  'every built-in rhythm returns from the slot map with $feel feel and $swing swing',
  async (settings) => {
    for (const rhythm of BUILT_IN_RHYTHMS) {
      const bytes = await renderRhythmToMidi(rhythm, { ...settings, bars: 1, noteMapId: 'slots' });
      const { groove, warnings } = importFile(bytes);
      const { timeSig, stepsPerBar, tempo, feel } = rhythm;
      expect(groove, rhythm.id).toMatchObject({ timeSig, stepsPerBar, tempo, feel });
      expect(
        groove.tracks.map((track) => describeRow(track)),
        rhythm.id,
      ).toEqual(rhythm.tracks.map((track) => describeRow(track)));
      expect(warnings, rhythm.id).toEqual([]);
    }
  },
);

test('every built-in row that shares no General MIDI note with another returns from that map', async () => {
  for (const rhythm of BUILT_IN_RHYTHMS) {
    const bytes = await renderRhythmToMidi(rhythm, {
      swing: 30,
      bars: 1,
      noteMapId: 'generalMidi',
    });
    const { tracks } = importFile(bytes).groove;
    const rowNotes = rhythm.tracks.map((track) =>
      listHits(track).map(({ sound }) => sound.generalMidiNote),
    );
    rhythm.tracks.forEach((track, rowIndex) => {
      const otherNotes = rowNotes.toSpliced(rowIndex, 1).flat();
      if (rowNotes[rowIndex].some((noteNumber) => otherNotes.includes(noteNumber))) return;
      expect(describeRow(tracks[rowIndex], false), rhythm.id).toBe(describeRow(track, false));
    });
  }
});

test('a triplet fill of an exported rhythm returns on its own grid', async () => {
  const steps = '3.2.2.3.2.2.3222223.....';
  const rhythm = createRhythm({ feel: [0, 0, -0.26, -0.34], fills: [createPattern(steps)] });
  const bytes = await renderRhythmToMidi(rhythm, { bars: 2, fillEvery: 2, swing: 50 });
  expect(importFile(bytes, { barIndex: 1 }).rows).toEqual({ 'caixa-hit': steps });
});

test('a roll on the last step adds no bar and no downbeat', async () => {
  const track = createTrack('.... 2... .... ...3', { strokes: [...Array(15).fill(null), 'roll'] });
  const bytes = await renderRhythmToMidi(createRhythm({ tracks: [track] }), { bars: 1 });
  const { part, groove } = importFile(bytes);
  expect([part.bars.length, groove.tracks]).toEqual([1, [track]]);
});

test("a flam on the downbeat returns from the app's loop export", async () => {
  const track = createTrack('3... .... 2... ....', { strokes: ['flam', ...Array(15).fill(null)] });
  const { file } = await runExport(createRhythm({ tracks: [track] }), {
    options: { format: 'midi' },
  });
  expect(importFile(file.bytes).groove.tracks).toEqual([track]);
});

test('each part of an exported song returns with its own rows and meter', async () => {
  const rhythms = (['4/4', '6/8', '3/4'] as const).map((meter) =>
    BUILT_IN_RHYTHMS.find(({ timeSig }) => timeSig === meter)!,
  );
  const song = createSong(rhythms.map(({ id }) => ({ rhythmId: id })));
  const { file } = await runExport(song, { options: { format: 'midi' } });
  rhythms.forEach(({ timeSig, tracks }, barIndex) => {
    const { groove } = importFile(file.bytes, { barIndex });
    expect([groove.timeSig, groove.tracks.map(listHits)]).toEqual([timeSig, tracks.map(listHits)]);
  });
});
