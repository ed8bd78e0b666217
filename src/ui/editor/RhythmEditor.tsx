import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View, type KeyDownEvent } from 'react-native';
import { redoEdit, undoEdit } from '../../state/editor/editCommands';
import { Deferred } from '../controls/Deferred';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { useWindowLayout } from '../useWindowLayout';
import { SegmentedControl } from '../controls/SegmentedControl';
import type { SheetName } from './editorProps';
import { StepGrid } from './grid/StepGrid';
import { EditorSheet } from './sheets/EditorSheet';
import { EditorBanners } from './toolbars/EditorBanners';
import { EditorHeader } from './toolbars/EditorHeader';
import { PatternButton } from './toolbars/PatternButton';
import { PatternToolbar } from './toolbars/PatternToolbar';
import { RandomizeButtons } from './toolbars/RandomizeButtons';
import { RowToolbar } from './toolbars/RowToolbar';
import { PatternWheels } from './wheels/PatternWheels';

const VIEW_NAMES = ['grid', 'wheels'] as const;

export function RhythmEditor({ onBack }: { onBack(): void }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isWide, isShort } = useWindowLayout();
  const document = useAppSelector((state) => state.editor.document);
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('grid');
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  // A tap on a step of another row answers before that row's strokes are listed.
  const soundId = useDeferredValue(document?.rhythm.tracks[document.selection.rowIndex]?.soundId);
  if (!document) return null;

  const { rhythm, selection } = document;
  const BarEditor = viewName === 'grid' ? StepGrid : PatternWheels;

  function handleKeyDown(event: KeyDownEvent): void {
    const { key, ctrlKey, metaKey, shiftKey } = event.nativeEvent;
    if (!(ctrlKey || metaKey) || key.toLowerCase() !== 'z') return;
    event.preventDefault();
    dispatch(shiftKey ? redoEdit() : undoEdit());
  }

  const viewControls = (
    <>
      <SegmentedControl
        label={t('editor.views.label')}
        options={VIEW_NAMES.map((value) => ({ value, label: t(`editor.views.${value}`) }))}
        value={viewName}
        onChange={setViewName}
        style={!isWide && styles.flexible}
      />
      <PatternButton patternId={selection.patternId} onOpenSheet={setSheetName} />
    </>
  );

  return (
    <View onKeyDown={handleKeyDown} style={styles.flexible}>
      <EditorHeader document={document} onBack={onBack} onOpenSheet={setSheetName}>
        {isWide && viewControls}
      </EditorHeader>
      <View style={styles.content}>
        {!isWide && <View style={styles.row}>{viewControls}</View>}
        <EditorBanners />
        {selection.patternId !== 'groove' && <PatternToolbar document={document} />}
        <Deferred key={viewName} placeholder={<View style={styles.flexible} />}>
          <BarEditor rhythm={rhythm} selection={selection} onOpenSheet={setSheetName} />
        </Deferred>
        <View style={isWide && isShort ? styles.row : styles.column}>
          {soundId && (
            <RowToolbar soundId={soundId} stroke={selection.stroke} onOpenSheet={setSheetName} />
          )}
          {/* On a small phone the steps need this room, and the menu has the randomizers. */}
          {(isWide || !isShort) && <RandomizeButtons />}
        </View>
      </View>
      {sheetName && (
        <EditorSheet
          name={sheetName}
          document={document}
          onOpenSheet={setSheetName}
          onClose={() => setSheetName(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  content: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
});
