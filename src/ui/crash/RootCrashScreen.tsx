import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { stopPlayback } from '../../state/transport/transportCommands';
import { selectIsPlaying } from '../../state/transport/transportSelectors';
import { Button } from '../controls/Button';
import { OverlayHost } from '../overlay/OverlayHost';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { colors, spacing } from '../theme';
import { CrashScreen } from './CrashScreen';

/** Replaces the whole app, including the transport bar, so it has its own Stop button. */
export function RootCrashScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectIsPlaying);
  const stopButton = (
    <Button
      label={t('transport.stop')}
      icon={Square}
      shape="large"
      onPress={() => dispatch(stopPlayback())}
      style={styles.stopButton}
    />
  );
  return (
    <OverlayHost>
      <SafeAreaView role="main" style={styles.screen}>
        <CrashScreen onRetry={onRetry} footer={isPlaying && stopButton} />
      </SafeAreaView>
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  stopButton: { alignSelf: 'center', minWidth: 240, marginBottom: spacing.lg },
});
