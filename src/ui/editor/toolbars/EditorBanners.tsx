import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectIsOtherRhythmPlaying } from '../../../state/editor/editorSelectors';
import { restoreNoticeDismissed } from '../../../state/editor/editorSlice';
import { switchToDraft } from '../../../state/editor/previewCommands';
import {
  selectTransportRhythm,
  selectTransportSong,
} from '../../../state/transport/transportSelectors';
import { AppText } from '../../controls/AppText';
import { IconButton } from '../../controls/IconButton';
import { Touchable } from '../../controls/Touchable';
import { useAppDispatch, useAppSelector } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';

/** Shows at most one banner, so that a small phone keeps room for the steps. */
export function EditorBanners(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasRestoreNotice = useAppSelector((state) => state.editor.document?.hasRestoreNotice);
  const isOtherRhythmPlaying = useAppSelector(selectIsOtherRhythmPlaying);
  if (!hasRestoreNotice) return isOtherRhythmPlaying ? <OtherRhythmBanner /> : null;
  return (
    <Banner message={t('editor.restored')}>
      <IconButton
        label={t('common.notices.dismiss')}
        icon={X}
        hasBackground={false}
        onPress={() => dispatch(restoreNoticeDismissed())}
      />
    </Banner>
  );
}

function OtherRhythmBanner(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = useAppSelector(
    (state) => (selectTransportSong(state) ?? selectTransportRhythm(state))?.name,
  );
  const isQueued = useAppSelector(
    ({ transport, editor }) => transport.status.queuedCue?.rhythmId === editor.draft?.id,
  );
  return (
    <Banner message={t('editor.otherPlaying', { name: name ?? t('common.missingRhythm') })}>
      <Touchable onPress={() => dispatch(switchToDraft())} style={styles.action}>
        <AppText variant="label" color="accent">
          {isQueued ? t('grooves.nextBar') : t('editor.hearThis')}
        </AppText>
      </Touchable>
    </Banner>
  );
}

function Banner({ message, children }: { message: string; children: ReactNode }): ReactElement {
  return (
    <View role="status" style={styles.banner}>
      <AppText variant="caption" numberOfLines={2} style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.accentSurface,
  },
  message: { flex: 1 },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
});
