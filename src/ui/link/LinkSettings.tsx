import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openNetworkSettings, requestNetworkAccess } from '../../state/link/linkCommands';
import { selectLinkStatus, selectPeerCount } from '../../state/link/linkSelectors';
import { setLinkEnabled } from '../../state/settings/settingsCommands';
import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { Switch } from '../controls/Switch';
import { useAppDispatch, useAppSelector } from '../storeHooks';

export function LinkSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLinkStatus);
  const peerCount = useAppSelector(selectPeerCount);

  if (status === 'unsupported') {
    return (
      <AppText variant="caption" color="textMuted">
        {t('link.phoneOnly')}
      </AppText>
    );
  }

  function handleChange(isEnabled: boolean): void {
    if (status === 'denied') void dispatch(requestNetworkAccess());
    else dispatch(setLinkEnabled(isEnabled));
  }

  const isOn = status === 'starting' || status === 'on';
  return (
    <>
      <Switch
        label={t('link.name')}
        detail={isOn ? t('link.peers', { count: peerCount }) : t('link.description')}
        value={isOn}
        onChange={handleChange}
      />
      {status === 'denied' && (
        <>
          <AppText role="alert" variant="caption" color="danger">
            {t('link.denied')}
          </AppText>
          <Button label={t('link.openSettings')} onPress={() => dispatch(openNetworkSettings())} />
        </>
      )}
    </>
  );
}
