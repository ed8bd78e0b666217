import { useMemo, useState, type ReactElement } from 'react';
import type { Backup } from '../../formats/backupFile';
import type { ConflictPolicy } from '../../state/sharing/mergeItems';
import {
  listRestoreChanges,
  planRestore,
  restoreBackup,
} from '../../state/sharing/restoreCommands';
import { AppText } from '../controls/AppText';
import { Switch } from '../controls/Switch';
import { Sheet } from '../overlay/Sheet';
import { SheetActions } from '../overlay/SheetActions';
import { useAppDispatch } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { ConflictChoice } from './ConflictChoice';
import { RestoreSummary } from './RestoreSummary';
import { ResultSheet, StorageFullSheet } from './ResultSheet';
import { UnknownSoundsText } from './UnknownSoundsText';

interface RestoreSheetProps {
  backup: Backup;
  onClose(): void;
}

/** Shows what a restore will change. By default it replaces nothing that the user has set. */
export function RestoreSheet({ backup, onClose }: RestoreSheetProps): ReactElement {
  const { t, language } = useTranslation();
  const dispatch = useAppDispatch();
  const [policy, setPolicy] = useState<ConflictPolicy>('keepBoth');
  const plan = useMemo(() => dispatch(planRestore(backup, policy)), [backup, dispatch, policy]);
  const [replacesPads, setReplacesPads] = useState(false);
  const [replacesSettings, setReplacesSettings] = useState(!plan.replacesCustomSettings);
  const [status, setStatus] = useState<'planning' | 'restored' | 'storageFull'>('planning');

  if (status === 'restored') {
    const message = t('sharing.restore.doneDetail');
    return (
      <ResultSheet title={t('sharing.restore.doneTitle')} result={message} onClose={onClose} />
    );
  }
  if (status === 'storageFull') return <StorageFullSheet onClose={onClose} />;

  const choices = { policy, replacesPads, replacesSettings };
  const hasChanges = listRestoreChanges(plan, choices).length > 0;
  const padNumbers = plan.assignedPadChanges.map(({ id }) => Number(id) + 1);
  const settingCount = plan.settingChanges.length;
  const date = new Date(backup.createdAt).toLocaleDateString(language, { dateStyle: 'long' });
  return (
    <Sheet
      title={t('sharing.restore.title')}
      onClose={onClose}
      footer={
        hasChanges ? (
          <SheetActions
            confirmLabel={t('sharing.section.restore')}
            confirmTone={policy === 'replace' ? 'danger' : 'accent'}
            onConfirm={() =>
              setStatus(dispatch(restoreBackup(backup, choices)) ? 'restored' : 'storageFull')
            }
            onCancel={onClose}
          />
        ) : (
          <AppText role="status">{t('sharing.restore.nothing')}</AppText>
        )
      }
    >
      <AppText color="textMuted">{t('sharing.restore.date', { date })}</AppText>
      <RestoreSummary plan={plan} choices={choices} />
      <UnknownSoundsText rhythms={backup.rhythms} />
      <ConflictChoice merge={plan.music} policy={policy} onChange={setPolicy} />
      {padNumbers.length > 0 && (
        <Switch
          label={t('sharing.restore.replacePads')}
          detail={t('sharing.restore.replacePadsDetail', {
            count: padNumbers.length,
            numbers: padNumbers.join(', '),
          })}
          value={replacesPads}
          onChange={setReplacesPads}
        />
      )}
      {settingCount > 0 && (
        <Switch
          label={t('sharing.restore.replaceSettings')}
          detail={t('sharing.restore.replaceSettingsDetail', { count: settingCount })}
          value={replacesSettings}
          onChange={setReplacesSettings}
        />
      )}
    </Sheet>
  );
}
