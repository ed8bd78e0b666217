import { describe, expect, test } from 'vitest';
import { findKitSoundId } from '../../src/formats/midiImport/kitSounds';
import { findSound } from '../../src/library/sounds/catalog';
import { importEvents, importFile } from './importSupport';
import {
  createEnd,
  createMeter,
  createMidiFile,
  createNotes,
  createRockBeat,
  createTempo,
  createText,
  HIHAT,
  KICK,
  repeatOffsets,
  SNARE,
} from './midiBuilder';

const ROCK_ROWS = {
  'kick-hit': '2.........2.....',
  'snare-hit': '....2.......2...',
  'hihat-closed': '2.2.2.2.2.2.2.2.',
};

describe('sources', () => {
  test('one track, a separate tempo track and a track for each drum give the same rhythm', () => {
    const notes = createRockBeat();
    const tempo = createTempo(97);
    const layouts = [
      [[tempo, ...notes]],
      [[tempo], notes],
      [[tempo], notes.slice(0, 2), [], notes.slice(2, 4), notes.slice(4)],
    ];
    for (const tracks of layouts) {
      const { rows, groove, warnings } = importFile(createMidiFile(tracks));
      expect([rows, groove.tempo, warnings]).toEqual([ROCK_ROWS, 97, []]);
    }
  });

  test('channel 10 is the default even if another channel has more notes', () => {
    const melody = createNotes(60, repeatOffsets([0, 0.25], 20), 100, 1);
    expect(importEvents([...melody, ...createRockBeat()]).rows).toEqual(ROCK_ROWS);
  });

  test('drums on another channel can be chosen', () => {
    const events = [...createNotes(75, [0]), ...createRockBeat(1, 0, 3)];
    const source = { channel: 2, trackIndex: null };
    expect(importEvents(events, { source }).rows).toEqual(ROCK_ROWS);
  });

  test('the track named as drums is the default when all tracks share channel 1', () => {
    const bass = createNotes(40, repeatOffsets([0, 0.25], 20), 100, 1);
    const drums = [createText('trackName', 'Bateria'), ...createRockBeat(1, 0, 1)];
    expect(importFile(createMidiFile([bass, drums])).rows).toEqual(ROCK_ROWS);
  });

  test('a track of a format 2 file keeps its own tempo and notes', () => {
    const tracks = [
      [createTempo(90), ...createRockBeat()],
      [createTempo(150), ...createNotes(75, [0])],
    ];
    const { rows, groove } = importFile(createMidiFile(tracks, { format: 2 }));
    expect([rows, groove.tempo]).toEqual([ROCK_ROWS, 90]);
  });
});

describe('bars', () => {
  test('the default bar is the groove, not a count-in, an empty bar or a fill', () => {
    const countIn = createNotes(37, repeatOffsets([0], 16));
    const fill = createNotes(48, repeatOffsets([20, 20.25, 20.5, 20.75], 4));
    const events = [...countIn, ...fill, ...createNotes(KICK, [20]), ...createRockBeat(2, 24)];
    expect(importEvents(events)).toMatchObject({ barNumber: 7, rows: ROCK_ROWS });
  });

  test.each([
    [4, 4, '2...............'],
    [2, 4, '2...............'],
    [3, 4, '2.......................'],
    [6, 8, '2.......................'],
  ])('an early downbeat stays in its bar of %i/%i', (numerator, denominator, expected) => {
    const barQuarters = (4 * numerator) / denominator;
    const kicks = createNotes(KICK, [0, barQuarters - 0.1]);
    const events = [createMeter(numerator, denominator), ...kicks, createEnd(2 * barQuarters)];
    const rows = [0, 1].map((barIndex) => importEvents(events, { barIndex }).rows['kick-hit']);
    expect(rows).toEqual([expected, expected]);
  });

  test('an early downbeat at the end of a loop belongs to its first bar', () => {
    const { rows } = importEvents([...createNotes(KICK, [2, 3.95]), createEnd(4)]);
    expect(rows['kick-hit']).toBe('2.......2.......');
  });

  test('bars are numbered across changes of meter, and take the tempo at their start', () => {
    const changes = [createMeter(3, 4), createMeter(2, 4, 6), createTempo(80, 8)];
    const { barNumber, groove } = importEvents([...changes, ...createNotes(KICK, [8])]);
    expect([barNumber, groove.timeSig, groove.tempo]).toEqual([4, '2/4', 80]);
  });

  test('a long silence adds no bars to the list', () => {
    const { part } = importEvents(createNotes(KICK, [0, 400_000]));
    expect(part.bars.map(({ number }) => number)).toEqual([1, 100_001]);
  });
});

