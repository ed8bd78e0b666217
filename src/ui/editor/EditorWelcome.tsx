import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { editCopy } from '../../state/editor/documentCommands';
import { selectCurrentRhythm } from '../../state/rhythms/rhythmSelectors';
import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { RhythmWheel } from '../rhythm/RhythmWheel';
import { useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { useWindowLayout } from '../useWindowLayout';
import type { RhythmOpenerProps } from './editorProps';

/** Shown while there is nothing to edit. It offers a copy of the rhythm chosen on the Grooves tab. */
export function EditorWelcome({ onOpen }: RhythmOpenerProps): ReactElement {
  const { t } = useTranslation();
  const { isWide, isShort } = useWindowLayout();
  const rhythm = useAppSelector(selectCurrentRhythm);
  return (
    <View style={styles.container}>
      {!(isWide && isShort) && <RhythmWheel rhythm={rhythm} size={isShort ? 96 : 208} hasCursor />}
      <AppText color="textMuted" style={styles.message}>
        {t('editor.welcome')}
      </AppText>
      <Button
        label={t('editor.startFrom', { name: rhythm.name })}
        shape="pill"
        onPress={() => onOpen(editCopy(rhythm))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  message: { maxWidth: 320, textAlign: 'center' },
});
