import { MAX_ROW_COUNT } from '../../../music/rhythm';
import type { Track } from '../../../music/rhythm';
import { addErrorLocation, parseDecibels } from './parseNotation';
import type { Meter, RhythmNode } from './parseNotation';
import { REST_SYMBOL, decodeSteps, expandBars } from './parseSteps';

type RowRole = 'steady' | 'loose' | 'lead' | 'tacet';

const JAM_PROBABILITIES: Record<RowRole, number> = { steady: 0, loose: 0.2, lead: 0.7, tacet: 0 };

/** Captures the bar, then an optional role and an optional level. */
const GROOVE_ROW_REGEX = /^(.*?)(?: +(lead|loose))?(?: +(\S*\ddB))?$/;

export interface GrooveRow {
  name: string;
  role: RowRole;
  /** One symbol per step. */
  symbols: string;
  track: Track;
}

function createRow(name: string, role: RowRole, symbols: string, levelDb: number): GrooveRow {
  const { soundId, steps, strokes } = decodeSteps(name, symbols);
  const track = { soundId, steps, strokes, jamProbability: JAM_PROBABILITIES[role], levelDb };
  return { name, role, symbols, track };
}

/** `text` is null for a tacet row. */
function buildRow(name: string, text: string | null, meter: Meter, levelDb: number): GrooveRow {
  try {
    if (text === null) {
      return createRow(name, 'tacet', REST_SYMBOL.repeat(meter.stepsPerBar), levelDb);
    }
    const [, bar = '', roleText, levelText] = GROOVE_ROW_REGEX.exec(text) ?? [];
    const symbols = expandBars(bar, meter);
    if (symbols.length !== meter.stepsPerBar) throw new Error('a groove must be one bar');
    const role = roleText === 'lead' || roleText === 'loose' ? roleText : 'steady';
    return createRow(name, role, symbols, levelDb + (levelText ? parseDecibels(levelText) : 0));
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
