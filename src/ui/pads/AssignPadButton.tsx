import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { PAD_INDICES } from '../../state/pads/padSelectors';
import { IconButton } from '../controls/IconButton';
import { ActionMenu } from '../overlay/ActionMenu';
import { useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { createPadNameSelector } from './createPadNameSelector';

/** The visible and keyboard alternative to a long press on a pad. */
export function AssignPadButton({ onSelect }: { onSelect(padIndex: number): void }): ReactElement {
  const { t } = useTranslation();
  const selectPadName = createPadNameSelector(t);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const padNames = useAppSelector(
    (state) => PAD_INDICES.map((padIndex) => selectPadName(state, padIndex)),
    shallowEqual,
  );
  const actions = padNames.map((name, padIndex) => ({
    label: `${padIndex + 1} · ${name}`,
    onSelect: () => onSelect(padIndex),
  }));
  return (
    <>
      <IconButton label={t('pads.assignPad')} icon={Pencil} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <ActionMenu
          title={t('pads.assignPad')}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
