import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PatternId } from '../../../music/edits/patternAccess';
import { AppText } from '../../controls/AppText';
import { Touchable } from '../../controls/Touchable';
import { useTranslation } from '../../text/useTranslation';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { getPatternName } from '../editorLabels';
import type { SheetOpenerProps } from '../editorProps';

/** Names the pattern being edited, and opens the list of the rhythm's patterns. */
export function PatternButton({
  patternId,
  onOpenSheet,
}: SheetOpenerProps & { patternId: PatternId }): ReactElement {
  const { t } = useTranslation();
  const name = getPatternName(t, patternId);
  const color = patternId === 'groove' ? 'text' : 'accent';
  return (
    <Touchable
      aria-label={t('editor.patterns.button', { name })}
      onPress={() => onOpenSheet('patterns')}
      style={[styles.button, patternId !== 'groove' && styles.highlighted]}
    >
      <AppText variant="label" color={color}>
        {name}
      </AppText>
      <ChevronDown size={16} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 88,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.accentSurface },
});
