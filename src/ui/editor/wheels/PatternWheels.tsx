import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { chooseRow } from '../../../state/editor/previewCommands';
import { getInstrumentName, getSoundColor } from '../../rhythm/soundDisplay';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { spacing } from '../../theme';
import { useViewSize } from '../../useViewSize';
import { useWindowLayout } from '../../useWindowLayout';
import { listBarRows } from '../barRows';
import { AddRowButton } from '../controls/AddRowButton';
import { ChipGroup } from '../controls/ChipGroup';
import { EuclideanSlider } from '../controls/EuclideanSlider';
import { RotateButton } from '../controls/RotateButton';
import type { BarEditorProps } from '../editorProps';
import { Wheel } from './Wheel';

export function PatternWheels({ rhythm, selection, onOpenSheet }: BarEditorProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isWide, isShort } = useWindowLayout();
  const [size, handleLayout] = useViewSize();
  const [wheelArea, handleWheelAreaLayout] = useViewSize();
  const rows = listBarRows(rhythm, selection);
  const selectedRow = rows[selection.rowIndex];
  const wheelSize = Math.floor(Math.min(wheelArea.width, wheelArea.height));
  const hasSidePane = isWide && size.width >= size.height;

  const controls = (
    <>
      <ChipGroup
        label={t('editor.wheels.rings')}
        options={rows.map(({ soundId }, value) => ({
          value,
          label: getInstrumentName(soundId),
          color: getSoundColor(soundId),
        }))}
        value={selection.rowIndex}
        hasDots
        isWrapped={isWide}
        onChange={(rowIndex) => dispatch(chooseRow(rowIndex))}
      >
        <AddRowButton rowCount={rows.length} onOpenSheet={onOpenSheet} />
      </ChipGroup>
      {selectedRow && isWide && <EuclideanSlider phrase={selectedRow.phrase} />}
    </>
  );

  return (
    <View onLayout={handleLayout} style={[styles.container, hasSidePane && styles.columns]}>
      <View testID="wheel-area" onLayout={handleWheelAreaLayout} style={styles.wheelArea}>
        {selectedRow && (
          <View style={styles.centered}>
            {wheelSize > 0 && <Wheel rows={rows} selection={selection} size={wheelSize} />}
            <RotateButton stepCount={-1} style={styles.earlierButton} />
            <RotateButton stepCount={1} style={styles.laterButton} />
          </View>
        )}
      </View>
      {hasSidePane ? (
        <ScrollView
          style={isShort ? styles.wideSidePane : styles.sidePane}
          contentContainerStyle={styles.sideContent}
        >
          {controls}
        </ScrollView>
      ) : (
        controls
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, rowGap: spacing.sm, columnGap: spacing.lg },
  columns: { flexDirection: 'row' },
  wheelArea: { flex: 1 },
  centered: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  earlierButton: { position: 'absolute', left: 0, bottom: 0 },
  laterButton: { position: 'absolute', right: 0, bottom: 0 },
  sidePane: { flexGrow: 0, width: '28%' },
  wideSidePane: { flexGrow: 0, width: '56%' },
  sideContent: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
});
