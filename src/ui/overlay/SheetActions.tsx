import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../controls/Button';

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
      <Button label={t('common.cancel')} onPress={onCancel} style={styles.button} />
      <Button label={confirmLabel} tone={confirmTone} onPress={onConfirm} style={styles.button} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
