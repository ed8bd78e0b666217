import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  applyUpdate,
  resumeOfflineDownload,
  selectRestartBlocker,
} from '../../state/offline/offlineCommands';
import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { SettingsSection } from '../settings/SettingsSection';
import { useAppDispatch, useAppSelector } from '../storeHooks';

export function OfflineSection(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.offline.status);
  if (!status) return null;

  const { state, percent, isPersistent } = status;
  return (
    <SettingsSection title={t('offline.title')}>
      <AppText isNumeric>{t(`offline.states.${state}`, { percent })}</AppText>
      {(state === 'interrupted' || state === 'storageFull') && (
        <Button label={t('offline.resume')} onPress={() => dispatch(resumeOfflineDownload())} />
      )}
      {state === 'updateWaiting' && <UpdateButton />}
      {state === 'ready' && (
        <AppText variant="caption" color="textMuted">
          {t(isPersistent ? 'offline.persistent' : 'offline.notPersistent')}
        </AppText>
      )}
    </SettingsSection>
  );
}

function UpdateButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const blocker = useAppSelector(selectRestartBlocker);
  const step = useAppSelector((state) => state.offline.updateStep);
  return (
    <>
      <Button
        label={t('offline.update')}
        tone="accent"
        disabled={blocker !== null || step === 'activating'}
        onPress={() => void dispatch(applyUpdate())}
      />
      <AppText variant="caption" color="textMuted" aria-live="polite">
        {t(`offline.updateHints.${blocker ?? step}`)}
      </AppText>
    </>
  );
}
