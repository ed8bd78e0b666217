/** Selects the instrument's colour. */
export type SoundFamily = 'lowDrum' | 'skin' | 'metal' | 'shaker' | 'wood';

/** The instrument's function in an ensemble. Instruments of one role can replace one another. */
export type InstrumentRole = 'bass' | 'lead' | 'timeline' | 'subdivision' | 'effect';

/** One stroke of one instrument. */
export interface Sound {
  /** `${instrumentId}-${stroke}`. Stored by users, so it never changes. */
  id: string;
  name: string;
  family: SoundFamily;
  layers: 4;
  /** Paths relative to the sample directory. Index: `layerIndex * 4 + roundRobinIndex`. */
  samples: string[];
  /** Transposition in semitones. Samples are rendered at pitch, so built-in sounds have 0. */
  defaultPitch: number;
  /** The physical instrument, such as `surdo-primeira`. */
  instrumentId: string;
  /** The type of instrument, such as `surdo`. */
  instrument: string;
  /** Unique within `instrumentId`, such as `open` or `muted`. */
  stroke: string;
  /** Strokes of the same row that stop ringing when this one is played. */
  damps: string[];
  /** Fade duration applied to the damped strokes, 0.01 to 0.03. */
  dampSeconds: number;
  /** Time from the start of each sample to the point that lands on the beat. */
  leadInSeconds: number;
  /** Balances the sound against the others. */
  gainDb: number;
  /** Nearest General MIDI percussion note. */
  generalMidiNote: number;
}

export interface Instrument {
  id: string;
  name: string;
  family: SoundFamily;
  role: InstrumentRole;
  /** -1 (left) to 1 (right). */
  pan: number;
  /** The first is the default stroke. */
  sounds: Sound[];
}

export interface SoundSet {
  id: string;
  name: string;
  /** At most 8. */
  soundIds: string[];
  midiProgram: number;
}
