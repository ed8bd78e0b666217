import type { TFunction } from 'i18next';
import type { PatternId } from '../../music/edits/patternAccess';
import type { Step } from '../../music/edits/phraseEdits';
import { REST } from '../../music/rhythm';
import { getInstrumentName } from '../rhythm/soundDisplay';
import { getStrokeName } from '../text/getStrokeName';

/** Indexed by step velocity. */
const VELOCITY_NAMES = ['rest', 'ghost', 'normal', 'accent'] as const;

/** For example "Caixa, step 5: accent, Rimshot". */
export function getStepLabel(t: TFunction, soundId: string, stepIndex: number, step: Step): string {
  const values = {
    instrument: getInstrumentName(soundId),
    number: stepIndex + 1,
    velocity: t(`editor.step.${VELOCITY_NAMES[step.velocity]!}`),
  };
  if (step.stroke === null || step.velocity === REST) return t('editor.step.label', values);
  return t('editor.step.labelWithStroke', { ...values, stroke: getStrokeName(t, step.stroke) });
}

export function getShortStrokeName(t: TFunction, stroke: string): string {
  return t(`editor.shortStrokes.${stroke}`, { defaultValue: getStrokeName(t, stroke) });
}

export function getPatternName(t: TFunction, patternId: PatternId): string {
  if (typeof patternId === 'number') return t('editor.patterns.fill', { number: patternId + 1 });
  return t(`editor.patterns.${patternId}`);
}
