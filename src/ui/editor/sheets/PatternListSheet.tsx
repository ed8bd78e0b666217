import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findPattern, type PatternId } from '../../../music/edits/patternAccess';
import { addPattern } from '../../../music/edits/patternEdits';
import { applyEdit } from '../../../state/editor/editCommands';
import { selectionChanged } from '../../../state/editor/editorSlice';
import { AppText } from '../../controls/AppText';
import { Button } from '../../controls/Button';
import { IconButton } from '../../controls/IconButton';
import { Touchable } from '../../controls/Touchable';
import { Sheet } from '../../overlay/Sheet';
import { getCurrentItemProps } from '../../reactNativeWeb';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { listBarRows } from '../barRows';
import { PhraseChart } from '../controls/PhraseChart';
import { getPatternName } from '../editorLabels';
import type { EditorSheetProps } from '../editorProps';

/** Chooses whether the groove, a fill, the intro or the ending is edited, and adds new ones. */
export function PatternListSheet(props: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { rhythm } = props.document;
  const patternIds: PatternId[] = ['groove', ...rhythm.fills.keys()];
  if (rhythm.intro) patternIds.push('intro');
  if (rhythm.ending) patternIds.push('ending');

  function renderAddButton(label: string, patternId: PatternId): ReactElement {
    const addAndSelect = (): void => {
      dispatch(
        applyEdit((current) => addPattern(current, patternId), {
          selection: { patternId, barIndex: 0 },
        }),
      );
      props.onClose();
    };
    return <Button label={label} icon={Plus} shape="pill" onPress={addAndSelect} />;
  }

  return (
    <Sheet title={t('editor.patterns.title')} onClose={props.onClose}>
      {patternIds.map((patternId) => (
        <PatternItem key={patternId} {...props} patternId={patternId} />
      ))}
      <View style={styles.addButtons}>
        {renderAddButton(t('editor.patterns.addFill'), rhythm.fills.length)}
        {!rhythm.intro && renderAddButton(t('editor.patterns.addIntro'), 'intro')}
        {!rhythm.ending && renderAddButton(t('editor.patterns.addEnding'), 'ending')}
      </View>
      {rhythm.fills.length === 0 && (
        <AppText variant="caption" color="textMuted">
          {t('editor.patterns.derivedFill')}
        </AppText>
      )}
    </Sheet>
  );
}

function PatternItem({
  document: { rhythm, selection },
  patternId,
  onOpenSheet,
  onClose,
}: EditorSheetProps & { patternId: PatternId }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pattern = findPattern(rhythm, patternId);
  const name = getPatternName(t, patternId);
  const isSelected = patternId === selection.patternId;
  const rows = listBarRows(rhythm, { patternId, barIndex: 0 });

  function showPattern(): void {
    dispatch(selectionChanged({ patternId, barIndex: 0 }));
    onClose();
  }

  function showOptions(): void {
    showPattern();
    onOpenSheet(pattern ? 'patternOptions' : 'timing');
  }

  return (
    <View style={[styles.item, isSelected && styles.selected]}>
      <Touchable {...getCurrentItemProps(isSelected)} onPress={showPattern} style={styles.main}>
        <View style={styles.chart}>
          <PhraseChart
            rows={rows.map(({ soundId, phrase }) => ({ soundId, steps: phrase.steps }))}
          />
        </View>
        <View style={styles.labels}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('editor.patterns.summary', {
              bars: t('common.shortBars', { count: pattern?.bars ?? 1 }),
              stepCount: (pattern ?? rhythm).stepsPerBar,
            })}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        label={t('editor.patterns.options', { name })}
        icon={SlidersHorizontal}
        color="textMuted"
        hasBackground={false}
        onPress={showOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  addButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.md,
  },
  chart: { width: 72, height: 36 },
  labels: { flex: 1 },
});
