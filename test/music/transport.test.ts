import { describe, expect, test } from 'vitest';
import { planBar } from '../../src/music/planBar';
import type { Pattern, Rhythm } from '../../src/music/rhythm';
import type { Song } from '../../src/music/song';
import { getNextBar, refreshBar } from '../../src/music/transport/advance';
import type { Bar, GrooveSettings } from '../../src/music/transport/bar';
import { applyCommand, type TransportCommand } from '../../src/music/transport/commands';
import { getFirstBar, type StartRequest } from '../../src/music/transport/start';
import { getTransportStatus } from '../../src/music/transport/status';
import {
  createRepertoire,
  createRhythm,
  createSong,
  createTrack,
  PLAIN_SETTINGS,
} from '../support/builders';

/** One hit on each beat. A bar's stroke is its one-character label, which shows in the plan. */
function createLabelledPattern(barLabels: string): Pattern {
  const strokes = [...barLabels].flatMap((label) => Array(16).fill(label));
  return {
    tracks: [createTrack('3...'.repeat(4 * barLabels.length), { strokes })],
    bars: barLabels.length,
  };
}

const RHYTHM_A = createRhythm({
  tracks: createLabelledPattern('a').tracks,
  fills: [createLabelledPattern('F'), createLabelledPattern('G')],
  intro: createLabelledPattern('IJ'),
  ending: createLabelledPattern('YZ'),
});
const RHYTHM_B = createRhythm({ id: 'rhythm-b', tracks: createLabelledPattern('b').tracks });

const CUE_A = { rhythmId: 'rhythm-a', padIndex: 0 };
const START_INTRO: StartRequest = { type: 'rhythm', cue: CUE_A, section: 'intro' };
const FILL: TransportCommand = { type: 'fill' };
const END: TransportCommand = { type: 'end' };
const PAD_A: TransportCommand = { type: 'switch', cue: CUE_A, withFill: false };
const PAD_B: TransportCommand = { ...PAD_A, cue: { rhythmId: 'rhythm-b', padIndex: 1 } };

interface Scenario {
  request?: StartRequest;
  rhythm?: Partial<Rhythm>;
  song?: Song;
  /** Replaces `song` during the first bar. */
  editedSong?: Song;
  settings?: Partial<GrooveSettings>;
  /** Each is a command and the beat, counted from the start, at which it arrives. */
  commands?: [number, TransportCommand][];
}

/** Returns, for at most six bars, the label of each beat and the state at the end of each bar. */
function runScenario({
  request,
  rhythm,
  song,
  editedSong = song,
  settings,
  commands = [],
}: Scenario) {
  const rhythms = [{ ...RHYTHM_A, ...rhythm }, RHYTHM_B];
  const repertoire = createRepertoire(rhythms, editedSong && [editedSong]);
  const allSettings = { ...PLAIN_SETTINGS, ...settings };
  request ??= song ? { type: 'song', songId: song.id } : { ...START_INTRO, section: 'groove' };
  const bars: Bar[] = [];
  let bar = getFirstBar(request, createRepertoire(rhythms, song && [song]));
  while (bar && bars.length < 6) {
    bar = refreshBar(bar, repertoire);
    for (const [beat, command] of commands) {
      if (Math.floor(beat / 4) === bars.length) bar = applyCommand(bar, command, beat % 4);
    }
    bars.push(bar);
    bar = getNextBar(bar, repertoire, allSettings);
  }
  return {
    labels: bars
      .map((played) =>
        planBar(played, allSettings, 0)
          .map(({ stroke }) => stroke)
          .join(''),
      )
      .join(' '),
    states: bars.map((played) => getTransportStatus(played).state),
  };
}

function testScenarios(cases: [description: string, scenario: Scenario, expectedLabels: string][]) {
  test.each(cases)('%s', (_, scenario, expectedLabels) => {
    expect(runScenario(scenario).labels).toBe(expectedLabels);
  });
}

describe('fills', () => {
  testScenarios([
    [
      'the interval replaces every Nth bar, in rotation',
      { settings: { fillEvery: 2 } },
      'aaaa FFFF aaaa GGGG aaaa FFFF',
    ],
    [
      'a fill of two bars ends on the fill bar',
      { rhythm: { fills: [createLabelledPattern('FG')] }, settings: { fillEvery: 3 } },
      'aaaa FFFF GGGG aaaa FFFF GGGG',
    ],
    [
      'a request takes over the rest of the bar',
      { commands: [[1.5, FILL]] },
      'aaFF aaaa aaaa aaaa aaaa aaaa',
    ],
    [
      'a request in the last beat takes the next bar',
      { commands: [[3.1, FILL]] },
      'aaaa FFFF aaaa aaaa aaaa aaaa',
    ],
    [
      'a request during the intro is ignored',
      { request: START_INTRO, commands: [[7.5, FILL]] },
      'IIII JJJJ aaaa aaaa aaaa aaaa',
    ],
  ]);
});

