import type { ReactElement } from 'react';
import { type ButtonProps } from '../controls/Button';
import { useTranslation } from '../text/useTranslation';
import { FooterButton } from './FooterButton';

interface SheetActionsProps {
  confirmLabel: string;
  confirmTone?: ButtonProps['tone'];
  onConfirm(): void;
  onCancel(): void;
}

/** The Cancel and confirm buttons of a sheet's footer. */
export function SheetActions({
  confirmLabel,
  confirmTone = 'accent',
  onConfirm,
  onCancel,
}: SheetActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FooterButton label={t('common.cancel')} onPress={onCancel} />
      <FooterButton label={confirmLabel} tone={confirmTone} onPress={onConfirm} />
    </>
  );
}
