import Repeat1 from 'lucide-react-native/icons/repeat-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findPattern } from '../../../music/edits/patternAccess';
import {
  barLoopingSet,
  selectionChanged,
  type EditorDocument,
} from '../../../state/editor/editorSlice';
import { previewPattern } from '../../../state/editor/previewCommands';
import { AppText } from '../../controls/AppText';
import { Button } from '../../controls/Button';
import { IconButton } from '../../controls/IconButton';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { colors, spacing } from '../../theme';
import { SegmentedControl } from '../../controls/SegmentedControl';
import { useWindowLayout } from '../../useWindowLayout';

/** Chooses the bar of a fill, intro or ending, and how to hear it. */
export function PatternToolbar({ document }: { document: EditorDocument }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isWide, isNarrow } = useWindowLayout();
  const { rhythm, selection, isBarLooping } = document;
  const barCount = findPattern(rhythm, selection.patternId)?.bars ?? 1;
  const listenProps = {
    label: t('editor.patterns.listen'),
    onPress: () => void dispatch(previewPattern()),
  };
  return (
    <View style={styles.toolbar}>
      {barCount > 1 ? (
        <SegmentedControl
          label={t('editor.patterns.bars')}
          options={Array.from({ length: barCount }, (_, value) => {
            const name = t('editor.patterns.bar', { number: value + 1 });
            return {
              value,
              label:
                isWide || (value === selection.barIndex && !isNarrow) ? name : String(value + 1),
              accessibleName: name,
            };
          })}
          value={selection.barIndex}
          onChange={(barIndex) => dispatch(selectionChanged({ barIndex }))}
          style={styles.flexible}
        />
      ) : (
        <AppText variant="caption" color="textMuted" style={styles.flexible}>
          {t('editor.patterns.fadedRows')}
        </AppText>
      )}
      <IconButton
        role="switch"
        aria-checked={isBarLooping}
        label={t('editor.patterns.loop')}
        icon={Repeat1}
        color={isBarLooping ? 'accent' : 'textMuted'}
        onPress={() => dispatch(barLoopingSet(!isBarLooping))}
        style={isBarLooping && styles.looping}
      />
      {isNarrow ? (
        <IconButton {...listenProps} icon={Volume2} />
      ) : (
        <Button {...listenProps} shape="pill" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
  looping: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
