import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MERGE_OUTCOMES, type MergedItem } from '../../state/sharing/mergeItems';
import type { RestorePlan } from '../../state/sharing/restoreCommands';
import { AppText } from '../controls/AppText';
import { colors, radii, spacing } from '../theme';

/** A line for each kind of item that the restore concerns. */
export function RestoreSummary({ plan }: { plan: RestorePlan }): ReactElement | null {
  const { t } = useTranslation();
  const padCount = plan.emptyPadChanges.length;
  const starCount = plan.starChanges.length;
  const rows = [
    { name: 'rhythms', lines: describeOutcomes(plan.music.rhythms, t) },
    { name: 'songs', lines: describeOutcomes(plan.music.songs, t) },
    { name: 'drafts', lines: describeOutcomes(plan.music.drafts, t) },
    {
      name: 'pads',
      lines: padCount > 0 ? [t('sharing.restore.padsToFill', { count: padCount })] : [],
    },
    {
      name: 'stars',
      lines: starCount > 0 ? [t('sharing.restore.outcomes.added', { count: starCount })] : [],
    },
  ] as const;
  const visibleRows = rows.filter(({ lines }) => lines.length > 0);
  if (visibleRows.length === 0) return null;
  return (
    <View role="list" style={styles.list}>
      {visibleRows.map(({ name, lines }) => (
        <View key={name} role="listitem" accessible style={styles.row}>
          <AppText variant="label">{t(`sharing.restore.${name}`)}</AppText>
          <AppText color="textMuted" style={styles.outcomes}>
            {lines.join('\n')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function describeOutcomes(items: MergedItem<unknown>[], t: TFunction): string[] {
  return MERGE_OUTCOMES.flatMap((outcome) => {
    const count = items.filter((item) => item.outcome === outcome).length;
    return count > 0 ? t(`sharing.restore.outcomes.${outcome}`, { count }) : [];
  });
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  outcomes: { flex: 1, textAlign: 'right' },
});
