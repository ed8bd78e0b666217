import { ACCENT, MAX_PATTERN_BARS } from '../../../music/rhythm';
import type { Pattern, PatternTrack, StepsPerBar } from '../../../music/rhythm';
import type { GrooveRow } from './buildGroove';
import { addErrorLocation } from './parseNotation';
import type { Meter, PatternNode } from './parseNotation';
import { GROOVE_SYMBOL, REST_SYMBOL, decodeSteps, expandBars } from './parseSteps';
import { ROW_DEFINITIONS } from './rowDefinitions';

/** Selects the rows marked `lead`. */
const LEAD_SELECTOR = 'lead';
/** Selects every row that plays in the groove. */
const ALL_SELECTOR = 'all';

/** A fill, intro or ending before it is applied to the rows of one rhythm. */
export interface PatternTemplate {
  label: string;
  bars: number;
  stepsPerBar: StepsPerBar;
  /** One symbol per step, by row name or selector. */
  symbolsByRow: Map<string, string>;
  /** Played by the rows that nothing selects. Undefined leaves them on their groove. */
  defaultSymbols: string | undefined;
}

export function buildTemplate(node: PatternNode, meter: Meter): PatternTemplate {
  const isFill = node.kind === 'fill' || node.kind === 'triplet-fill';
  const stepsPerBar = node.kind === 'triplet-fill' ? 24 : meter.stepsPerBar;
  const maxBarCount = isFill ? 1 : MAX_PATTERN_BARS;
  const symbolsByRow = new Map<string, string>();
  let bars: number | undefined;

  for (const { name, text } of node.rows) {
    try {
      if (name !== LEAD_SELECTOR && name !== ALL_SELECTOR && !ROW_DEFINITIONS[name]) {
        throw new Error('unknown row name');
      }
      const symbols = expandBars(text, { timeSig: meter.timeSig, stepsPerBar });
      const barCount = symbols.length / stepsPerBar;
      bars ??= Math.min(barCount, maxBarCount);
      if (barCount !== bars) throw new Error(`expected a bar count of ${bars}, got ${barCount}`);
      symbolsByRow.set(name, symbols);
    } catch (error) {
      throw addErrorLocation(error, `${node.label}: row "${name}"`);
    }
  }
  if (bars === undefined) throw new Error(`${node.label}: expected at least one row`);
  const defaultSymbols = isFill ? undefined : REST_SYMBOL.repeat(bars * stepsPerBar);
  return { label: node.label, bars, stepsPerBar, symbolsByRow, defaultSymbols };
}

function selectSymbols(template: PatternTemplate, { name, role }: GrooveRow): string | undefined {
  const { symbolsByRow, defaultSymbols } = template;
  return (
    symbolsByRow.get(name) ??
    (role === 'lead' ? symbolsByRow.get(LEAD_SELECTOR) : undefined) ??
    (role === 'tacet' ? undefined : symbolsByRow.get(ALL_SELECTOR)) ??
    defaultSymbols
  );
}

/** A row with no accent in its groove has none in a shared pattern, so a soft part stays soft. */
function matchDynamics(symbols: string, grooveRow: GrooveRow): string {
  if (grooveRow.role === 'tacet' || grooveRow.track.steps.includes(ACCENT)) return symbols;
  return symbols.toLowerCase().replace(/!/g, 'x');
}

function insertGroove(symbols: string, grooveSymbols: string, template: PatternTemplate): string {
  if (!symbols.includes(GROOVE_SYMBOL)) return symbols;
  if (grooveSymbols.length !== template.stepsPerBar) {
    throw new Error(`"${GROOVE_SYMBOL}" is allowed only on the grid of the groove`);
  }
  const repeatedGroove = grooveSymbols.repeat(template.bars);
  return symbols.replace(/-+/g, (run: string, offset: number) =>
    repeatedGroove.slice(offset, offset + run.length),
  );
}

/** Applies `template` to a rhythm's rows. Lines for rows that the rhythm lacks are skipped. */
export function buildPattern(template: PatternTemplate, grooveRows: GrooveRow[]): Pattern {
  const tracks: PatternTrack[] = [];
  grooveRows.forEach((grooveRow, row) => {
    const symbols = selectSymbols(template, grooveRow);
    if (symbols === undefined) return;
    try {
      const mergedSymbols = insertGroove(
        matchDynamics(symbols, grooveRow),
        grooveRow.symbols,
        template,
      );
      const { soundId, steps, strokes } = decodeSteps(grooveRow.name, mergedSymbols);
      tracks.push({ soundId, steps, strokes, jamProbability: 0, row });
    } catch (error) {
      throw addErrorLocation(error, `${template.label}: row "${grooveRow.name}"`);
    }
  });
  return { tracks, bars: template.bars, stepsPerBar: template.stepsPerBar };
}
