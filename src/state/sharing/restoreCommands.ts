import type { Backup } from '../../formats/backupFile';
import { PAD_INDICES } from '../pads/padSelectors';
import type { Command } from '../rootReducer';
import { DEFAULT_SETTINGS, type Settings } from '../settings/settingsSchema';
import type { RecordChange, Records } from '../storage/recordsSlice';
import { storeAllOrRevert } from '../storage/storageCommands';
import { parsePortableSettings } from './backupSettings';
import type { ConflictPolicy } from './mergeItems';
import { planMusicMerge, type MusicMerge } from './mergeMusic';

export interface RestorePlan {
  music: MusicMerge;
  starChanges: RecordChange[];
  emptyPadChanges: RecordChange[];
  /** For pads that hold another rhythm. */
  assignedPadChanges: RecordChange[];
  settingChanges: RecordChange[];
  /** True if `settingChanges` would replace a value that is not the default. */
  replacesCustomSettings: boolean;
}

export interface RestoreChoices {
  policy: ConflictPolicy;
  replacesPads: boolean;
  replacesSettings: boolean;
}

/** Computes what restoring `backup` would change, without changing anything. */
export function planRestore(backup: Backup, policy: ConflictPolicy): Command<RestorePlan> {
  return (dispatch, getState) => {
    const { records } = getState();
    const music = dispatch(planMusicMerge(backup, policy));
    const padChanges = listPadChanges(backup, records, music);
    const settingChanges = listSettingChanges(backup, records, music);
    return {
      music,
      starChanges: [...new Set(backup.stars)]
        .filter((id) => !records.stars[id])
        .map((id) => ({ collection: 'stars', id, value: true })),
      emptyPadChanges: padChanges.filter(({ id }) => records.pads[id] === undefined),
      assignedPadChanges: padChanges.filter(({ id }) => records.pads[id] !== undefined),
      settingChanges,
      replacesCustomSettings: settingChanges.some(
        ({ id }) => !hasSetting(records.settings, id, DEFAULT_SETTINGS[id as keyof Settings]),
      ),
    };
  };
}

/** Returns false, with nothing changed, if any write fails. */
export function restoreBackup(backup: Backup, choices: RestoreChoices): Command<boolean> {
  return (dispatch) => {
    // Planned again, because another browser tab may have saved since the plan was shown.
    const plan = dispatch(planRestore(backup, choices.policy));
    return dispatch(storeAllOrRevert(listRestoreChanges(plan, choices)));
  };
}

export function listRestoreChanges(plan: RestorePlan, choices: RestoreChoices): RecordChange[] {
  return [
    ...plan.music.changes,
    ...plan.starChanges,
    ...plan.emptyPadChanges,
    ...(choices.replacesPads ? plan.assignedPadChanges : []),
    ...(choices.replacesSettings ? plan.settingChanges : []),
  ];
}

function listPadChanges(backup: Backup, records: Records, music: MusicMerge): RecordChange[] {
  return PAD_INDICES.flatMap((padIndex) => {
    const importedId = backup.pads[padIndex];
    const value = importedId && music.resolveRhythmId(importedId);
    if (!value || value === records.pads[padIndex]) return [];
    return { collection: 'pads', id: String(padIndex), value };
  });
}

function listSettingChanges(backup: Backup, records: Records, music: MusicMerge): RecordChange[] {
  const settings = parsePortableSettings(backup.settings);
  if (settings.rhythmId) settings.rhythmId = music.resolveRhythmId(settings.rhythmId);
  return Object.entries(settings)
    .filter(([name, value]) => !hasSetting(records.settings, name, value))
    .map(([id, value]) => ({ collection: 'settings', id, value }));
}

function hasSetting(settings: Settings, name: string, value: unknown): boolean {
  return JSON.stringify(settings[name as keyof Settings]) === JSON.stringify(value);
}
