import { createSelector } from '@reduxjs/toolkit';
import type { PracticeOptions, SilentBars, TempoTrainer } from '../../music/practice';
import type { InstrumentMix } from '../../playback/instrumentMix';
import type { RootState } from '../rootReducer';
import { createSettingSelector } from '../settings/settingsSelectors';

export const selectInstrumentMix: (state: RootState) => InstrumentMix = createSelector(
  [createSettingSelector('mixStrips'), createSettingSelector('soloStripIds')],
  (strips, soloStripIds) => ({ strips, soloStripIds }),
);

const selectTrainer = createSelector(
  [
    createSettingSelector('trainerOn'),
    createSettingSelector('trainerStepBpm'),
    createSettingSelector('trainerBars'),
    createSettingSelector('trainerTargetBpm'),
  ],
  (isOn, stepBpm, intervalBars, targetBpm): TempoTrainer | null =>
    isOn ? { stepBpm, intervalBars, targetBpm } : null,
);

const selectSilentBars = createSelector(
  [
    createSettingSelector('silentBarsOn'),
    createSettingSelector('audibleBarCount'),
    createSettingSelector('silentBarCount'),
  ],
  (isOn, audibleBarCount, silentBarCount): SilentBars | null =>
    isOn ? { audibleBarCount, silentBarCount } : null,
);

export const selectPracticeOptions: (state: RootState) => PracticeOptions = createSelector(
  [
    createSettingSelector('clickOn'),
    createSettingSelector('countInBars'),
    selectTrainer,
    selectSilentBars,
  ],
  (hasClick, countInBars, trainer, silentBars) => ({ hasClick, countInBars, trainer, silentBars }),
);

export const selectMutedStripIds = createSelector([createSettingSelector('mixStrips')], (strips) =>
  Object.keys(strips).filter((stripId) => strips[stripId]!.isMuted),
);
