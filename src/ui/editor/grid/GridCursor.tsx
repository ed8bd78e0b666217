import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { StepCursor } from '../controls/StepCursor';
import { useCursorStep } from '../useCursorStep';
import { CELL_INSET, getColumnOffset, type GridLayout } from './gridLayout';

interface GridCursorProps {
  layout: GridLayout;
  rowCount: number;
  firstStepIndex: number;
}

export function GridCursor({
  layout,
  rowCount,
  firstStepIndex,
}: GridCursorProps): ReactElement | null {
  const stepIndex = useCursorStep();
  if (stepIndex === null) return null;
  const columnIndex = stepIndex - firstStepIndex;
  if (columnIndex < 0 || columnIndex >= layout.pageLength) return null;
  return (
    <StepCursor
      position={{ translateX: getColumnOffset(layout, columnIndex) }}

      style={[styles.column, { left: layout.sideLabelWidth, width: layout.cellWidth }]}
    >
      <CellOutlines layout={layout} rowCount={rowCount} />
    </StepCursor>
  );
}

const CellOutlines = memo(function CellOutlines({
  layout,
  rowCount,
}: Omit<GridCursorProps, 'firstStepIndex'>): ReactElement[] {
  const size = { height: layout.cellHeight, marginTop: layout.topLabelHeight };
  return Array.from({ length: rowCount }, (_, rowIndex) => (
    <View key={rowIndex} style={[styles.outline, size]} />
  ));
});

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, pointerEvents: 'none' },
  outline: {
    borderWidth: CELL_INSET,
    borderColor: colors.text,
    borderRadius: radii.sm + CELL_INSET,
  },
});
