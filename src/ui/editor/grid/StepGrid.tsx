import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getPatternMeter } from '../../../music/edits/barEdits';
import { spacing } from '../../theme';
import { useViewSize } from '../../useViewSize';
import { useWindowLayout } from '../../useWindowLayout';
import { listBarRows } from '../barRows';
import { AddRowButton } from '../controls/AddRowButton';
import type { BarEditorProps } from '../editorProps';
import { BarOverview } from './BarOverview';
import { GridCursor } from './GridCursor';
import { createGridLayout } from './gridLayout';
import { GridRow } from './GridRow';

export function StepGrid({ rhythm, selection, onOpenSheet }: BarEditorProps): ReactElement {
  const { isWide } = useWindowLayout();
  const [{ height }, handleViewportLayout] = useViewSize();
  // Measured inside the scroll view, because a desktop scroll bar takes some of its width.
  const [{ width }, handleRowsLayout] = useViewSize();
  const [hasFocus, setHasFocus] = useState(false);
  const { timeSig, stepsPerBar } = getPatternMeter(rhythm, selection.patternId);
  // React Compiler would tie it to `rhythm`, and each edit would then render every row.
  const layout = useMemo(
    () => createGridLayout({ timeSig, stepsPerBar }, { width, height }, isWide),
    [timeSig, stepsPerBar, width, height, isWide],
  );
  const rows = listBarRows(rhythm, selection);
  const firstStepIndex = selection.stepIndex - (selection.stepIndex % layout.pageLength);

  return (
    <View style={styles.flexible}>
      {layout.pageLength < stepsPerBar && (
        <BarOverview
          rows={rows}
          stepCount={stepsPerBar}
          pageLength={layout.pageLength}
          firstStepIndex={firstStepIndex}
        />
      )}
      <ScrollView onLayout={handleViewportLayout} style={styles.flexible}>
        <View onLayout={handleRowsLayout}>
          {rows.map((row, rowIndex) => (
            <GridRow
              key={rowIndex}
              {...row}
              rowIndex={rowIndex}
              layout={layout}
              firstStepIndex={firstStepIndex}
              selectedStepIndex={rowIndex === selection.rowIndex ? selection.stepIndex : null}
              hasFocus={hasFocus && rowIndex === selection.rowIndex}
              onFocusChange={setHasFocus}
              onOpenSheet={onOpenSheet}
            />
          ))}
          <GridCursor layout={layout} rowCount={rows.length} firstStepIndex={firstStepIndex} />
        </View>
        <AddRowButton rowCount={rows.length} onOpenSheet={onOpenSheet} style={styles.addButton} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  addButton: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
