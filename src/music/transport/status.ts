import type { Bar, RhythmCue } from './bar';

export type TransportState = 'stopped' | 'intro' | 'playing' | 'fillQueued' | 'ending';

/** The part of the transport that screens show. The bar and step are in the playhead. */
export interface TransportStatus {
  state: TransportState;
  playingCue: RhythmCue | null;
  queuedCue: RhythmCue | null;
  song: { songId: string; partId: string; isLooping: boolean } | null;
}

export const STOPPED_STATUS: TransportStatus = {
  state: 'stopped',
  playingCue: null,
  queuedCue: null,
  song: null,
};

export function getTransportStatus(bar: Bar | null): TransportStatus {
  if (!bar || bar.section === 'audition') return STOPPED_STATUS;
  const { song } = bar;
  return {
    state: getTransportState(bar),
    playingCue: { rhythmId: bar.rhythm.id, padIndex: bar.padIndex },
    queuedCue: bar.queuedCue,
    song: song && { songId: song.songId, partId: song.part.id, isLooping: song.isLooping },
  };
}

function getTransportState(bar: Bar): TransportState {
  if (bar.section === 'ending' || bar.isEndingQueued) return 'ending';
  if (bar.section === 'intro' && bar.rhythm.intro) return 'intro';
  return bar.isFillQueued || bar.fillStartBeat !== null ? 'fillQueued' : 'playing';
}
