import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findStyle } from '../../library/rhythms/catalog';
import type { Rhythm } from '../../music/rhythm';
import { AppText } from '../controls/AppText';
import { describeRhythm } from '../rhythm/describeRhythm';
import { InstrumentChips } from '../rhythm/InstrumentChips';
import { RhythmWheel } from '../rhythm/RhythmWheel';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { TransferButtons } from '../transfer/TransferButtons';

interface RhythmDetailsProps {
  rhythm: Rhythm;
  wheelSize: number;
}

export function RhythmDetails({ rhythm, wheelSize }: RhythmDetailsProps): ReactElement {
  const { t, language } = useTranslation();
  const style = findStyle(rhythm.style);
  const { tempoRange } = rhythm;
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <RhythmWheel rhythm={rhythm} size={wheelSize} hasCursor />
        <View style={styles.facts}>
          <AppText variant="heading">{rhythm.name}</AppText>
          <AppText color="textMuted">{describeRhythm(rhythm)}</AppText>
          {tempoRange && (
            <AppText color="textMuted">
              {t('grooves.tempoRange', { min: tempoRange[0], max: tempoRange[1] })}
            </AppText>
          )}
          {style && style.chartTimeSig !== rhythm.timeSig && (
            <AppText variant="caption" color="textMuted">
              {t('grooves.chartBars', { timeSig: style.chartTimeSig })}
            </AppText>
          )}
        </View>
      </View>
      {style && <AppText>{style.description[language]}</AppText>}
      {style?.evidence === 'unconfirmed' && (
        <AppText variant="caption" color="textMuted">
          {t('grooves.unconfirmedStyle')}
        </AppText>
      )}
      <InstrumentChips soundIds={rhythm.tracks.map(({ soundId }) => soundId)} />
      <TransferButtons subject={{ type: 'rhythm', rhythm }} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  facts: { flex: 1, gap: spacing.xs },
});
