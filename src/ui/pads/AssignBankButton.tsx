import Grid2x2Plus from 'lucide-react-native/icons/grid-2x2-plus';
import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { assignPadsFromBank } from '../../state/pads/padCommands';
import { selectBankRhythms } from '../../state/rhythms/rhythmSelectors';
import { BROWSER_BANK_IDS, type BrowserBankId } from '../../state/settings/settingsSchema';
import { IconButton } from '../controls/IconButton';
import { ActionMenu } from '../overlay/ActionMenu';
import { ConfirmDialog } from '../overlay/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';

/** Assigns all pads from a bank, after a confirmation if any pad is in use. */
export function AssignBankButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [unconfirmedBankId, setUnconfirmedBankId] = useState<BrowserBankId | null>(null);
  const hasAssignedPads = useAppSelector((state) => Object.keys(state.records.pads).length > 0);

  function assignBank(bankId: BrowserBankId): void {
    dispatch(assignPadsFromBank(bankId));
    setUnconfirmedBankId(null);
  }

  return (
    <>
      <IconButton
        label={t('pads.assignBank')}
        icon={Grid2x2Plus}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <BankMenu
          onSelect={hasAssignedPads ? setUnconfirmedBankId : assignBank}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {unconfirmedBankId && (
        <ConfirmDialog
          title={t('pads.replaceTitle')}
          message={t('pads.replaceMessage', { bank: t(`common.banks.${unconfirmedBankId}`) })}
          confirmLabel={t('pads.replace')}
          onConfirm={() => assignBank(unconfirmedBankId)}
          onCancel={() => setUnconfirmedBankId(null)}
        />
      )}
    </>
  );
}

interface BankMenuProps {
  onSelect(bankId: BrowserBankId): void;
  onClose(): void;
}

function BankMenu({ onSelect, onClose }: BankMenuProps): ReactElement {
  const { t } = useTranslation();
  const bankIds = useAppSelector(
    (state) => BROWSER_BANK_IDS.filter((bankId) => selectBankRhythms(state, bankId).length > 0),
    shallowEqual,
  );
  const actions = bankIds.map((bankId) => ({
    label: t(`common.banks.${bankId}`),
    onSelect: () => onSelect(bankId),
  }));
  return <ActionMenu title={t('pads.assignBankTitle')} actions={actions} onClose={onClose} />;
}
