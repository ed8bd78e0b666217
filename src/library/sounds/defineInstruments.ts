import { LAYER_COUNT, ROUND_ROBIN_COUNT } from '../../music/velocity';
import type { Instrument, Sound } from './types';

const DEFAULT_DAMP_SECONDS = 0.02;

interface StrokeDefinition {
  /** Set from measured loudness: see Levels in docs/sounds.md. */
  gainDb: number;
  /** General MIDI percussion note. */
  note: number;
  /**
   * The vibrating part, where the instrument has several. A stroke damps the strokes of its own
   * part, itself included. Strokes that name no part share the instrument's main one.
   */
  part?: string;
  leadInSeconds?: number;
}

interface InstrumentDefinition extends Omit<Instrument, 'sounds'> {
  /** Becomes `Sound.instrument`. Defaults to `id`. */
  type?: string;
  /** True where a new stroke adds to the earlier ones and damps none, as on a cymbal or shaker. */
  overlaps?: boolean;
  dampSeconds?: number;
  /** The first is the default stroke. */
  strokes: Record<string, StrokeDefinition>;
}

function listSamplePaths(soundId: string): string[] {
  return Array.from({ length: LAYER_COUNT * ROUND_ROBIN_COUNT }, (_, index) => {
    const layer = Math.floor(index / ROUND_ROBIN_COUNT) + 1;
    const roundRobin = (index % ROUND_ROBIN_COUNT) + 1;
    return `${soundId}/v${layer}_rr${roundRobin}.flac`;
  });
}

function listSounds(definition: InstrumentDefinition): Sound[] {
  const strokes = Object.entries(definition.strokes);
  return strokes.map(([stroke, { gainDb, note, part, leadInSeconds = 0 }]) => {
    const id = `${definition.id}-${stroke}`;
    const samePart = strokes.filter(([, other]) => other.part === part).map(([name]) => name);
    return {
      id,
      name: strokes.length > 1 ? `${definition.name} (${stroke})` : definition.name,
      family: definition.family,
      layers: LAYER_COUNT,
      samples: listSamplePaths(id),
      defaultPitch: 0,
      instrumentId: definition.id,
      instrument: definition.type ?? definition.id,
      stroke,
      damps: definition.overlaps ? [] : samePart,
      dampSeconds: definition.dampSeconds ?? DEFAULT_DAMP_SECONDS,
      leadInSeconds,
      gainDb,
      generalMidiNote: note,
    };
  });
}

/** Expands compact definitions into instruments with one `Sound` per stroke. */
export function defineInstruments(definitions: InstrumentDefinition[]): Instrument[] {
  return definitions.map((definition) => {
    const { id, name, family, role, pan } = definition;
    return { id, name, family, role, pan, sounds: listSounds(definition) };
  });
}
