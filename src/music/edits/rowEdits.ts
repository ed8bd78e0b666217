import { MAX_ROW_COUNT, type Rhythm, type Track } from '../rhythm';
import { updateAllPatterns } from './patternAccess';
import { createSilentPhrase } from './phraseEdits';

/** Converts an entry of `Track.strokes` from one instrument to another. */
export type StrokeMapper = (stroke: string | null) => string | null;

export function updateRow(rhythm: Rhythm, rowIndex: number, changes: Partial<Track>): Rhythm {
  const tracks = rhythm.tracks.map((track, index) =>
    index === rowIndex ? { ...track, ...changes } : track,
  );
  return { ...rhythm, tracks };
}

/** Appends a silent row. Has no effect at `MAX_ROW_COUNT` rows. */
export function addRow(rhythm: Rhythm, soundId: string, jamProbability: number): Rhythm {
  if (rhythm.tracks.length >= MAX_ROW_COUNT) return rhythm;
  const track = { soundId, ...createSilentPhrase(rhythm.stepsPerBar), jamProbability };
  return { ...rhythm, tracks: [...rhythm.tracks, track] };
}

/** Removes the row from the groove and from every pattern. Has no effect on the only row. */
export function removeRow(rhythm: Rhythm, rowIndex: number): Rhythm {
  if (rhythm.tracks.length <= 1) return rhythm;
  const updated = updateAllPatterns(rhythm, (pattern) => ({
    ...pattern,
    tracks: pattern.tracks
      .filter(({ row }) => row !== rowIndex)
      .map((track) => (track.row > rowIndex ? { ...track, row: track.row - 1 } : track)),
  }));
  return { ...updated, tracks: rhythm.tracks.filter((_, index) => index !== rowIndex) };
}

/** Changes the row's sound in the groove and in every pattern. */
export function setRowSound(
  rhythm: Rhythm,
  rowIndex: number,
  soundId: string,
  mapStroke: StrokeMapper,
): Rhythm {
  const convertTrack = (track: Track): Track => ({
    ...track,
    soundId,
    strokes: track.strokes?.map(mapStroke),
  });
  const updated = updateAllPatterns(rhythm, (pattern) => ({
    ...pattern,
    tracks: pattern.tracks.map((track) => (track.row === rowIndex ? convertTrack(track) : track)),
  }));
  return updateRow(updated, rowIndex, convertTrack(rhythm.tracks[rowIndex]!));
}
