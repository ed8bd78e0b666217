import type { TFunction } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { noticeCleared, type Notice } from '../../state/notices/noticesSlice';
import { flushRecords } from '../../state/storage/storageCommands';
import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { getInstrumentName } from '../rhythm/soundDisplay';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { colors, radii, spacing } from '../theme';

export function NoticeList(): ReactElement[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notices = useAppSelector((state) => state.notices);
  return notices.map((notice) => (
    <View key={notice.type} role="alert" aria-live="assertive" style={styles.notice}>
      <TriangleAlert size={20} color={colors.danger} />
      <View style={styles.message}>
        <AppText variant="label">{getNoticeTitle(t, notice)}</AppText>
        <AppText variant="caption" color="textMuted">
          {t(`common.notices.${notice.type}.detail`)}
        </AppText>
      </View>
      {notice.type === 'saveFailed' ? (
        <Button
          label={t('common.notices.retry')}
          shape="pill"
          onPress={() => dispatch(flushRecords())}
        />
      ) : (
        <IconButton
          label={t('common.notices.dismiss')}
          icon={X}
          onPress={() => dispatch(noticeCleared(notice.type))}
        />
      )}
    </View>
  ));
}

function getNoticeTitle(t: TFunction, notice: Notice): string {
  switch (notice.type) {
    case 'sampleLoadFailed':
      return t('common.notices.sampleLoadFailed.title', {
        instrument: getInstrumentName(notice.soundId),
      });
    case 'damagedRecords':
    case 'newerRecords':
      return t(`common.notices.${notice.type}.title`, { count: notice.count });
    default:
      return t(`common.notices.${notice.type}.title`);
  }
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.danger,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  message: { flex: 1 },
});
