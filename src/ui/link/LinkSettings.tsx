import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { openNetworkSettings, requestNetworkAccess } from '../../state/link/linkCommands';
import { selectLinkStatus, selectPeerCount } from '../../state/link/linkSelectors';
import { setLinkEnabled } from '../../state/settings/settingsCommands';
import { Button } from '../controls/Button';
import { MessageCard } from '../controls/MessageCard';
import { Switch } from '../controls/Switch';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';

export function LinkSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLinkStatus);
  const peerCount = useAppSelector(selectPeerCount);

  if (status === 'unsupported') {
    return <MessageCard icon={Link} details={[t('link.phoneOnly')]} />;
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
          <MessageCard role="alert" icon={Unlink} tone="danger" details={[t('link.denied')]} />
          <Button label={t('link.openSettings')} onPress={() => dispatch(openNetworkSettings())} />
        </>
      )}
    </>
  );
}
