import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Song } from '../../music/song';
import { pickSong } from '../../state/songs/songCommands';
import { selectPlayingPartId, selectSong } from '../../state/songs/songSelectors';
import { AppText } from '../controls/AppText';
import { IconButton } from '../controls/IconButton';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { useWindowLayout } from '../useWindowLayout';
import type { ReorderableRowProps } from './ReorderableList';
import { RowCard } from './RowCard';
import { describeSong } from './songDisplay';
import { SongStrip } from './SongStrip';
import { useSongLayout } from './useSongLayout';

interface SongRowProps extends ReorderableRowProps {
  onOpenSelected(): void;
  onOpenMenu(): void;
}

export function SongRow({ id, onOpenSelected, ...cardProps }: SongRowProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isWide } = useWindowLayout();
  const song = useAppSelector((state) => selectSong(state, id));
  const isSelected = useAppSelector((state) => state.transport.selectedSongId === id);
  const isPlaying = useAppSelector((state) => selectPlayingPartId(state, id) !== undefined);
  if (!song) return null;
  const { name } = song;
  return (
    <RowCard
      {...cardProps}
      isSelected={isSelected}
      isPlaying={isPlaying}
      menuLabel={t('songs.songMenu', { name })}
      onPress={() => dispatch(pickSong(id))}
      onDoublePress={onOpenSelected}
      trailing={
        isSelected &&
        !isWide && (
          <IconButton
            label={t('songs.openSong', { name })}
            icon={ChevronRight}
            color="accent"
            onPress={onOpenSelected}
            style={styles.openButton}
          />
        )
      }
    >
      <AppText variant="strong" numberOfLines={1}>
        {name}
      </AppText>
      <SongSummary song={song} />
    </RowCard>
  );
}

function SongSummary({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation();
  const layout = useSongLayout(song);
  if (layout.segments.length === 0) {
    const isEmpty = song.parts.length === 0;
    return (
      <AppText variant="caption" color={isEmpty ? 'textMuted' : 'danger'}>
        {isEmpty ? t('songs.noParts') : t('common.missingRhythm')}
      </AppText>
    );
  }
  return (
    <>
      <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.summary}>
        {describeSong(layout, song.tempo, t)}
      </AppText>
      <SongStrip song={song} layout={layout} height={5} />
    </>
  );
}

const styles = StyleSheet.create({
  openButton: { marginLeft: spacing.sm },
  summary: { marginBottom: spacing.xs },
});
