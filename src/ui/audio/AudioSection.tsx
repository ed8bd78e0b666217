import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../controls/AppText';
import { SettingsSection } from '../settings/SettingsSection';
import { useAppSelector } from '../storeHooks';
import { BufferSizeControl } from './BufferSizeControl';

export function AudioSection(): ReactElement | null {
  const { t } = useTranslation();
  const status = useAppSelector((state) => state.audioRouting.status);
  if (!status) return null;

  const { offeredProtocol, connectedProtocol, canSetBufferSize } = status;
  const { frameCount, sampleRate } = status.buffer;
  const milliseconds = Math.round((frameCount / sampleRate) * 1000);
  return (
    <SettingsSection title={t('audio.title')}>
      <AppText aria-live="polite">
        {connectedProtocol ? t(`audio.connected.${connectedProtocol}`) : t('audio.deviceOutput')}
      </AppText>
      {offeredProtocol && !connectedProtocol && (
        <AppText variant="caption" color="textMuted">
          {t(`audio.offered.${offeredProtocol}`)}
        </AppText>
      )}
      <AppText>{t('audio.bufferInUse', { frameCount, milliseconds })}</AppText>
      {canSetBufferSize ? (
        <BufferSizeControl framesInUse={frameCount} />
      ) : (
        <AppText variant="caption" color="textMuted">
          {t('audio.bufferFixed')}
        </AppText>
      )}
    </SettingsSection>
  );
}
