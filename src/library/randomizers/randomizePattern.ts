import {
  findOwnPhrase,
  getPatternMeter,
  setPhrase,
  type BarAddress,
  type PhraseAddress,
} from '../../music/edits/barEdits';
import {
  countHits,
  createPhrase,
  createSilentPhrase,
  getStep,
  REST_STEP,
  setStep,
  type Meter,
  type Step,
} from '../../music/edits/phraseEdits';
import { getBeatsPerBar, getStepsPerBeat } from '../../music/meter';
import type { Phrase } from '../../music/phrase';
import { GHOST, NORMAL, REST, type BankId, type Rhythm, type Track } from '../../music/rhythm';
import { createStrokeMapper } from './instrumentRows';
import {
  getStepWeight,
  getTrackRole,
  listModelTracks,
  preferModels,
  type ModelTrack,
} from './modelTracks';
import { RandomSource } from './randomSource';

/** With fewer models, successive results would sound alike. */
const MIN_MODEL_COUNT = 4;
/** The chance that a beat comes from another model than the rest of the bar. */
const CELL_SWAP_PROBABILITY = 0.35;
/** The chance that an off-beat step is drawn again from the role's step weights. */
const STEP_REDRAW_PROBABILITY = 0.15;

interface BarContext {
  meter: Meter;
  models: ModelTrack[];
  /** All rows prefer models from this bank, so that they fit together. */
  bankId: BankId;
}

/** Rewrites one bar. In a fill, intro or ending, rows that keep their groove are left out. */
export function randomizePattern(rhythm: Rhythm, address: BarAddress, seed: number): Rhythm {
  const allRows = rhythm.tracks.map((_, rowIndex) => rowIndex);
  const ownRows = allRows.filter((rowIndex) => findOwnPhrase(rhythm, { ...address, rowIndex }));
  return randomizeRows(rhythm, address, ownRows.length > 0 ? ownRows : allRows, seed);
}

export function randomizeRow(rhythm: Rhythm, address: PhraseAddress, seed: number): Rhythm {
  return randomizeRows(rhythm, address, [address.rowIndex], seed);
}

function randomizeRows(
  rhythm: Rhythm,
  address: BarAddress,
  rowIndices: number[],
  seed: number,
): Rhythm {
  const meter = getPatternMeter(rhythm, address.patternId);
  const models = listModelTracks(meter, address.patternId === 'groove' ? 'grooves' : 'fills');
  const { bankId } = new RandomSource([seed]).drawItem(models)!.rhythm;
  return rowIndices.reduce((result, rowIndex) => {
    const random = new RandomSource([seed, rowIndex]);
    const phrase = generatePhrase(rhythm.tracks[rowIndex]!, { meter, models, bankId }, random);
    return setPhrase(result, { ...address, rowIndex }, phrase);
  }, rhythm);
}

function generatePhrase(row: Track, context: BarContext, random: RandomSource): Phrase {
  const { meter, bankId } = context;
  const role = getTrackRole(row);
  const hasRowSound = ({ track }: ModelTrack): boolean => track.soundId === row.soundId;
  const downbeatOnly = setStep(createSilentPhrase(meter.stepsPerBar), 0, {
    velocity: NORMAL,
    stroke: null,
  });
  // A crash or a whistle would drown the groove with the busy part of another effect.
  if (role === 'effect' && !context.models.some(hasRowSound)) return downbeatOnly;

  let roleModels = preferModels(context.models, 1, ({ track }) => getTrackRole(track) === role);
  roleModels = preferModels(roleModels, 1, ({ rhythm }) => rhythm.timeSig === meter.timeSig);
  let cellModels = preferModels(roleModels, role === 'effect' ? 1 : MIN_MODEL_COUNT, hasRowSound);
  cellModels = preferModels(cellModels, MIN_MODEL_COUNT, ({ rhythm }) => rhythm.bankId === bankId);

  const steps = combineCells(row, cellModels, meter, random).map((step, stepIndex) => {
    const isOnBeat = stepIndex % getStepsPerBeat(meter) === 0;
    if (isOnBeat || !random.drawBoolean(STEP_REDRAW_PROBABILITY)) return step;
    if (!random.drawBoolean(getStepWeight(roleModels, stepIndex))) return REST_STEP;
    return step.velocity === REST ? { velocity: GHOST, stroke: null } : step;
  });
  const phrase = createPhrase(steps);
  return countHits(phrase) > 0 ? phrase : downbeatOnly;
}

/** A cell is one beat of a model. It keeps its position in the bar. */
function combineCells(
  row: Track,
  models: ModelTrack[],
  meter: Meter,
  random: RandomSource,
): Step[] {
  const mainModel = random.drawItem(models)!;
  const stepsPerBeat = getStepsPerBeat(meter);
  const cells = Array.from({ length: getBeatsPerBar(meter.timeSig) }, (_, beatIndex) => {
    const { track } = random.drawBoolean(CELL_SWAP_PROBABILITY)
      ? random.drawItem(models)!
      : mainModel;
    const mapStroke = createStrokeMapper(track.soundId, row.soundId);
    return Array.from({ length: stepsPerBeat }, (_, offset) => {
      const step = getStep(track, (beatIndex * stepsPerBeat + offset) % track.steps.length);
      return { ...step, stroke: mapStroke(step.stroke) };
    });
  });
  return cells.flat();
}
