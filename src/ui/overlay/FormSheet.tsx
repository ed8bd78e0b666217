import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from '../text/useTranslation';
import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';
import { SheetActions } from './SheetActions';

interface FormSheetProps {
  title: string;
  confirmLabel: string;
  /** Makes every way of cancelling ask first. */
  hasChanges: boolean;
  onConfirm(): void;
  onCancel(): void;
  children: ReactNode;
}

/** A sheet whose fields take effect only when they are confirmed. */
export function FormSheet({
  title,
  hasChanges,
  onCancel,
  children,
  ...confirmProps
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const requestCancel = (): void => (hasChanges ? setIsDiscardDialogOpen(true) : onCancel());
  return (
    <>
      <Sheet
        title={title}
        onClose={requestCancel}
        footer={<SheetActions {...confirmProps} onCancel={requestCancel} />}
      >
        {children}
      </Sheet>
      {isDiscardDialogOpen && (
        <ConfirmDialog
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          onConfirm={onCancel}
          onCancel={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </>
  );
}
