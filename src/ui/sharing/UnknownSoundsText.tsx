import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { findSound } from '../../library/sounds/catalog';
import type { Rhythm } from '../../music/rhythm';
import { MessageCard } from '../controls/MessageCard';
import { useTranslation } from '../text/useTranslation';

/** Warns of rows whose sound this release lacks. They are kept, for a release that has it. */
export function UnknownSoundsText({ rhythms }: { rhythms: Rhythm[] }): ReactElement | null {
  const { t } = useTranslation();
  const soundIds = new Set(rhythms.flatMap(({ tracks }) => tracks.map(({ soundId }) => soundId)));
  const count = [...soundIds].filter((soundId) => !findSound(soundId)).length;
  if (count === 0) return null;
  return (
    <MessageCard
      icon={TriangleAlert}
      tone="warning"
      details={[t('sharing.unknownSounds', { count })]}
    />
  );
}
