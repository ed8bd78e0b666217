import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../controls/Button';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { spacing } from '../../theme';
import { useWindowLayout } from '../../useWindowLayout';
import { RANDOMIZERS } from '../randomizers';

export function RandomizeButtons(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isWide, isShort } = useWindowLayout();
  const hasOwnLine = !(isWide && isShort);
  return (
    <View style={styles.buttons}>
      {RANDOMIZERS.map(({ labelKey, icon, command }) => (
        <Button
          key={labelKey}
          label={t(labelKey)}
          icon={icon}
          onPress={() => dispatch(command)}
          style={hasOwnLine && styles.halfWidth}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  halfWidth: { flex: 1, gap: 6, paddingHorizontal: spacing.xs },
});
