import type { ReactElement } from 'react';
import { Switch } from '../controls/Switch';
import { useSetting } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';

export function TempoLockSwitch(): ReactElement {
  const { t } = useTranslation();
  const [isLocked, setIsLocked] = useSetting('tempoLock');
  return (
    <Switch
      label={t('transport.tempoLock')}
      detail={t('transport.tempoLockDetail')}
      value={isLocked}
      onChange={setIsLocked}
    />
  );
}
