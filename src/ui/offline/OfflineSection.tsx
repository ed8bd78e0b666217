import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import {
  applyUpdate,
  resumeOfflineDownload,
  selectRestartBlocker,
} from '../../state/offline/offlineCommands';
import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { MessageCard } from '../controls/MessageCard';
import { SettingsSection } from '../settings/SettingsSection';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';

export function OfflineSection(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.offline.status);
  if (!status) return null;

  const { state, percent, isPersistent } = status;
  return (
    <SettingsSection title={t('offline.title')}>
      <MessageCard
        icon={state === 'ready' ? CircleCheck : CloudDownload}
        title={t(`offline.states.${state}`, { percent })}
        details={
          state === 'ready'
            ? [t(isPersistent ? 'offline.persistent' : 'offline.notPersistent')]
            : []
        }
      />
      {(state === 'interrupted' || state === 'storageFull') && (
        <Button label={t('offline.resume')} onPress={() => dispatch(resumeOfflineDownload())} />
      )}
      {state === 'updateWaiting' && <UpdateButton />}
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
