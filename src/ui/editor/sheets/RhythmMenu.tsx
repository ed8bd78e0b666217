import Gauge from 'lucide-react-native/icons/gauge';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { MAX_ROW_COUNT } from '../../../music/rhythm';
import { redoEdit } from '../../../state/editor/editCommands';
import { ActionMenu, type MenuAction } from '../../overlay/ActionMenu';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { useTransferActions } from '../../transfer/useTransferActions';
import { useWindowLayout } from '../../useWindowLayout';
import type { EditorSheetProps } from '../editorProps';
import { RANDOMIZERS } from '../randomizers';

export function RhythmMenu({ document, onOpenSheet, onClose }: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isWide, isShort } = useWindowLayout();
  const { rhythm, redoStack } = document;
  const transferActions = useTransferActions({ type: 'rhythm', rhythm });

  // The menu takes the actions for which the window has no room.
  const actions: MenuAction[] = [];
  if (!isWide) {
    actions.push({
      label: t('editor.redo'),
      icon: Redo2,
      disabled: redoStack.length === 0,
      onSelect: () => dispatch(redoEdit()),
    });
  }
  if (!isWide && isShort) {
    for (const { labelKey, icon, command } of RANDOMIZERS) {
      actions.push({ label: t(labelKey), icon, onSelect: () => dispatch(command) });
    }
  }
  actions.push(
    { label: t('editor.timing.title'), icon: Gauge, onSelect: () => onOpenSheet('timing') },
    {
      label: t('editor.row.add'),
      icon: Plus,
      disabled: rhythm.tracks.length >= MAX_ROW_COUNT,
      onSelect: () => onOpenSheet('addRow'),
    },
    { label: t('editor.rename'), icon: Pencil, onSelect: () => onOpenSheet('rename') },
    ...transferActions,
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      onSelect: () => onOpenSheet('delete'),
    },
  );
  return <ActionMenu title={rhythm.name} actions={actions} onClose={onClose} />;
}
