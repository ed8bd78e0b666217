import type { TFunction } from 'i18next';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { MenuAction } from '../overlay/ActionMenu';

interface MoveOptions {
  index: number;
  rowCount: number;
  onMove(index: number): void;
}

/** The menu's equivalent of dragging the row at `index`. */
export function createMoveActions(
  { index, rowCount, onMove }: MoveOptions,
  t: TFunction,
): MenuAction[] {
  return [
    {
      label: t('songs.actions.moveUp'),
      icon: ArrowUp,
      disabled: index === 0,
      onSelect: () => onMove(index - 1),
    },
    {
      label: t('songs.actions.moveDown'),
      icon: ArrowDown,
      disabled: index === rowCount - 1,
      onSelect: () => onMove(index + 1),
    },
  ];
}
