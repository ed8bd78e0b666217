import Copy from 'lucide-react-native/icons/copy';
import ListMusic from 'lucide-react-native/icons/list-music';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { Song } from '../../music/song';
import {
  changeSong,
  deleteSong,
  duplicateSong,
  moveSong,
  pickSong,
} from '../../state/songs/songCommands';
import { selectOrderedSongIds, selectSong } from '../../state/songs/songSelectors';
import { ActionMenu, type MenuAction } from '../overlay/ActionMenu';
import { ConfirmDialog } from '../overlay/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { useTransferActions } from '../transfer/useTransferActions';
import { createMoveActions } from './moveActions';
import { NamePrompt } from '../overlay/NamePrompt';

export interface SongDialog {
  type: 'menu' | 'rename' | 'delete';
  songId: string;
}

interface SongDialogsProps {
  dialog: SongDialog;
  /** Null closes the dialog. */
  onDialogChange(dialog: SongDialog | null): void;
  /** Given by the song list. It adds Open, Move up and Move down to the menu. */
  onOpenSelected?(): void;
}

/** A song's menu, and the dialogs that it leads to. */
export function SongDialogs({ dialog, ...callbacks }: SongDialogsProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const song = useAppSelector((state) => selectSong(state, dialog.songId));
  const closeDialog = (): void => callbacks.onDialogChange(null);
  if (!song) return null;

  switch (dialog.type) {
    case 'menu':
      return <SongMenu song={song} {...callbacks} />;
    case 'rename':
      return (
        <NamePrompt
          title={t('songs.renameSong')}
          initialName={song.name}
          confirmLabel={t('songs.actions.rename')}
          onSubmit={(name) => {
            closeDialog();
            dispatch(changeSong(song.id, { name }));
          }}
          onCancel={closeDialog}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          title={t('songs.deleteSongTitle')}
          message={t('songs.deleteSongMessage', { name: song.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            closeDialog();
            dispatch(deleteSong(song.id));
          }}
          onCancel={closeDialog}
        />
      );
  }
}

function SongMenu({
  song,
  onDialogChange,
  onOpenSelected,
}: Omit<SongDialogsProps, 'dialog'> & { song: Song }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const songIds = useAppSelector(selectOrderedSongIds);
  const songId = song.id;
  const transferActions = useTransferActions({ type: 'song', song });

  const listActions: MenuAction[] = [
    {
      label: t('songs.actions.open'),
      icon: ListMusic,
      onSelect: () => {
        dispatch(pickSong(songId));
        onOpenSelected?.();
      },
    },
    ...createMoveActions(
      {
        index: songIds.indexOf(songId),
        rowCount: songIds.length,
        onMove: (index) => dispatch(moveSong(songId, index)),
      },
      t,
    ),
  ];
  const songActions: MenuAction[] = [
    {
      label: t('songs.actions.rename'),
      icon: Pencil,
      onSelect: () => onDialogChange({ type: 'rename', songId }),
    },
    {
      label: t('songs.actions.duplicate'),
      icon: Copy,
      onSelect: () => dispatch(duplicateSong(songId)),
    },
    ...transferActions,
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      onSelect: () => onDialogChange({ type: 'delete', songId }),
    },
  ];

  return (
    <ActionMenu
      title={song.name}
      actions={onOpenSelected ? [...listActions, ...songActions] : songActions}
      onClose={() => onDialogChange(null)}
    />
  );
}
