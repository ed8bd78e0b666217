import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { TFunction } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPadAction, MIDI_ACTIONS, PAD_ACTIONS, type MidiAction } from '../../midi/controlMap';
import { forgetTrigger } from '../../state/midi/midiCommands';
import { learningActionSet } from '../../state/midi/midiSlice';
import { AppText } from '../controls/AppText';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Sheet } from '../overlay/Sheet';
import { useAppDispatch, useAppSelector, useSetting } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { useTriggerLabel } from './useTriggerLabel';

export function MidiLearnSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [soundModuleOn] = useSetting('soundModuleOn');
  useEffect(() => () => void dispatch(learningActionSet(null)), [dispatch]);
  return (
    <Sheet title={t('midi.learn.title')} onClose={onClose}>
      <AppText color="textMuted">
        {t(soundModuleOn ? 'midi.learn.soundModuleHint' : 'midi.learn.hint')}
      </AppText>
      {MIDI_ACTIONS.map((action) => (
        <ActionRow key={action} action={action} />
      ))}
    </Sheet>
  );
}

function ActionRow({ action }: { action: MidiAction }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLearning = useAppSelector((state) => state.midi.learningAction === action);
  const isLearned = useAppSelector(({ records }) =>
    records.settings.learnedBindings.some((binding) => binding.action === action),
  );
  const triggerLabel = useTriggerLabel(action) ?? t('midi.learn.none');
  const name = getActionName(t, action);
  const status = isLearning ? t('midi.learn.waiting') : triggerLabel;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${name}: ${status}`}
        onPress={() => dispatch(learningActionSet(isLearning ? null : action))}
        style={[styles.action, isLearning && styles.learning]}
      >
        <AppText variant="label" style={styles.name}>
          {name}
        </AppText>
        <AppText
          variant="caption"
          isNumeric
          color={isLearning || isLearned ? 'accent' : 'textMuted'}
        >
          {status}
        </AppText>
      </Touchable>
      {isLearned && (
        <IconButton
          label={t('midi.learn.reset', { name })}
          icon={RotateCcw}
          onPress={() => dispatch(forgetTrigger(action))}
        />
      )}
    </View>
  );
}

function getActionName(t: TFunction, action: MidiAction): string {
  if (isPadAction(action)) return t('pads.padTitle', { number: PAD_ACTIONS.indexOf(action) + 1 });
  return t(`midi.learn.actions.${action}`);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  action: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  learning: { borderColor: colors.accent, borderStyle: 'dashed' },
  name: { flex: 1 },
});
