import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Mode, StrokeModel } from './types';

export const MODEL_DIRECTORY = path.join(__dirname, '..', 'models');

type ModeRow = [
  frequencyHz: number,
  t60Seconds: number,
  levelDb: number,
  phase: number,
  riseSeconds: number,
  glideRatio: number,
  glideSeconds: number,
];

interface ModelFile {
  /** Author, licence and name of the recordings measured. */
  credit: string;
  strokes: (Omit<StrokeModel, 'modes'> & { modes: ModeRow[] })[];
}

function encodeMode(mode: Mode): ModeRow {
  return [
    Number(mode.frequencyHz.toFixed(2)),
    Number(mode.t60Seconds.toPrecision(3)),
    Number(mode.levelDb.toFixed(1)),
    Number(mode.phase.toFixed(2)),
    Number(mode.riseSeconds.toPrecision(2)),
    Number(mode.glideRatio.toFixed(4)),
    Number(mode.glideSeconds.toPrecision(3)),
  ];
}

function decodeMode(row: ModeRow): Mode {
  const [frequencyHz, t60Seconds, levelDb, phase, riseSeconds, glideRatio, glideSeconds] = row;
  return { frequencyHz, t60Seconds, levelDb, phase, riseSeconds, glideRatio, glideSeconds };
}

export function serializeModel(strokes: StrokeModel[], credit: string): string {
  const file: ModelFile = {
    credit,
    strokes: strokes.map((stroke) => ({ ...stroke, modes: stroke.modes.map(encodeMode) })),
  };
  return JSON.stringify(file);
}

export function parseModel(json: string): StrokeModel[] {
  const file: ModelFile = JSON.parse(json);
  return file.strokes.map((stroke) => ({ ...stroke, modes: stroke.modes.map(decodeMode) }));
}

/** Reads `models/${name}.json`: the same stroke at one or more strengths. */
export function loadModel(name: string): StrokeModel[] {
  return parseModel(readFileSync(path.join(MODEL_DIRECTORY, `${name}.json`), 'utf8'));
}
