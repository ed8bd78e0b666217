import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PAD_INDICES } from '../../state/pads/padSelectors';
import { spacing, TOUCH_TARGET_SIZE } from '../theme';
import { useViewSize } from '../useViewSize';
import { useWindowLayout } from '../useWindowLayout';
import { Pad } from './Pad';
import { createPadLayout } from './padLayout';

const GAP = spacing.sm;

export function PadGrid({ onAssign }: { onAssign(padIndex: number): void }): ReactElement {
  const { isWide } = useWindowLayout();
  const [size, handleLayout] = useViewSize();
  const columnCount = isWide ? 4 : 2;
  const rowCount = PAD_INDICES.length / columnCount;
  const layout = createPadLayout({
    width: (size.width - 2 * spacing.lg + GAP) / columnCount - GAP,
    height: (size.height + GAP) / rowCount - GAP,
  });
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
                {...layout}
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
  grid: { flexGrow: 1, gap: GAP, paddingHorizontal: spacing.lg },
  row: { flex: 1, minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', gap: GAP },
});
