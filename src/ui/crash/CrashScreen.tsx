import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { resetSelections } from '../../state/crashReports/crashCommands';
import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { useAppDispatch } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { colors, spacing } from '../theme';

interface CrashScreenProps {
  onRetry(): void;
  /** Stays in view below the message. */
  footer?: ReactNode;
}

export function CrashScreen({ onRetry, footer }: CrashScreenProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestExit, discardDialog } = useDiscardGuard();

  function resetAndRetry(): void {
    dispatch(resetSelections());
    onRetry();
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <TriangleAlert size={36} strokeWidth={1.5} color={colors.danger} />
        <View role="alert" aria-live="assertive" style={styles.message}>
          <AppText role="heading" variant="heading" style={styles.text}>
            {t('crash.title')}
          </AppText>
          <AppText color="textMuted" style={styles.text}>
            {t('crash.detail')}
          </AppText>
        </View>
        <View style={styles.actions}>
          <Button label={t('crash.retry')} tone="accent" shape="pill" onPress={onRetry} />
          <Button
            label={t('crash.reset')}
            shape="pill"
            onPress={() => requestExit(resetAndRetry)}
          />
        </View>
      </ScrollView>
      {footer}
      {discardDialog}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  message: { maxWidth: 440, gap: spacing.sm },
  text: { textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
