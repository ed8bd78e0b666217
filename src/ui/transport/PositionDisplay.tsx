import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBeatsPerBar } from '../../music/meter';
import { selectTransportRhythm } from '../../state/transport/transportSelectors';
import { AppText } from '../controls/AppText';
import { SyncIndicator } from '../link/SyncIndicator';
import { useAppSelector } from '../storeHooks';
import { colors, radii, spacing } from '../theme';
import { usePlayhead } from '../usePlayhead';

export function PositionDisplay(): ReactElement {
  return (
    <View style={styles.row}>
      <BarCounter />
      <BeatIndicator />
      <SyncIndicator />
    </View>
  );
}

function BarCounter(): ReactElement {
  const { t } = useTranslation();
  const isStarting = useAppSelector((state) => state.transport.status.isStarting);
  const section = usePlayhead(({ bar }) => bar.section);
  const barIndex = usePlayhead(({ bar }) => bar.barIndex) ?? 0;
  const isFill = usePlayhead((position) => position.isFill);
  const beatsUntilStart = usePlayhead((position) => position.beatsUntilStart);

  function getLabel(): string {
    if (isStarting) return t('transport.loading');
    if (beatsUntilStart) return t('transport.startsIn', { count: beatsUntilStart });
    if (section === 'intro' || section === 'ending') return t(`transport.${section}`);
    return t('transport.bar', { number: barIndex + 1 });
  }

  return (
    <AppText
      variant="caption"
      isNumeric
      color={isFill ? 'accent' : 'textMuted'}
      style={styles.counter}
    >
      {getLabel()}
    </AppText>
  );
}

function BeatIndicator(): ReactElement {
  const timeSig = useAppSelector((state) => selectTransportRhythm(state)?.timeSig ?? '4/4');
  const currentBeatIndex = usePlayhead(({ bar, beatIndex, beatsUntilStart }) =>
    bar.section === 'audition' || beatsUntilStart > 0 ? null : beatIndex,
  );
  return (
    <View aria-hidden style={styles.beats}>
      {Array.from({ length: getBeatsPerBar(timeSig) }, (_, beatIndex) => (
        <View
          key={beatIndex}
          style={[styles.beat, beatIndex === currentBeatIndex && styles.currentBeat]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  counter: { minWidth: 42 },
  beats: { flexDirection: 'row', gap: spacing.xs },
  beat: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.border },
  currentBeat: { backgroundColor: colors.accent },
});
