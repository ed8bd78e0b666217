import { applyJam } from './jam';
import { getPulsesPerStep, isTripletPulse, PULSES_PER_BEAT } from './meter';
import { applyOffsets, getSixteenthOffsets, STRAIGHT } from './microtiming';
import { expandStep, isOrnament } from './ornaments';
import { findPatternPhrase, type Phrase } from './phrase';
import { REST, type Feel, type Rhythm } from './rhythm';
import type { Bar, GrooveSettings } from './transport/bar';
import { findActivePattern } from './transport/patterns';
import { getMidiVelocity } from './velocity';

export interface Hit {
  /**
   * Unique within the bar. It names the row's sound and the written position, so swing, feel and
   * the removal of another row do not change it.
   */
  id: string;
  rowIndex: number;
  /** A stroke name, or null for the row's default sound. */
  stroke: string | null;
  /** Beats from the bar line, including swing and feel. Negative for a downbeat's grace note. */
  beat: number;
  midiVelocity: number;
}

interface WrittenStep {
  /** Distance from the bar line. */
  pulse: number;
  lengthPulses: number;
  velocity: number;
  stroke: string | null;
}

/** Returns the hits of one bar in time order. The result depends only on the arguments. */
export function planBar(bar: Bar, settings: GrooveSettings, seed: number): Hit[] {
  const { rhythm } = bar;
  const activePattern = findActivePattern(bar, settings);
  const jamLevel = bar.section === 'groove' ? (bar.song?.part.jamLevel ?? settings.jamLevel) : 0;

  const hits = rhythm.tracks.flatMap((track, rowIndex) => {
    const jamProbability = (jamLevel / 100) * track.jamProbability;
    const groove = applyJam(track, jamProbability, [seed, bar.barIndex, rowIndex]);
    let steps = listWrittenSteps(rhythm, groove);

    const patternPhrase = activePattern && findPatternPhrase(rhythm, activePattern, rowIndex);
    if (activePattern && patternPhrase) {
      const startPulse = activePattern.startBeat * PULSES_PER_BEAT;
      steps = [
        ...steps.filter(({ pulse }) => pulse < startPulse),
        ...listWrittenSteps(rhythm, patternPhrase).filter(({ pulse }) => pulse >= startPulse),
      ];
    }
    return createRowHits(steps, rowIndex, rhythm, settings);
  });
  return hits.sort((a, b) => a.beat - b.beat);
}

function listWrittenSteps({ timeSig }: Rhythm, { steps, strokes }: Phrase): WrittenStep[] {
  const lengthPulses = getPulsesPerStep(timeSig, steps.length);
  return steps
    .map((velocity, stepIndex) => ({
      pulse: stepIndex * lengthPulses,
      lengthPulses,
      velocity,
      stroke: strokes?.[stepIndex] ?? null,
    }))
    .filter(({ velocity }) => velocity !== REST);
}

function createRowHits(
  steps: WrittenStep[],
  rowIndex: number,
  rhythm: Rhythm,
  { feel, swing }: GrooveSettings,
): Hit[] {
  const fullOffsets = getSixteenthOffsets(rhythm.feel ?? STRAIGHT, feel, swing);
  const swingOffsets = getSixteenthOffsets(STRAIGHT, 0, swing);
  const tripletBeats = steps.filter(({ pulse }) => isTripletPulse(pulse)).map(getBeatIndex);

  function getOffsets(step: WrittenStep): Feel {
    if (rhythm.timeSig === '6/8' || isTripletPulse(step.pulse)) return STRAIGHT;
    // The middle note of a sextuplet is also on the duple grid. Feel would make the figure uneven.
    return tripletBeats.includes(getBeatIndex(step)) ? swingOffsets : fullOffsets;
  }

  const rowId = getRowId(rhythm, rowIndex);
  return steps.flatMap((step) => createHits(step, rowIndex, rowId, getOffsets(step)));
}

function getRowId({ tracks }: Rhythm, rowIndex: number): string {
  const { soundId } = tracks[rowIndex]!;
  const repeatCount = tracks.slice(0, rowIndex).filter((track) => track.soundId === soundId).length;
  return `${soundId}:${repeatCount}`;
}

function getBeatIndex(step: WrittenStep): number {
  return Math.floor(step.pulse / PULSES_PER_BEAT);
}

function createHits(step: WrittenStep, rowIndex: number, rowId: string, offsets: Feel): Hit[] {
  const notes = expandStep(step.stroke, step.velocity, step.lengthPulses / PULSES_PER_BEAT);
  return notes.map((note, noteIndex) => {
    const writtenBeat = step.pulse / PULSES_PER_BEAT + note.offsetBeats;
    return {
      id: `${rowId}:${step.pulse}:${noteIndex}`,
      rowIndex,
      stroke: isOrnament(step.stroke) ? null : step.stroke,
      beat: applyOffsets(writtenBeat, offsets),
      midiVelocity: getMidiVelocity(note.stepVelocity, Number.isInteger(writtenBeat)),
    };
  });
}
