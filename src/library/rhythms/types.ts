import type { TimeSignature } from '../../music/rhythm';

export interface Style {
  id: string;
  name: string;
  /** Origin and what to listen for, in English and Brazilian Portuguese. */
  description: { en: string; pt: string };
  /**
   * The time signature of printed charts. Where it differs from a rhythm's `timeSig`, one stored
   * bar is two chart bars.
   */
  chartTimeSig: TimeSignature;
  /** True where jazz charts write the sixteenths as eighths, at twice the BPM. */
  isDoubledOnJazzCharts: boolean;
  /** How many sources give the defining cell: two or more, one, or none. */
  evidence: 'confirmed' | 'single-source' | 'unconfirmed';
}

/** The contents of one file in `styles/`. */
export interface StyleSource {
  style: Style;
  /** The style's rhythms, in the notation described in docs/rhythms.md. */
  notation: string;
}
