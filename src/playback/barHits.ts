import { getBeatsPerBar } from '../music/meter';
import { planBar } from '../music/planBar';
import { isSilentBar, type PracticeOptions } from '../music/practice';
import { ACCENT } from '../music/rhythm';
import type { Bar, GrooveSettings, Repertoire } from '../music/transport/bar';
import { getMidiVelocity } from '../music/velocity';
import {
  applyMixStrip,
  getStripId,
  listAudibleStripIds,
  type InstrumentMix,
} from './instrumentMix';
import { resolveRowSound, resolveSingleSound, type RowSound } from './rhythmSounds';

const DOWNBEAT_CLICK = resolveSingleSound('caixeta-hit')!;
const BEAT_CLICK = resolveSingleSound('caixeta-low')!;
export const CLICK_SOUNDS = [DOWNBEAT_CLICK.sound, BEAT_CLICK.sound];

export interface PlanInputs {
  repertoire: Repertoire;
  settings: GrooveSettings;
  mix: InstrumentMix;
  practice: PracticeOptions;
  seed: number;
}

export interface BarHit {
  /** Unique within the bar. */
  id: string;
  /** Beats from the bar line. */
  beat: number;
  midiVelocity: number;
  rowSound: RowSound;
}

/** Lists what sounds in `bar`: its planned hits after the mix, and the click. */
export function listBarHits(bar: Bar, inputs: PlanInputs): BarHit[] {
  const { settings, mix, practice, seed } = inputs;
  if (isSilentBar(practice.silentBars, bar)) return [];
  const audibleStripIds = listAudibleStripIds(bar.rhythm, mix);
  const hits = planBar(bar, settings, seed).flatMap(({ rowIndex, stroke, ...hit }) => {
    const rowSound = resolveRowSound(bar.rhythm.tracks[rowIndex]!, rowIndex, stroke);
    if (!rowSound) return [];
    const stripId = getStripId(rowSound.sound.instrumentId);
    if (!audibleStripIds.includes(stripId)) return [];
    return { ...hit, rowSound: applyMixStrip(rowSound, mix.strips[stripId]) };
  });
  const hasClick = practice.hasClick && bar.section !== 'audition';
  return hasClick ? [...hits, ...listClicks(bar, 0, getBeatsPerBar(bar.rhythm.timeSig))] : hits;
}

/** Lists a click on each beat from `startBeat` up to `endBeat`. A count-in has negative beats. */
export function listClicks(bar: Bar, startBeat: number, endBeat: number): BarHit[] {
  return Array.from({ length: endBeat - startBeat }, (_, index) => {
    const beat = startBeat + index;
    const isDownbeat = beat % getBeatsPerBar(bar.rhythm.timeSig) === 0;
    return {
      id: `click:${beat}`,
      beat,
      midiVelocity: getMidiVelocity(ACCENT, isDownbeat),
      rowSound: isDownbeat ? DOWNBEAT_CLICK : BEAT_CLICK,
    };
  });
}
