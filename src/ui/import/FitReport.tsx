import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportWarning } from '../../formats/midiImport/convertBar';
import { AppText } from '../controls/AppText';
import { colors, radii, spacing } from '../theme';

interface FitReportProps {
  warnings: ImportWarning[];
  hasNotes: boolean;
}

export function FitReport({ warnings, hasNotes }: FitReportProps): ReactElement {
  const { t } = useTranslation();
  const hasLosses = warnings.length > 0 || !hasNotes;
  return (
    <View aria-live="polite" style={[styles.report, hasLosses && styles.warning]}>
      {hasLosses ? (
        <AppText variant="label">{t('importing.warnings.title')}</AppText>
      ) : (
        <AppText variant="caption" color="textMuted">
          {t('importing.allFits')}
        </AppText>
      )}
      {!hasNotes && (
        <AppText variant="caption" color="danger">
          {t('importing.nothingToSave')}
        </AppText>
      )}
      {warnings.map((warning) => (
        <AppText key={warning.type} variant="caption">
          {describeWarning(t, warning)}
        </AppText>
      ))}
    </View>
  );
}

function describeWarning(t: TFunction, warning: ImportWarning): string {
  switch (warning.type) {
    case 'meterConverted':
    case 'barPadded':
      return t(`importing.warnings.${warning.type}`, warning);
    case 'barCut':
      return t('importing.warnings.barCut', warning);
    case 'tempoClamped':
      return t('importing.warnings.tempoClamped', warning);
    default:
      return t(`importing.warnings.${warning.type}`, { count: warning.count });
  }
}

const styles = StyleSheet.create({
  report: { gap: 6 },
  warning: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.accentSurface },
});
