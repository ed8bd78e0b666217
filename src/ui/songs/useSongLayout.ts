import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { Song } from '../../music/song';
import { getSongLayout, type SongLayout } from '../../music/songLayout';
import { selectRhythm } from '../../state/rhythms/rhythmSelectors';
import { selectSongTempo } from '../../state/songs/songSelectors';
import { useAppSelector } from '../storeHooks';

export function useSongLayout(song: Song): SongLayout {
  const bpm = useAppSelector((state) => selectSongTempo(state, song));
  const rhythms = useAppSelector(
    (state) => song.parts.map(({ rhythmId }) => selectRhythm(state, rhythmId)),
    shallowEqual,
  );
  return useMemo(
    () => getSongLayout(song, (id) => rhythms.find((rhythm) => rhythm?.id === id), bpm),
    [bpm, rhythms, song],
  );
}
