import { describe, expect, it } from 'vitest';
import { buildRhythms } from '../../src/library/rhythms/notation/buildRhythms';
import { ROW_DEFINITIONS } from '../../src/library/rhythms/notation/rowDefinitions';
import { findSound } from '../../src/library/sounds/catalog';
import type { Pattern } from '../../src/music/rhythm';

const NOTATION = `
bank forro
meter 2/4 16
tempo 100 80-130
section trio
  tacet apito
rhythm example: Exemplo
  # A comment.
  level -2dB
  zabumba    M..o .g    lead +0.5dB
  triangulo  mO   mO
fill virada
  lead       -    OR
triplet-fill tercinas
  zabumba    O    Ooo
intro
  triangulo  - - | - -
ending
  all        ! .
  zabumba    . M
`;

function buildExample(searchText = '', replacement = '') {
  return buildRhythms('baiao', NOTATION.replace(searchText, replacement))[0]!;
}

function formatSteps({ tracks }: Pick<Pattern, 'tracks'>) {
  return tracks.map((track) => track.steps.join(''));
}

describe('a groove', () => {
  it('spreads the symbols of each beat over its steps', () => {
    expect(formatSteps(buildExample())).toEqual([
      '3000002000001000',
      '2000300020003000',
      '0'.repeat(16),
    ]);
  });

  it('names only the strokes that differ from the default sound', () => {
    const [zabumba] = buildExample().tracks;
    expect(zabumba!.soundId).toBe('zabumba-open');
    expect(zabumba!.strokes!.slice(0, 8)).toEqual(['muted', ...Array(7).fill(null)]);
  });

  it('adds the level of the rhythm to the level of each row', () => {
    expect(buildExample().tracks.map((track) => track.levelDb)).toEqual([-1.5, -2, -2]);
  });

  it('takes jam probabilities from the roles, halved on a thirty-second grid', () => {
    const { tracks } = buildExample('mO   mO', 'mO mO loose');
    expect(tracks.map((track) => track.jamProbability)).toEqual([0.35, 0.1, 0]);
  });

  it('inherits the settings that it does not override', () => {
    expect(buildExample('level -2dB', 'tempo 70 60-90')).toMatchObject({
      bankId: 'forro',
      tempo: 70,
      tempoRange: [60, 90],
    });
  });
});

describe('a pattern', () => {
  it('copies the groove where it has a dash', () => {
    expect(formatSteps(buildExample().fills[0]!)).toEqual(['3000002030003000']);
  });

  it('stores an ornament as a stroke', () => {
    expect(buildExample().fills[0]!.tracks[0]!.strokes![12]).toBe('roll');
  });

  it('has 24 steps when it is a triplet fill', () => {
    const fill = buildExample().fills[1]!;
    expect(fill.stepsPerBar).toBe(24);
    expect(formatSteps(fill)).toEqual(['300000000000300020002000']);
  });

  it('silences the rows that an intro omits', () => {
    expect(formatSteps(buildExample().intro!)[0]).toBe('0'.repeat(32));
  });

  it('applies "all" only to rows that are neither named nor tacet', () => {
    expect(buildExample().ending!.tracks.map((track) => track.steps[0])).toEqual([0, 3, 0]);
  });

  it('has no accents in a row whose groove has none', () => {
    expect(buildExample('mO   mO', 'mo mo').ending!.tracks[1]!.steps[0]).toBe(2);
  });

  it('skips a row that the rhythm lacks', () => {
    expect(buildExample('fill virada', 'fill virada\nagogo L H')).toEqual(buildExample());
  });
});

describe('an error', () => {
  it.each([
    ['mO   mO', 'mO mS', 'row "triangulo": the instrument has no stroke "S"'],
    ['mO   mO', 'mO mOm', 'row "triangulo": beat "mOm" does not fit'],
    ['mO   mO', 'mO', 'row "triangulo": expected 2 beats'],
    ['mO   mO', 'mO mO | mO mO', 'row "triangulo": a groove must be one bar'],
    ['mO   mO', 'fO mO', 'row "triangulo": a flam is not allowed on step 1'],
    ['+0.5dB', '+0,5dB', 'row "zabumba": expected a level'],
    ['triangulo  mO', 'triangle mO', 'row "triangle": unknown row name'],
    ['triangulo  mO', 'zabumba mO', 'duplicate row "zabumba"'],
    ['-    OR', '- OH', 'fill virada: row "zabumba": the instrument has no stroke "H"'],
    ['-    OR', '- - | O O', 'fill virada: row "lead": expected a bar count of 1, got 2'],
    ['lead       -', 'leed -', 'fill virada: row "leed": unknown row name'],
    ['O    Ooo', '- Ooo', 'triplet-fill tercinas: row "zabumba": "-" is allowed only'],
    ['. M', '. M | M .', 'ending: row "zabumba": expected a bar count of 1, got 2'],
    ['level -2dB', 'tempo 200 80-130', 'expected a tempo within its range'],
    ['level -2dB', 'feel 0 0.1 0.2', 'expected a feel'],
    ['level -2dB', 'bank user', 'unknown bank "user"'],
    ['level -2dB', 'meter 3/4 16', 'expected a meter'],
    ['level -2dB', 'meter 2/4 24', '"meter" must be set for a whole section'],
    ['tacet apito', 'tacet apito rum rumpi le ga tom floor', 'expected 1 to 8 rows, got 9'],
    ['bank forro', '', '"bank", "meter" and "tempo" are required'],
    ['ending', 'fill final', 'the section lacks an intro or an ending'],
  ])('names the rhythm when "%s" becomes "%s"', (searchText, replacement, message) => {
    expect(() => buildExample(searchText, replacement)).toThrow(
      `style "baiao": rhythm "example": ${message}`,
    );
  });

  it.each([
    ['bank forro', 'banco forro', 'header: unknown setting "banco"'],
    ['section trio', '', 'expected a "section" line'],
    ['example: Exemplo', 'Exemplo', 'expected "rhythm id: Name", got "rhythm Exemplo"'],
    ['ending', 'intro', 'the section already has an intro'],
    ['all        ! .', 'level -1dB', 'ending: setting "level" is not allowed here'],
  ])('describes the structure when "%s" becomes "%s"', (searchText, replacement, message) => {
    expect(() => buildExample(searchText, replacement)).toThrow(message);
  });
});

describe('row definitions', () => {
  it('name only sounds of the catalogue', () => {
    const soundIds = Object.values(ROW_DEFINITIONS).flatMap(({ instrumentId, strokes }) =>
      Object.values(strokes).map((stroke) => `${instrumentId}-${stroke}`),
    );
    expect(soundIds.filter((soundId) => !findSound(soundId))).toEqual([]);
  });
});
