import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Play from 'lucide-react-native/icons/play';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Song } from '../../music/song';
import { selectPlayingPartId } from '../../state/songs/songSelectors';
import { playSong } from '../../state/transport/transportCommands';
import { Button } from '../controls/Button';
import { Deferred } from '../controls/Deferred';
import { EmptyState } from '../controls/EmptyState';
import { IconButton } from '../controls/IconButton';
import { ScreenHeader } from '../controls/ScreenHeader';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { useWindowLayout } from '../useWindowLayout';
import { AddPartButton } from './AddPartButton';
import { PartList } from './PartList';
import { SongDialogs, type SongDialog } from './SongDialogs';
import { SongPerformanceButtons } from './SongPerformanceButtons';
import { SongSettingsSheet } from './SongSettingsSheet';
import { SongTimeline } from './SongTimeline';
import { useSongLayout } from './useSongLayout';

interface SongDetailProps {
  song: Song;
  /** Omitted where the song list is beside the detail. */
  onBack?(): void;
}

export function SongDetail({ song, onBack }: SongDetailProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isWide } = useWindowLayout();
  const playingPartId = useAppSelector((state) => selectPlayingPartId(state, song.id)) ?? null;
  const [selectedPartId, setSelectedPartId] = usePartSelection(playingPartId);
  const isPlayable = useSongLayout(song).segments.length > 0;
  return (
    <>
      <SongHeader song={song} onBack={onBack} />
      {song.parts.length === 0 ? (
        <EmptyState icon={ListPlus} message={t('songs.addFirstPart')} />
      ) : (
        <>
          <SongTimeline song={song} />
          <Deferred placeholder={<View style={styles.flexible} />}>
            <PartList
              song={song}
              selectedPartId={selectedPartId}
              onSelectPart={setSelectedPartId}
            />
          </Deferred>
        </>
      )}
      {!isWide && <SongPerformanceButtons />}
      <View style={styles.footer}>
        <AddPartButton song={song} onAdded={setSelectedPartId} style={styles.flexible} />
        <Button
          label={t('songs.preview')}
          icon={Play}
          tone={isPlayable && playingPartId === null ? 'accent' : 'neutral'}
          disabled={!isPlayable}
          onPress={() => dispatch(playSong(song.id))}
          style={styles.flexible}
        />
      </View>
    </>
  );
}

function SongHeader({ song, onBack }: SongDetailProps): ReactElement {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<SongDialog | null>(null);
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  return (
    <ScreenHeader title={song.name} onBack={onBack}>
      <IconButton
        label={t('songs.settings.title')}
        icon={SlidersHorizontal}
        onPress={() => setIsSettingsOpen(true)}
      />
      <IconButton
        label={t('songs.openSongMenu')}
        icon={Ellipsis}
        onPress={() => setDialog({ type: 'menu', songId: song.id })}
      />
      {isSettingsOpen && <SongSettingsSheet song={song} onClose={() => setIsSettingsOpen(false)} />}
      {dialog && <SongDialogs dialog={dialog} onDialogChange={setDialog} />}
    </ScreenHeader>
  );
}

/** The selection is the part that was last pressed, added or reached by playback. */
function usePartSelection(playingPartId: string | null): [string | null, (partId: string) => void] {
  const [selectedPartId, setSelectedPartId] = useState(playingPartId);
  const [previousPlayingPartId, setPreviousPlayingPartId] = useState(playingPartId);
  if (playingPartId !== previousPlayingPartId) {
    setPreviousPlayingPartId(playingPartId);
    setSelectedPartId(playingPartId);
  }
  return [selectedPartId, setSelectedPartId];
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  flexible: { flex: 1 },
});
