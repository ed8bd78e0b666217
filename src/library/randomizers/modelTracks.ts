import { countHits, type Meter } from '../../music/edits/phraseEdits';
import { getBeatsPerBar, getStepsPerBeat } from '../../music/meter';
import { REST, type Rhythm, type Track } from '../../music/rhythm';
import { BUILT_IN_RHYTHMS } from '../rhythms/catalog';
import { findSoundInstrument } from '../sounds/catalog';
import type { InstrumentRole } from '../sounds/types';

/** One bar of one row of a built-in rhythm. The pattern randomizer recombines their beats. */
export interface ModelTrack {
  rhythm: Rhythm;
  track: Track;
}

/** Lists the built-in tracks whose beats have as many steps as those of `meter`. */
export function listModelTracks(meter: Meter, source: 'grooves' | 'fills'): ModelTrack[] {
  return BUILT_IN_RHYTHMS.flatMap((rhythm) => {
    const stepCount = getBeatsPerBar(rhythm.timeSig) * getStepsPerBeat(meter);
    const tracks =
      source === 'grooves' ? rhythm.tracks : rhythm.fills.flatMap((fill) => fill.tracks);
    return tracks
      .filter((track) => track.steps.length === stepCount && countHits(track) > 0)
      .map((track) => ({ rhythm, track }));
  });
}

/** Keeps the models that satisfy `predicate`, unless fewer than `minCount` would remain. */
export function preferModels(
  models: ModelTrack[],
  minCount: number,
  predicate: (model: ModelTrack) => boolean,
): ModelTrack[] {
  const matches = models.filter(predicate);
  return matches.length >= minCount ? matches : models;
}

export function getTrackRole({ soundId }: Track): InstrumentRole | undefined {
  return findSoundInstrument(soundId)?.role;
}

/** The fraction of `models` with a hit on the step. A shorter model repeats. */
export function getStepWeight(models: ModelTrack[], stepIndex: number): number {
  const hitModels = models.filter(
    ({ track: { steps } }) => steps[stepIndex % steps.length] !== REST,
  );
  return hitModels.length / models.length;
}
