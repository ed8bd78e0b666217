import { getBeatsPerBar } from '../../../music/meter';
import { ACCENT, GHOST, NORMAL, REST } from '../../../music/rhythm';
import type { Ornament, Track } from '../../../music/rhythm';
import type { Meter } from './parseNotation';
import { ROW_DEFINITIONS } from './rowDefinitions';

export const REST_SYMBOL = '.';
/** In a fill, intro or ending: the step plays what the groove has. */
export const GROOVE_SYMBOL = '-';

const ORNAMENTS_BY_LETTER: Record<string, Ornament> = { f: 'flam', d: 'double', r: 'roll' };

export type DecodedSteps = Required<Pick<Track, 'soundId' | 'steps' | 'strokes'>>;

interface RowDecoder {
  soundId: string;
  stepsBySymbol: Map<string, { velocity: number; stroke: string | null }>;
  resultCache: Map<string, DecodedSteps>;
}

// The library repeats many of its bars and rows, so each is converted only once at start-up.
const barCache = new Map<string, string>();
const rowDecoders = new Map<string, RowDecoder>();

function expandBeat(beat: string, stepsPerBeat: number): string {
  const stepsPerSymbol = stepsPerBeat / beat.length;
  if (stepsPerSymbol === 1) return beat;
  if (!Number.isInteger(stepsPerSymbol)) {
    throw new Error(`beat "${beat}" does not fit a grid of ${stepsPerBeat} steps per beat`);
  }
  let symbols = '';
  for (let index = 0; index < beat.length; index++) {
    const symbol = beat.charAt(index);
    symbols += symbol.padEnd(stepsPerSymbol, symbol === GROOVE_SYMBOL ? symbol : REST_SYMBOL);
  }
  return symbols;
}

function expandBar(bar: string, { timeSig, stepsPerBar }: Meter): string {
  const cacheKey = `${timeSig} ${stepsPerBar} ${bar}`;
  const cached = barCache.get(cacheKey);
  if (cached) return cached;

  const beats = bar.split(/\s+/);
  const beatCount = getBeatsPerBar(timeSig);
  if (beats.length !== beatCount) {
    throw new Error(`expected ${beatCount} beats in "${bar}", got ${beats.length}`);
  }
  const symbols = beats.map((beat) => expandBeat(beat, stepsPerBar / beatCount)).join('');
  barCache.set(cacheKey, symbols);
  return symbols;
}

/** Converts written bars, such as `X x.xx | X .`, to a string of one symbol per step. */
export function expandBars(text: string, meter: Meter): string {
  return text
    .split('|')
    .map((bar) => expandBar(bar.trim(), meter))
    .join('');
}

function createRowDecoder(rowName: string): RowDecoder {
  const definition = ROW_DEFINITIONS[rowName];
  if (!definition) throw new Error('unknown row name');
  const { instrumentId, strokes } = definition;
  const stepsBySymbol: RowDecoder['stepsBySymbol'] = new Map();

  function addSymbol(symbol: string, velocity: number, stroke: string = strokes.x): void {
    stepsBySymbol.set(symbol, { velocity, stroke: stroke === strokes.x ? null : stroke });
  }

  const { g: ghostStroke, '!': unisonStroke, ...letterStrokes } = strokes;
  for (const [letter, stroke] of Object.entries({ ...letterStrokes, ...ORNAMENTS_BY_LETTER })) {
    addSymbol(letter, NORMAL, stroke);
    addSymbol(letter.toUpperCase(), ACCENT, stroke);
  }
  addSymbol('g', GHOST, ghostStroke);
  addSymbol('!', ACCENT, unisonStroke);

  const decoder = {
    soundId: `${instrumentId}-${strokes.x}`,
    stepsBySymbol,
    resultCache: new Map(),
  };
  rowDecoders.set(rowName, decoder);
  return decoder;
}

/** Converts one symbol per step to velocities and strokes. Equal arguments share their arrays. */
export function decodeSteps(rowName: string, symbols: string): DecodedSteps {
  const decoder = rowDecoders.get(rowName) ?? createRowDecoder(rowName);
  const cached = decoder.resultCache.get(symbols);
  if (cached) return cached;

  // Allocated at their final length, because push would leave spare capacity in each.
  const result: DecodedSteps = {
    soundId: decoder.soundId,
    steps: Array<number>(symbols.length).fill(REST),
    strokes: Array<string | null>(symbols.length).fill(null),
  };
  for (let index = 0; index < symbols.length; index++) {
    const symbol = symbols.charAt(index);
    if (symbol === REST_SYMBOL) continue;
    const step = decoder.stepsBySymbol.get(symbol);
    if (!step) throw new Error(`the instrument has no stroke "${symbol}"`);
    result.steps[index] = step.velocity;
    result.strokes[index] = step.stroke;
  }
  // Playback can start on step 1, which leaves no time for a grace note before it.
  if (result.strokes[0] === 'flam') throw new Error('a flam is not allowed on step 1');
  decoder.resultCache.set(symbols, result);
  return result;
}
