import ListMusic from 'lucide-react-native/icons/list-music';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectCurrentSong, selectOrderedSongs } from '../../state/songs/songSelectors';
import { EmptyState } from '../controls/EmptyState';
import { useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { colors, spacing } from '../theme';
import { useWindowLayout } from '../useWindowLayout';
import { SongDetail } from './SongDetail';
import { SongList } from './SongList';
import { SongPerformanceButtons } from './SongPerformanceButtons';
import { useBackButton } from '../navigation/useBackButton';

/** The song list and the selected song: side by side in a wide window, and otherwise in turn. */
export function SongsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const song = useAppSelector(selectCurrentSong);
  const hasSongs = useAppSelector((state) => !!song || selectOrderedSongs(state).length > 0);
  const [isSongOpen, setIsSongOpen] = useState(false);
  const openSong = (): void => setIsSongOpen(true);
  const closeSong = (): void => setIsSongOpen(false);
  // The open song has been deleted.
  if (isSongOpen && !song) closeSong();

  const showsList = isWide || !isSongOpen;
  const showsDetail = isWide ? hasSongs : isSongOpen;
  const goBack = showsList ? undefined : closeSong;
  useBackButton(goBack);

  // The pane that was touched last is the one that stays, with any open sheet, when a phone rotates.
  return (
    <View style={styles.screen}>
      {showsList && (
        <View onTouchStart={closeSong} style={showsDetail ? styles.sidePane : styles.pane}>
          <SongList onOpenSelected={openSong} />
          <SongPerformanceButtons />
        </View>
      )}
      {showsDetail && (
        <View onTouchStart={openSong} style={styles.pane}>
          {song ? (
            <SongDetail key={song.id} song={song} onBack={goBack} />
          ) : (
            <EmptyState icon={ListMusic} message={t('songs.noSelection')} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', paddingBottom: spacing.sm },
  pane: { flex: 1 },
  sidePane: {
    width: '42%',
    minWidth: 300,
    maxWidth: 440,
    borderRightWidth: 1,
    borderRightColor: colors.surface,
  },
});
