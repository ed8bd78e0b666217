import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PAD_INDICES } from '../../state/pads/padSelectors';
import { spacing } from '../theme';
import { useViewSize } from '../useViewSize';
import { useWindowLayout } from '../useWindowLayout';
import { Pad } from './Pad';

/** Space that a pad's text needs beside and below its wheel, in points. */
const TEXT_WIDTH = 112;
const TEXT_HEIGHT = 68;
const MIN_WHEEL_SIZE = 32;

export function PadGrid({ onAssign }: { onAssign(padIndex: number): void }): ReactElement {
  const { isWide } = useWindowLayout();
  const [size, handleLayout] = useViewSize();
  const columnCount = isWide ? 4 : 2;
  const rowCount = PAD_INDICES.length / columnCount;
  const wheelSize = Math.floor(
    Math.min(size.width / columnCount - TEXT_WIDTH, size.height / rowCount - TEXT_HEIGHT),
  );
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.grid}
      onLayout={handleLayout}
    >
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {PAD_INDICES.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).map(
            (padIndex) => (
              <Pad
                key={padIndex}
                padIndex={padIndex}
                wheelSize={wheelSize >= MIN_WHEEL_SIZE ? wheelSize : null}
                onAssign={() => onAssign(padIndex)}
              />
            ),
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  row: { flex: 1, minHeight: 58, flexDirection: 'row', gap: spacing.sm },
});
