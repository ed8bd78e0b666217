export interface Part {
  id: string;
  rhythmId: string;
  /** 1 to 64. */
  bars: number;
  /** 0 to 100. */
  jamLevel: number;
  /** 1 to 16 bars, or 0 for no fills. */
  fillEvery: number;
  order: number;
  label?: string;
  /** BPM. Overrides the song's. */
  tempo?: number;
}

export interface Song {
  id: string;
  name: string;
  order: number;
  parts: Part[];
  /** ISO 8601. */
  createdAt: string;
  /** ISO 8601. */
  updatedAt: string;
  /** BPM. Without it the song plays at the current tempo. */
  tempo?: number;
  /** Plays the first part's intro before the song. Default false. */
  playsIntro?: boolean;
  /** Plays the last part's ending after the song. Default false. */
  playsEnding?: boolean;
}

export function getOrderedParts(song: Song): Part[] {
  return [...song.parts].sort((a, b) => a.order - b.order);
}
