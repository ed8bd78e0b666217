import { getBeatsPerBar } from '../../../music/meter';
import { MAX_ROW_COUNT } from '../../../music/rhythm';
import type { Track } from '../../../music/rhythm';
import { addErrorLocation, parseDecibels } from './parseNotation';
import type { Meter, RhythmNode } from './parseNotation';
import { REST_SYMBOL, decodeSteps, expandBars } from './parseSteps';

type RowRole = 'steady' | 'loose' | 'lead' | 'tacet';

const JAM_PROBABILITIES: Record<RowRole, number> = { steady: 0, loose: 0.2, lead: 0.7, tacet: 0 };

/** Captures the bar, then an optional role and an optional level. */
const GROOVE_ROW_REGEX = /^(.*?)(?: +(lead|loose))?(?: +(\S*\ddB))?$/;

interface RowContent {
  role: RowRole;
  symbols: string;
  levelDb: number;
}

export interface GrooveRow {
  name: string;
  role: RowRole;
  /** One symbol per step. */
  symbols: string;
  track: Track;
}

/** Halved where a step is a thirty-second or shorter, since each step can vary. */
function getRoleJamProbability(role: RowRole, { timeSig, stepsPerBar }: Meter): number {
  const stepsPerBeat = stepsPerBar / getBeatsPerBar(timeSig);
  return JAM_PROBABILITIES[role] / (stepsPerBeat >= 8 ? 2 : 1);
}

function parseRowText(text: string, meter: Meter): RowContent {
  const [, bar = '', roleText, levelText] = GROOVE_ROW_REGEX.exec(text) ?? [];
  const symbols = expandBars(bar, meter);
  if (symbols.length !== meter.stepsPerBar) throw new Error('a groove must be one bar');
  const role = roleText === 'lead' || roleText === 'loose' ? roleText : 'steady';
  return { role, symbols, levelDb: levelText ? parseDecibels(levelText) : 0 };
}

function createTacetContent(meter: Meter): RowContent {
  return { role: 'tacet', symbols: REST_SYMBOL.repeat(meter.stepsPerBar), levelDb: 0 };
}

/** `text` is null for a tacet row. */
function buildRow(name: string, text: string | null, meter: Meter, trimDb: number): GrooveRow {
  try {
    const { role, symbols, levelDb } =
      text === null ? createTacetContent(meter) : parseRowText(text, meter);
    const { soundId, steps, strokes } = decodeSteps(name, symbols);
    const jamProbability = getRoleJamProbability(role, meter);
    const track = { soundId, steps, strokes, jamProbability, levelDb: levelDb + trimDb };
    return { name, role, symbols, track };
  } catch (error) {
    throw addErrorLocation(error, `row "${name}"`);
  }
}

/** Returns the written rows of `rhythm`, followed by its tacet rows. */
export function buildGroove(rhythm: RhythmNode, meter: Meter): GrooveRow[] {
  const { levelDb, tacetRowNames } = rhythm.settings;
  const rows = rhythm.rows.map(({ name, text }) => buildRow(name, text, meter, levelDb));
  for (const name of tacetRowNames) {
    if (!rows.some((row) => row.name === name)) rows.push(buildRow(name, null, meter, levelDb));
  }
  if (rhythm.rows.length === 0 || rows.length > MAX_ROW_COUNT) {
    throw new Error(`expected 1 to ${MAX_ROW_COUNT} rows, got ${rows.length}`);
  }
  return rows;
}
