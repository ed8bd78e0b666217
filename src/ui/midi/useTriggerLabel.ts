import { createSelector } from '@reduxjs/toolkit';
import { findTrigger, MIDI_ACTIONS, type MidiAction } from '../../midi/controlMap';
import { createSettingSelector } from '../../state/settings/settingsSelectors';
import { useAppSelector } from '../storeHooks';
import { describeTrigger } from './describeTrigger';

const selectTriggerLabels = createSelector(
  [
    createSettingSelector('midiMode'),
    createSettingSelector('padLayout'),
    createSettingSelector('learnedBindings'),
    createSettingSelector('soundModuleOn'),
  ],
  (midiMode, padLayout, learnedBindings, soundModuleOn) =>
    new Map(
      MIDI_ACTIONS.map((action) => {
        const trigger = findTrigger(action, {
          midiMode,
          padLayout,
          learnedBindings,
          soundModuleOn,
        });
        return [action, trigger && describeTrigger(trigger)];
      }),
    ),
);

/** Returns undefined while no message triggers `action`. */
export function useTriggerLabel(action: MidiAction): string | undefined {
  return useAppSelector((state) => selectTriggerLabels(state).get(action));
}
