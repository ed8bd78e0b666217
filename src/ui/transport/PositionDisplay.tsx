import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBeatsPerBar } from '../../music/meter';
import { selectTransportRhythm } from '../../state/transport/transportSelectors';
import { AppText } from '../controls/AppText';
import { BarCursor } from '../controls/BarCursor';
import { SyncIndicator } from '../link/SyncIndicator';
import { useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { colors, radii, spacing } from '../theme';
import { usePlayhead } from '../usePlayhead';

/** In points. */
const DOT_SIZE = 8;
const DOT_GAP = spacing.xs;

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
  return (
    <View aria-hidden style={styles.beats}>
      {Array.from({ length: getBeatsPerBar(timeSig) }, (_, beatIndex) => (
        <View key={beatIndex} style={styles.beat} />
      ))}
      <CurrentBeat />
    </View>
  );
}

/** Covers one of the dots. Moving it is cheaper than repainting two of them. */
function CurrentBeat(): ReactElement | null {
  const beatCount = usePlayhead(({ bar, beatsUntilStart }) =>
    bar.section === 'audition' || beatsUntilStart > 0 ? null : getBeatsPerBar(bar.rhythm.timeSig),
  );
  if (beatCount === null) return null;
  const positions = Array.from({ length: beatCount }, (_, beatIndex) => ({
    translateX: beatIndex * (DOT_SIZE + DOT_GAP),
  }));
  return <BarCursor positions={positions} style={[styles.beat, styles.currentBeat]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  counter: { minWidth: 42 },
  beats: { flexDirection: 'row', gap: DOT_GAP },
  beat: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  currentBeat: { position: 'absolute', backgroundColor: colors.accent },
});
