import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TransferSubject } from '../../state/transfer/transferSlice';
import { Button } from '../controls/Button';
import { spacing } from '../theme';
import { useTransferActions } from './useTransferActions';

export function TransferButtons({ subject }: { subject: TransferSubject }): ReactElement {
  const actions = useTransferActions(subject);
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, onSelect }) => (
        <Button key={label} label={label} icon={icon} onPress={onSelect} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
