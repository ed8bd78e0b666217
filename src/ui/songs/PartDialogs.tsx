import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { Song } from '../../music/song';
import { findPart } from '../../music/songEdits';
import { findPartIndex } from '../../music/transport/songOrder';
import { selectRhythm } from '../../state/rhythms/rhythmSelectors';
import { changePart, deletePart, duplicatePart, movePart } from '../../state/songs/partCommands';
import { playSong } from '../../state/transport/transportCommands';
import { ActionMenu, type MenuAction } from '../overlay/ActionMenu';
import { ConfirmDialog } from '../overlay/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { createMoveActions } from './moveActions';
import { PartSheet } from './PartSheet';
import { getPartTitle } from './songDisplay';

export interface PartDialog {
  type: 'menu' | 'edit' | 'delete';
  partId: string;
}

interface PartDialogsProps {
  song: Song;
  dialog: PartDialog;
  /** Null closes the dialog. */
  onDialogChange(dialog: PartDialog | null): void;
}

/** A part's menu, and the dialogs that it leads to. */
export function PartDialogs(props: PartDialogsProps): ReactElement | null {
  const { song, dialog, onDialogChange } = props;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const part = findPart(song, dialog.partId);
  const rhythm = useAppSelector((state) => part && selectRhythm(state, part.rhythmId));
  if (!part) return null;
  const title = getPartTitle(part, rhythm, t);
  const number = findPartIndex(song, part.id) + 1;
  const closeDialog = (): void => onDialogChange(null);

  switch (dialog.type) {
    case 'menu':
      return <PartMenu {...props} title={title} isPlayable={rhythm !== undefined} />;
    case 'edit':
      return (
        <PartSheet
          title={t('songs.partSheet.editTitle')}
          confirmLabel={t('common.save')}
          song={song}
          initialSettings={part}
          onSubmit={(settings) => {
            closeDialog();
            dispatch(changePart(song.id, part.id, settings));
          }}
          onCancel={closeDialog}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          title={t('songs.part.deleteTitle')}
          message={t('songs.part.deleteMessage', { number, name: title })}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            closeDialog();
            dispatch(deletePart(song.id, part.id));
          }}
          onCancel={closeDialog}
        />
      );
  }
}

function PartMenu({
  title,
  isPlayable,
  song,
  dialog: { partId },
  onDialogChange,
}: PartDialogsProps & { title: string; isPlayable: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const actions: MenuAction[] = [
    {
      label: t('songs.actions.edit'),
      icon: Pencil,
      onSelect: () => onDialogChange({ type: 'edit', partId }),
    },
    {
      label: t('songs.actions.playFromHere'),
      icon: Play,
      disabled: !isPlayable,
      onSelect: () => dispatch(playSong(song.id, partId)),
    },
    ...createMoveActions(
      {
        index: findPartIndex(song, partId),
        rowCount: song.parts.length,
        onMove: (index) => dispatch(movePart(song.id, partId, index)),
      },
      t,
    ),
    {
      label: t('songs.actions.duplicate'),
      icon: Copy,
      onSelect: () => dispatch(duplicatePart(song.id, partId)),
    },
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      onSelect: () => onDialogChange({ type: 'delete', partId }),
    },
  ];
  return <ActionMenu title={title} actions={actions} onClose={() => onDialogChange(null)} />;
}
