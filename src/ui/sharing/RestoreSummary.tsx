import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MERGE_OUTCOMES, type MergedItem, type MergeOutcome } from '../../state/sharing/mergeItems';
import type { RestoreChoices, RestorePlan } from '../../state/sharing/restoreCommands';
import { AppText } from '../controls/AppText';
import { useTranslation } from '../text/useTranslation';
import { colors, radii, spacing } from '../theme';

interface RestoreSummaryProps {
  plan: RestorePlan;
  choices: RestoreChoices;
}

/** A row for each kind of item that the restore concerns. */
export function RestoreSummary({ plan, choices }: RestoreSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const replacedPadCount = choices.replacesPads ? plan.assignedPadChanges.length : 0;
  const replacedSettingCount = choices.replacesSettings ? plan.settingChanges.length : 0;
  const padLines = [
    ...describeCount('added', plan.emptyPadChanges.length, t),
    ...describeCount('replaced', replacedPadCount, t),
  ];
  const rows = [
    { name: 'rhythms', lines: describeOutcomes(plan.music.rhythms, t) },
    { name: 'songs', lines: describeOutcomes(plan.music.songs, t) },
    { name: 'drafts', lines: describeOutcomes(plan.music.drafts, t) },
    { name: 'pads', lines: padLines },
    { name: 'stars', lines: describeCount('added', plan.starChanges.length, t) },
    { name: 'settings', lines: describeCount('replaced', replacedSettingCount, t) },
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
  return MERGE_OUTCOMES.flatMap((outcome) =>
    describeCount(outcome, items.filter((item) => item.outcome === outcome).length, t),
  );
}

function describeCount(outcome: MergeOutcome, count: number, t: TFunction): string[] {
  return count > 0 ? [t(`sharing.restore.outcomes.${outcome}`, { count })] : [];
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
