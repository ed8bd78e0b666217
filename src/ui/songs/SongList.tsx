import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { addSong, moveSong } from '../../state/songs/songCommands';
import { selectOrderedSongIds } from '../../state/songs/songSelectors';
import { Button } from '../controls/Button';
import { EmptyState } from '../controls/EmptyState';
import { IconButton } from '../controls/IconButton';
import { ScreenHeader } from '../controls/ScreenHeader';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { ReorderableList, type ReorderableRowProps } from './ReorderableList';
import { SongDialogs, type SongDialog } from './SongDialogs';
import { NamePrompt } from '../overlay/NamePrompt';
import { SongRow } from './SongRow';

interface SongListProps {
  /** Shows the selected song's parts. */
  onOpenSelected(): void;
}

/** It subscribes to ids only, so an edit of a song renders that song's row and not the list. */
export function SongList({ onOpenSelected }: SongListProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const [dialog, setDialog] = useState<SongDialog | null>(null);
  const songIds = useAppSelector(selectOrderedSongIds, shallowEqual);
  const selectedSongId = useAppSelector((state) => state.transport.selectedSongId);

  const renderRow = (props: ReorderableRowProps): ReactElement => (
    <SongRow
      {...props}
      onOpenSelected={onOpenSelected}
      onOpenMenu={() => setDialog({ type: 'menu', songId: props.id })}
    />
  );

  function createSong(name: string): void {
    setIsPromptOpen(false);
    dispatch(addSong(name));
    onOpenSelected();
  }

  return (
    <>
      <ScreenHeader title={t('common.tabs.songs')}>
        <IconButton label={t('songs.newSong')} icon={Plus} onPress={() => setIsPromptOpen(true)} />
      </ScreenHeader>
      {songIds.length === 0 ? (
        <EmptyState icon={ListMusic} message={t('songs.empty')}>
          <Button
            label={t('songs.createFirst')}
            tone="accent"
            shape="pill"
            onPress={() => setIsPromptOpen(true)}
          />
        </EmptyState>
      ) : (
        <ReorderableList
          ids={songIds}
          currentId={selectedSongId}
          renderRow={renderRow}
          onMove={(songId, index) => dispatch(moveSong(songId, index))}
        />
      )}
      {isPromptOpen && (
        <NamePrompt
          title={t('songs.newSong')}
          confirmLabel={t('songs.create')}
          onSubmit={createSong}
          onCancel={() => setIsPromptOpen(false)}
        />
      )}
      {dialog && (
        <SongDialogs dialog={dialog} onDialogChange={setDialog} onOpenSelected={onOpenSelected} />
      )}
    </>
  );
}
