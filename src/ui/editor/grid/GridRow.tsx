import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStep } from '../../../music/edits/phraseEdits';
import { chooseRow } from '../../../state/editor/previewCommands';
import { AppText } from '../../controls/AppText';
import { Touchable } from '../../controls/Touchable';
import { getCurrentItemProps } from '../../reactNativeWeb';
import { getInstrumentName, getSoundColor } from '../../rhythm/soundDisplay';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { colors, radii, spacing } from '../../theme';
import type { BarRow } from '../barRows';
import type { SheetOpenerProps } from '../editorProps';
import type { GridLayout } from './gridLayout';
import { StepCell } from './StepCell';

/** In points. A narrower cell has no room for a stroke's name. */
const MIN_NAMED_CELL_WIDTH = 39;

interface GridRowProps extends BarRow, SheetOpenerProps {
  rowIndex: number;
  layout: GridLayout;
  firstStepIndex: number;
  /** Null unless this row is selected. */
  selectedStepIndex: number | null;
  /** True if the selected step should have the keyboard focus. */
  hasFocus: boolean;
  onFocusChange(hasFocus: boolean): void;
}

export const GridRow = memo(function GridRow(props: GridRowProps): ReactElement {
  const { soundId, phrase, rowIndex, layout, firstStepIndex, selectedStepIndex } = props;
  // The width is 0 until the grid has been measured.
  const isNarrow = layout.cellWidth > 0 && layout.cellWidth < MIN_NAMED_CELL_WIDTH;
  return (
    <View style={layout.sideLabelWidth > 0 && styles.row}>
      <RowLabel {...props} />
      <View
        style={[
          styles.row,
          layout.sideLabelWidth > 0 && styles.flexible,
          { height: layout.cellHeight },
        ]}
      >
        {Array.from({ length: layout.pageLength }, (_, columnIndex) => {
          const stepIndex = firstStepIndex + columnIndex;
          return (
            <StepCell
              key={columnIndex}
              {...getStep(phrase, stepIndex)}
              soundId={soundId}
              rowIndex={rowIndex}
              stepIndex={stepIndex}
              isOnBeat={stepIndex % layout.stepsPerBeat === 0}
              startsGroup={columnIndex > 0 && columnIndex % layout.groupLength === 0}
              keepsGroove={props.keepsGroove}
              isNarrow={isNarrow}
              isSelected={stepIndex === selectedStepIndex}
              hasFocus={props.hasFocus && stepIndex === selectedStepIndex}
              onFocusChange={props.onFocusChange}
            />
          );
        })}
      </View>
    </View>
  );
});

/** The first tap selects the row, and the second opens its sound picker. */
function RowLabel({
  soundId,
  rowIndex,
  layout,
  selectedStepIndex,
  onOpenSheet,
}: GridRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSelected = selectedStepIndex !== null;
  const instrument = getInstrumentName(soundId);
  const color = getSoundColor(soundId);
  const sideStyle = [
    styles.sideLabel,
    isSelected && styles.selected,
    { width: layout.sideLabelWidth - spacing.sm },
  ];
  return (
    <Touchable
      {...getCurrentItemProps(isSelected)}
      aria-label={t('editor.row.label', { number: rowIndex + 1, instrument })}
      // The arrow keys select a row, so that the whole grid is one tab stop.
      tabIndex={-1}
      onPress={() => (isSelected ? onOpenSheet('changeSound') : dispatch(chooseRow(rowIndex)))}
      style={[
        styles.label,
        layout.sideLabelWidth > 0
          ? sideStyle
          : [styles.topLabel, { height: layout.topLabelHeight }],
      ]}
    >
      <AppText
        variant="label"
        numberOfLines={layout.sideLabelWidth > 0 ? 2 : 1}
        style={[styles.name, { color }]}
      >
        {instrument}
      </AppText>
      {isSelected && <ChevronDown size={14} color={color} style={styles.chevron} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  topLabel: { paddingTop: spacing.xs, paddingLeft: 2 },
  sideLabel: {
    justifyContent: 'space-between',
    marginRight: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.surface },
  chevron: { flexShrink: 0 },
  name: { flexShrink: 1, fontSize: 13 },
});
