import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { StepCursor } from '../controls/StepCursor';
import { CELL_INSET, getColumnOffset, type GridLayout } from './gridLayout';

interface GridCursorProps {
  layout: GridLayout;
  rowCount: number;
  firstStepIndex: number;
}

export function GridCursor({ layout, rowCount, firstStepIndex }: GridCursorProps): ReactElement {
  function getPosition(stepIndex: number): { translateX: number } | null {
    const columnIndex = stepIndex - firstStepIndex;
    if (columnIndex < 0 || columnIndex >= layout.pageLength) return null;
    return { translateX: getColumnOffset(layout, columnIndex) };
  }

  const cellSize = { height: layout.cellHeight, marginTop: layout.topLabelHeight };
  return (
    <StepCursor
      getPosition={getPosition}
      style={[styles.column, { left: layout.sideLabelWidth, width: layout.cellWidth }]}
    >
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.outline, cellSize]} />
      ))}
    </StepCursor>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, pointerEvents: 'none' },
  outline: {
    borderWidth: CELL_INSET,
    borderColor: colors.text,
    borderRadius: radii.sm + CELL_INSET,
  },
});
