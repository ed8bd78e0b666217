import { BUILT_IN_BANK_IDS, TIME_SIGNATURES } from '../../../music/rhythm';
import type { BankId, Feel, StepsPerBar, TimeSignature } from '../../../music/rhythm';

export interface Meter {
  timeSig: TimeSignature;
  stepsPerBar: StepsPerBar;
}

/** A section inherits the settings of its file, and a rhythm those of its section. */
export interface Settings {
  bankId?: BankId;
  meter?: Meter;
  tempo?: { bpm: number; range: [number, number] };
  feel: Feel;
  /** Added to the level of every row. */
  levelDb: number;
  /** Rows that are empty in the groove and play only in fills, intros and endings. */
  tacetRowNames: string[];
}

export interface RowNode {
  name: string;
  /** Everything after the row name. */
  text: string;
}

export interface RhythmNode {
  id: string;
  name: string;
  settings: Settings;
  rows: RowNode[];
}

export interface PatternNode {
  /** The heading line, such as `fill virada`. */
  label: string;
  kind: 'fill' | 'triplet-fill' | 'intro' | 'ending';
  rows: RowNode[];
}

/** Rhythms that share their fills, intro and ending. */
export interface SectionNode {
  settings: Settings;
  rhythms: RhythmNode[];
  fills: PatternNode[];
  intro?: PatternNode;
  ending?: PatternNode;
}

/** The heading that the following lines belong to, with the fields that it accepts. */
interface Block {
  label: string;
  settings?: Settings;
  rows?: RowNode[];
}

/** Returns an error whose message is `location` followed by the message of `error`. */
export function addErrorLocation(error: unknown, location: string): Error {
  return new Error(`${location}: ${error instanceof Error ? error.message : String(error)}`);
}

function parseBank(text: string): Partial<Settings> {
  const bankId = BUILT_IN_BANK_IDS.find((id) => id === text);
  if (!bankId) throw new Error(`unknown bank "${text}"`);
  return { bankId };
}

function parseMeter(text: string): Partial<Settings> {
  const timeSig = TIME_SIGNATURES.find((candidate) => text.startsWith(candidate));
  if (!timeSig || !/^([24]\/4 16|\S+ 24)$/.test(text)) {
    throw new Error(`expected a meter such as "4/4 16" or "6/8 24", got "${text}"`);
  }
  return { meter: { timeSig, stepsPerBar: text.endsWith('16') ? 16 : 24 } };
}

function parseTempo(text: string): Partial<Settings> {
  const [bpm = NaN, minimum = NaN, maximum = NaN] = text.split(/[ -]/).map(Number);
  if (!(minimum <= bpm && bpm <= maximum)) {
    throw new Error(`expected a tempo within its range, such as "96 80-120", got "${text}"`);
  }
  return { tempo: { bpm, range: [minimum, maximum] } };
}

function parseFeel(text: string): Partial<Settings> {
  const [first = NaN, second = NaN, third = NaN, fourth = NaN] = text.split(' ').map(Number);
  const feel: Feel = [first, second, third, fourth];
  // Offsets of half a sixteenth or more could swap two neighbouring hits.
  if (first !== 0 || !feel.every((offset) => Math.abs(offset) < 0.5)) {
    throw new Error(`expected a feel of 0 and three offsets between -0.5 and 0.5, got "${text}"`);
  }
  return { feel };
}

export function parseDecibels(text: string): number {
  if (!/^[+-]?\d+(\.\d+)?dB$/.test(text)) {
    throw new Error(`expected a level such as "-2.5dB", got "${text}"`);
  }
  return parseFloat(text);
}

const SETTING_PARSERS = new Map<string, (text: string) => Partial<Settings>>([
  ['bank', parseBank],
  ['meter', parseMeter],
  ['tempo', parseTempo],
  ['feel', parseFeel],
  ['level', (text) => ({ levelDb: parseDecibels(text) })],
  ['tacet', (text) => ({ tacetRowNames: text.split(' ') })],
]);

function addRhythm(section: SectionNode, heading: string): Block {
  const [, id, name] = /^([a-z0-9-]+): (.+)$/.exec(heading) ?? [];
  if (!id || !name) throw new Error(`expected "rhythm id: Name", got "rhythm ${heading}"`);
  const rhythm: RhythmNode = { id, name, settings: { ...section.settings }, rows: [] };
  section.rhythms.push(rhythm);
  return { label: `rhythm "${id}"`, settings: rhythm.settings, rows: rhythm.rows };
}

function addPattern(section: SectionNode, kind: PatternNode['kind'], label: string): Block {
  const pattern: PatternNode = { label, kind, rows: [] };
  if (kind === 'intro' || kind === 'ending') {
    if (section[kind]) throw new Error(`the section already has an ${kind}`);
    section[kind] = pattern;
  } else {
    section.fills.push(pattern);
  }
  return pattern;
}

function addSettingOrRows(block: Block, keyword: string, text: string): void {
  const parseSetting = SETTING_PARSERS.get(keyword);
  if (parseSetting) {
    if (!block.settings) throw new Error(`setting "${keyword}" is not allowed here`);
    Object.assign(block.settings, parseSetting(text));
    return;
  }
  if (!block.rows) throw new Error(`unknown setting "${keyword}"`);
  for (const name of keyword.split(',')) {
    if (block.rows.some((row) => row.name === name)) throw new Error(`duplicate row "${name}"`);
    block.rows.push({ name, text });
  }
}

/** Splits a style's notation into sections. The text of each row is left for `parseSteps`. */
export function parseNotation(notation: string): SectionNode[] {
  const fileSettings: Settings = { feel: [0, 0, 0, 0], levelDb: 0, tacetRowNames: [] };
  const sections: SectionNode[] = [];
  let block: Block = { label: 'header', settings: fileSettings };

  function getCurrentSection(): SectionNode {
    const section = sections[sections.length - 1];
    if (!section) throw new Error('expected a "section" line before the first rhythm or pattern');
    return section;
  }

  function parseLine(line: string): void {
    const spaceIndex = line.indexOf(' ');
    const keyword = spaceIndex < 0 ? line : line.slice(0, spaceIndex);
    const text = line.slice(keyword.length).trimStart();
    switch (keyword) {
      case 'section':
        sections.push({ settings: { ...fileSettings }, rhythms: [], fills: [] });
        block = { label: line, settings: getCurrentSection().settings };
        break;
      case 'rhythm':
        block = addRhythm(getCurrentSection(), text);
        break;
      case 'fill':
      case 'triplet-fill':
      case 'intro':
      case 'ending':
        block = addPattern(getCurrentSection(), keyword, line);
        break;
      default:
        addSettingOrRows(block, keyword, text);
    }
  }

  try {
    for (const rawLine of notation.split('\n')) {
      const line = rawLine.trim();
      if (line !== '' && !line.startsWith('#')) parseLine(line);
    }
  } catch (error) {
    throw addErrorLocation(error, block.label);
  }
  return sections;
}
