import type { ReactElement } from 'react';
import { AppText } from '../controls/AppText';
import { Sheet } from './Sheet';
import { SheetActions } from './SheetActions';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before an action that loses work. */
export function ConfirmDialog({ title, message, ...actions }: ConfirmDialogProps): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={actions.onCancel}
      footer={<SheetActions confirmTone="danger" {...actions} />}
    >
      <AppText color="textMuted">{message}</AppText>
    </Sheet>
  );
}
