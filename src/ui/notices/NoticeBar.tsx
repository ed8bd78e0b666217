import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../controls/AppText';
import { MessageCard } from '../controls/MessageCard';
import { Touchable } from '../controls/Touchable';
import { Sheet } from '../overlay/Sheet';
import { useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { useWindowLayout } from '../useWindowLayout';
import { getNoticeTitle } from './getNoticeTitle';
import { NoticeButton } from './NoticeButton';

/** Shows only the latest notice, so that the screen keeps its room. A tap opens all of them in full. */
export function NoticeBar(): ReactElement {
  const { t } = useTranslation();
  const { isWide, isShort } = useWindowLayout();
  const notices = useAppSelector((state) => state.notices);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const latest = notices.at(-1)!;

  return (
    <>
      <View key={latest.type} role="alert" aria-live="assertive" style={styles.bar}>
        <Touchable onPress={() => setIsSheetOpen(true)} style={styles.message}>
          <TriangleAlert size={18} color={colors.danger} />
          <View style={[styles.text, !isShort && styles.padded]}>
            <AppText variant="label">{getNoticeTitle(t, latest)}</AppText>
            {(isWide || !isShort) && (
              <AppText variant="caption">{t(`common.notices.${latest.type}.detail`)}</AppText>
            )}
          </View>
          {notices.length > 1 && (
            <AppText variant="label" color="danger">
              +{notices.length - 1}
            </AppText>
          )}
        </Touchable>
        <NoticeButton notice={latest} />
      </View>
      {isSheetOpen && (
        <Sheet title={t('common.notices.title')} onClose={() => setIsSheetOpen(false)}>
          {notices.map((notice) => (
            <MessageCard
              key={notice.type}
              icon={TriangleAlert}
              tone="danger"
              title={getNoticeTitle(t, notice)}
              details={[t(`common.notices.${notice.type}.detail`)]}
              action={<NoticeButton notice={notice} />}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    backgroundColor: colors.dangerSurface,
  },
  message: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1, gap: 2 },
  padded: { paddingVertical: spacing.sm },
});