describe('meter and tempo', () => {
  test('6/8 counts its tempo in dotted quarters', () => {
    const events = [createMeter(6, 8), createTempo(141), ...createNotes(KICK, [0, 1, 1.5])];
    const { groove, rows } = importEvents(events);
    expect([groove.timeSig, groove.tempo]).toEqual(['6/8', 94]);
    expect(rows['kick-hit']).toBe('2.......2...2...........');
  });

  test('12/8 becomes 4/4 in triplets', () => {
    const { rows, warnings } = importEvents([
      createMeter(12, 8),
      ...createNotes(KICK, [0, 1, 5.5]),
    ]);
    expect(rows['kick-hit']).toBe('2...2.................2.');
    expect(warnings).toEqual([{ type: 'meterConverted', meter: '12/8', timeSig: '4/4' }]);
  });

  test('a longer bar is cut, and the lost notes are reported', () => {
    const { warnings } = importEvents([createMeter(5, 4), ...createNotes(KICK, [0, 4, 4.5])]);
    expect(warnings).toEqual([{ type: 'barCut', meter: '5/4', timeSig: '4/4', count: 2 }]);
  });

  test('a shorter bar is padded with silence, not with the next bar', () => {
    const { rows, warnings } = importEvents([createMeter(7, 8), ...createNotes(KICK, [0, 3, 3.5])]);
    expect(rows['kick-hit']).toBe('2...........2...');
    expect(warnings).toEqual([{ type: 'barPadded', meter: '7/8', timeSig: '4/4' }]);
  });

  test('a tempo out of range is clamped and reported', () => {
    const { warnings } = importEvents([createTempo(300), ...createRockBeat()]);
    expect(warnings).toEqual([{ type: 'tempoClamped', fileBpm: 300, bpm: 240 }]);
  });
});

describe('grid', () => {
  const shuffle = createNotes(HIHAT, repeatOffsets([0, 2 / 3], 4));

  test('triplets get 24 steps', () => {
    expect(importEvents(shuffle).rows['hihat-closed']).toBe('2...2.'.repeat(4));
  });

  test('triplets forced onto 16 steps are reported as off the grid', () => {
    const { warnings } = importEvents(shuffle, { stepsPerBar: 16 });
    expect(warnings).toEqual([{ type: 'offGrid', count: 4 }]);
  });

  test('uneven samba sixteenths get 16 steps and become the feel', () => {
    const { rows, groove } = importEvents(
      createNotes(SNARE, repeatOffsets([0, 0.25, 0.45, 0.675], 8)),
    );
    expect([rows['snare-hit'], groove.feel]).toEqual(['2'.repeat(16), [0, 0, -0.2, -0.3]]);
  });

  test('thirty-second notes in 2/4 get their own steps', () => {
    const { rows } = importEvents([createMeter(2, 4), ...createNotes(SNARE, [0, 0.125, 1.875])]);
    expect(rows['snare-hit']).toBe('22.............2');
  });

  test.each([
    ['double', [1, 1.125]],
    ['roll', [1, 1 + 1 / 12, 1 + 2 / 12]],
    ['flam', [0.95, 1]],
  ])('fast notes become a %s', (ornament, quarters) => {
    const { groove, warnings } = importEvents(createNotes(SNARE, quarters));
    expect([groove.tracks[0].strokes?.[4], warnings]).toEqual([ornament, []]);
  });

  test('a faint bounce is merged instead of becoming a double', () => {
    const events = [...createNotes(KICK, [1], 120), ...createNotes(KICK, [1.12], 20)];
    expect(importEvents(events, { stepsPerBar: 16 }).warnings).toContainEqual({
      type: 'merged',
      count: 1,
    });
  });
});