describe('intros and endings', () => {
  testScenarios([
    [
      'intro bars do not count towards the fill interval',
      { request: START_INTRO, settings: { fillEvery: 3 } },
      'IIII JJJJ aaaa aaaa FFFF aaaa',
    ],
    [
      'a rhythm without an intro starts with a fill',
      { request: START_INTRO, rhythm: { intro: null } },
      'FFFF aaaa aaaa aaaa aaaa aaaa',
    ],
    [
      'the ending starts at the next bar line, then playback stops',
      { commands: [[1, END]] },
      'aaaa YYYY ZZZZ',
    ],
    [
      'a rhythm without an ending stops after a fill',
      { rhythm: { ending: null }, commands: [[1, END]] },
      'aaaa FFFF',
    ],
    [
      'a second End does not restart the ending',
      {
        commands: [
          [1, END],
          [5, END],
        ],
      },
      'aaaa YYYY ZZZZ',
    ],
    ['End interrupts the intro', { request: START_INTRO, commands: [[1, END]] }, 'IIII YYYY ZZZZ'],
    [
      'an audition is one bar of the groove',
      { request: { ...START_INTRO, section: 'audition' }, settings: { fillEvery: 1 } },
      'aaaa',
    ],
  ]);
});

describe('pads', () => {
  testScenarios([
    [
      'a switch waits for the bar line',
      { commands: [[5.5, PAD_B]] },
      'aaaa aaaa bbbb bbbb bbbb bbbb',
    ],
    [
      'a switch with a fill plays it in the rest of the bar',
      { commands: [[1.5, { ...PAD_B, withFill: true }]] },
      'aaFF bbbb bbbb bbbb bbbb bbbb',
    ],
    [
      'a late fill does not delay a switch',
      {
        commands: [
          [3.2, FILL],
          [3.4, PAD_B],
        ],
      },
      'aaaa bbbb bbbb bbbb bbbb bbbb',
    ],
    [
      'the playing pad cancels a queued switch',
      {
        commands: [
          [1, PAD_B],
          [2, PAD_A],
        ],
      },
      'aaaa aaaa aaaa aaaa aaaa aaaa',
    ],
    [
      'a pad takes over from an ending',
      {
        commands: [
          [1, END],
          [5, PAD_A],
        ],
      },
      'aaaa YYYY aaaa aaaa aaaa aaaa',
    ],
    [
      'End cancels a queued switch',
      {
        commands: [
          [1, PAD_B],
          [2, END],
        ],
      },
      'aaaa YYYY ZZZZ',
    ],
    [
      'a switch to a missing rhythm is skipped',
      { commands: [[1, { ...PAD_B, cue: { rhythmId: 'deleted', padIndex: 1 } }]] },
      'aaaa aaaa aaaa aaaa aaaa aaaa',
    ],
  ]);
});

describe('songs', () => {
  const song = createSong([{ bars: 2 }, { rhythmId: 'rhythm-b', bars: 3 }]);
  const [firstPart, secondPart] = song.parts;
  testScenarios([
    ['parts play for their bar counts, then playback stops', { song }, 'aaaa aaaa bbbb bbbb bbbb'],
    [
      'parts play by their order field',
      { song: { ...song, parts: [secondPart, firstPart] } },
      'aaaa aaaa bbbb bbbb bbbb',
    ],
    [
      'playback can start at any part',
      { song, request: { type: 'song', songId: song.id, partId: secondPart.id } },
      'bbbb bbbb bbbb',
    ],
    [
      'the fill interval restarts with each part',
      {
        song: createSong([
          { bars: 3, fillEvery: 2 },
          { bars: 2, fillEvery: 2 },
        ]),
      },
      'aaaa FFFF aaaa aaaa GGGG',
    ],
    [
      "a part's fill interval overrides the global one",
      { song, settings: { fillEvery: 1 } },
      'aaaa aaaa bbbb bbbb bbbb',
    ],
    [
      'a part with a missing rhythm is skipped',
      { song: createSong([{}, { rhythmId: 'deleted' }, { rhythmId: 'rhythm-b' }]) },
      'aaaa bbbb',
    ],
    [
      'a song with only missing rhythms does not start',
      { song: createSong([{ rhythmId: 'deleted' }]) },
      '',
    ],
    [
      'the intro and ending play when switched on',
      { song: createSong([{}], { playsIntro: true, playsEnding: true }) },
      'IIII JJJJ aaaa YYYY ZZZZ',
    ],
    ['End works during a song', { song, commands: [[1, END]] }, 'aaaa YYYY ZZZZ'],
    [
      'a pad takes over from a song',
      { song, commands: [[9, PAD_A]] },
      'aaaa aaaa bbbb aaaa aaaa aaaa',
    ],
    [
      'a looped part repeats, and finishes once released',
      {
        song,
        commands: [
          [1, { type: 'loopPart', isLooping: true }],
          [9, { type: 'loopPart', isLooping: false }],
        ],
      },
      'aaaa aaaa aaaa aaaa bbbb bbbb',
    ],
    [
      'a part deleted while playing ends at the bar line',
      { song, editedSong: { ...song, parts: [secondPart] } },
      'aaaa bbbb bbbb bbbb',
    ],
  ]);
});

test('the state runs from intro through playing and fillQueued to ending', () => {
  const { states } = runScenario({
    request: START_INTRO,
    commands: [
      [13, FILL],
      [21, END],
    ],
  });
  expect(states).toEqual(['intro', 'intro', 'playing', 'fillQueued', 'playing', 'ending']);
});
