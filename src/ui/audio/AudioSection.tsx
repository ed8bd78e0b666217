import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { MessageCard } from '../controls/MessageCard';
import { SettingsSection } from '../settings/SettingsSection';
import { useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { BufferSizeControl } from './BufferSizeControl';

export function AudioSection(): ReactElement | null {
  const { t } = useTranslation();
  const status = useAppSelector((state) => state.audioRouting.status);
  if (!status) return null;

  const { offeredProtocol, connectedProtocol, canSetBufferSize } = status;
  const { frameCount, sampleRate } = status.buffer;
  const milliseconds = Math.round((frameCount / sampleRate) * 1000);
  const details: string[] = [t('audio.bufferInUse', { frameCount, milliseconds })];
  if (!canSetBufferSize) details.push(t('audio.bufferFixed'));
  if (offeredProtocol && !connectedProtocol) details.push(t(`audio.offered.${offeredProtocol}`));
  return (
    <SettingsSection title={t('audio.title')}>
      <MessageCard
        aria-live="polite"
        icon={Volume2}
        title={
          connectedProtocol ? t(`audio.connected.${connectedProtocol}`) : t('audio.deviceOutput')
        }
        details={details}
      />
      {canSetBufferSize && <BufferSizeControl framesInUse={frameCount} />}
    </SettingsSection>
  );
}
