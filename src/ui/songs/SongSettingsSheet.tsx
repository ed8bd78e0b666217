import type { ReactElement } from 'react';
import type { Song } from '../../music/song';
import { changeSong } from '../../state/songs/songCommands';
import { selectSongTempo } from '../../state/songs/songSelectors';
import { Switch } from '../controls/Switch';
import { Sheet } from '../overlay/Sheet';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { TempoHints, TempoSlider } from './TempoSlider';
import { useSongLayout } from './useSongLayout';

/** Each change is saved at once, so that it can be heard while the song plays. */
export function SongSettingsSheet({
  song,
  onClose,
}: {
  song: Song;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const bpm = useAppSelector((state) => selectSongTempo(state, song));
  const firstRhythm = useSongLayout(song).segments[0]?.rhythm;

  function changeTempo(tempo: number): void {
    // A drag reports the same value many times, and each change writes the song's record.
    if (tempo !== song.tempo) dispatch(changeSong(song.id, { tempo }));
  }

  return (
    <Sheet title={t('songs.settings.title')} onClose={onClose}>
      <TempoSlider label={t('songs.settings.tempo')} value={bpm} onChange={changeTempo} />
      {firstRhythm && <TempoHints bpm={bpm} rhythm={firstRhythm} />}
      <Switch
        label={t('songs.settings.intro')}
        detail={t('songs.settings.introDetail')}
        value={song.playsIntro ?? false}
        onChange={(playsIntro) => dispatch(changeSong(song.id, { playsIntro }))}
      />
      <Switch
        label={t('songs.settings.ending')}
        detail={t('songs.settings.endingDetail')}
        value={song.playsEnding ?? false}
        onChange={(playsEnding) => dispatch(changeSong(song.id, { playsEnding }))}
      />
    </Sheet>
  );
}
