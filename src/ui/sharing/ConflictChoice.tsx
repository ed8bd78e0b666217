import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONFLICT_POLICIES, type ConflictPolicy } from '../../state/sharing/mergeItems';
import type { MusicMerge } from '../../state/sharing/mergeMusic';
import { AppText } from '../controls/AppText';
import { SegmentedControl } from '../controls/SegmentedControl';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';

const MAX_NAME_COUNT = 8;

interface ConflictChoiceProps {
  merge: MusicMerge;
  policy: ConflictPolicy;
  onChange(policy: ConflictPolicy): void;
}

/** Names the stored rhythms and songs that differ from the backup's, and asks which to keep. */
export function ConflictChoice({
  merge,
  policy,
  onChange,
}: ConflictChoiceProps): ReactElement | null {
  const { t } = useTranslation();
  const allNames = [...merge.rhythms, ...merge.songs].flatMap(
    ({ conflictingItem }) => conflictingItem?.name ?? [],
  );
  if (allNames.length === 0) return null;
  const names = allNames.slice(0, MAX_NAME_COUNT).join(', ');
  const omittedCount = allNames.length - MAX_NAME_COUNT;
  return (
    <View style={styles.container}>
      <AppText variant="label">{t('sharing.restore.conflicts')}</AppText>
      <AppText variant="caption" color="textMuted">
        {omittedCount > 0 ? t('sharing.restore.moreNames', { names, count: omittedCount }) : names}
      </AppText>
      <SegmentedControl
        label={t('sharing.restore.conflicts')}
        options={CONFLICT_POLICIES.map((value) => ({
          value,
          label: t(`sharing.restore.policies.${value}`),
        }))}
        value={policy}
        onChange={onChange}
      />
      <AppText variant="caption" color={policy === 'replace' ? 'danger' : 'textMuted'}>
        {t(`sharing.restore.policyDetails.${policy}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.sm },
});
