import { createBar, type Bar, type Repertoire, type RhythmCue } from './bar';
import { findPartIndex, findPlayablePart } from './songOrder';

export type StartRequest =
  | { type: 'rhythm'; cue: RhythmCue; section: 'audition' | 'intro' | 'groove' }
  /** Without `partId`, the song plays from the start. `withIntro` overrides `Song.playsIntro`. */
  | { type: 'song'; songId: string; partId?: string; withIntro?: boolean };

/** Returns null when the request has nothing playable. */
export function getFirstBar(request: StartRequest, repertoire: Repertoire): Bar | null {
  if (request.type === 'rhythm') {
    const rhythm = repertoire.findRhythm(request.cue.rhythmId);
    if (!rhythm) return null;
    return { ...createBar(request.section, rhythm), padIndex: request.cue.padIndex };
  }

  const song = repertoire.findSong(request.songId);
  if (!song) return null;
  const startIndex = request.partId === undefined ? 0 : findPartIndex(song, request.partId);
  const firstPart = findPlayablePart(song, startIndex, repertoire);
  if (!firstPart) return null;
  const playsIntro = request.withIntro || (song.playsIntro && request.partId === undefined);
  const section = playsIntro ? 'intro' : 'groove';
  return { ...createBar(section, firstPart.rhythm), song: firstPart.song };
}
