import type { TFunction } from 'i18next';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { selectMutedStripIds } from '../../state/practice/practiceSelectors';
import type { RootState } from '../../state/rootReducer';
import { AppText } from '../controls/AppText';
import { Touchable } from '../controls/Touchable';
import { useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { getStripName } from './getStripName';
import { PracticeSheet, type PracticePageName } from './PracticeSheet';

const SEPARATOR = ' · ';

/** Names every mute, solo and practice aid that is on, so that none is a surprise on stage. */
export function PracticeStatus({ isIconOnly }: { isIconOnly: boolean }): ReactElement {
  const { t } = useTranslation();
  const [openPage, setOpenPage] = useState<PracticePageName | null>(null);
  const mixText = useAppSelector((state) => describeMix(t, state));
  const practiceText = useAppSelector((state) => describePractice(t, state));
  const text = [mixText, practiceText].filter(Boolean).join(SEPARATOR);
  return (
    <>
      {text !== '' && (
        <Touchable
          aria-label={text}
          onPress={() => setOpenPage(mixText ? 'mixer' : 'practice')}
          style={[styles.status, !isIconOnly && styles.flexible]}
        >
          <SlidersVertical size={16} color={colors.accent} />
          {!isIconOnly && (
            <AppText variant="caption" color="accent" numberOfLines={2} style={styles.flexible}>
              {text}
            </AppText>
          )}
        </Touchable>
      )}
      {openPage && <PracticeSheet initialPage={openPage} onClose={() => setOpenPage(null)} />}
    </>
  );
}

function describeMix(t: TFunction, state: RootState): string {
  const mutedNames = selectMutedStripIds(state).map(getStripName).join(', ');
  const soloNames = state.records.settings.soloStripIds.map(getStripName).join(', ');
  const parts: string[] = [];
  if (mutedNames) parts.push(t('practice.status.muted', { names: mutedNames }));
  if (soloNames) parts.push(t('practice.status.solo', { names: soloNames }));
  return parts.join(SEPARATOR);
}

function describePractice(t: TFunction, { records: { settings } }: RootState): string {
  const { trainerTargetBpm: bpm, audibleBarCount, silentBarCount } = settings;
  const parts: string[] = [];
  if (settings.trainerOn) parts.push(t('practice.status.trainer', { bpm }));
  if (settings.silentBarsOn)
    parts.push(t('practice.status.silentBars', { audibleBarCount, silentBarCount }));
  if (settings.countInBars > 0) parts.push(t('practice.countIn'));
  if (settings.clickOn) parts.push(t('practice.click'));
  return parts.join(SEPARATOR);
}

const styles = StyleSheet.create({
  status: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceRaised,
  },
  flexible: { flex: 1 },
});