describe('dynamics', () => {
  function importVelocities(velocities: number[]) {
    const notes = velocities.flatMap((velocity, index) =>
      createNotes(SNARE, [index / 4], velocity),
    );
    return importEvents(notes).rows['snare-hit'].slice(0, velocities.length);
  }

  test.each([
    [[127, 127, 127, 127], '2222'],
    [[40, 40, 40, 40], '2222'],
    [[96, 104, 99, 101], '2222'],
    [[127, 100, 100, 100], '3222'],
    [[100, 35, 100, 35], '2121'],
    [[118, 31, 74, 44, 125, 83], '312132'],
  ])('velocities %j become %s', (velocities, expected) => {
    expect(importVelocities(velocities)).toBe(expected);
  });

  test('a steadily quiet drum is not turned into ghost notes', () => {
    const events = [...createNotes(KICK, [0], 127), ...createNotes(HIHAT, [0, 2], 45)];
    expect(importEvents(events).rows['hihat-closed']).toBe('2.......2.......');
  });
});

describe('sounds', () => {
  test('every General MIDI percussion note has a sound of the catalogue', () => {
    for (let noteNumber = 35; noteNumber <= 81; noteNumber++)
      expect(findSound(findKitSoundId(noteNumber)!), `note ${noteNumber}`).toBeDefined();
  });

  test("strokes of one instrument share a row, including Roland's hi-hat edge", () => {
    const { tracks } = importEvents([...createNotes(22, [0, 1]), ...createNotes(26, [2])]).groove;
    expect(tracks.map(({ soundId, strokes }) => [soundId, strokes?.[8]])).toEqual([
      ['hihat-closed', 'open'],
    ]);
  });

  test('of two notes on one step of a row, the louder stays and the other is reported', () => {
    const events = [...createNotes(SNARE, [0, 1], 60), ...createNotes(40, [0], 120)];
    const { groove, warnings } = importEvents(events);
    expect(groove.tracks[0].strokes?.[0]).toBe('rimshot');
    expect(warnings).toEqual([{ type: 'merged', count: 1 }]);
  });

  const nineInstruments = [
    ...createNotes(39, [0]),
    ...[36, 38, 42, 43, 48, 49, 51, 75].flatMap((noteNumber) => createNotes(noteNumber, [0, 1])),
  ];

  test('of nine instruments, the one with the fewest notes is left out and reported', () => {
    const { mappings, warnings } = importEvents(nineInstruments);
    expect(mappings.filter(({ isIncluded }) => !isIncluded)).toMatchObject([{ noteNumber: 39 }]);
    expect(warnings).toEqual([{ type: 'noRow', count: 1 }]);
  });

  test('leaving a note out frees its row', () => {
    const { rows, warnings } = importEvents(nineInstruments, { soundChoices: { 75: null } });
    expect([rows['palmas-hit'], warnings]).toEqual(['2...............', []]);
  });

  test('a note without a sound is reported', () => {
    expect(importEvents(createNotes(110, [0, 1])).warnings).toEqual([
      { type: 'noSound', count: 2 },
    ]);
  });

  test('a chosen sound replaces the default', () => {
    const { rows } = importEvents(createNotes(KICK, [0]), {
      soundChoices: { 36: 'zabumba-muted' },
    });
    expect(rows).toEqual({ 'zabumba-muted': '2...............' });
  });
});
