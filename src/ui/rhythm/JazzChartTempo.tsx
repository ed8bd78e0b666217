import type { ReactElement } from 'react';
import { findStyle } from '../../library/rhythms/catalog';
import type { Rhythm } from '../../music/rhythm';
import { AppText } from '../controls/AppText';
import { useTranslation } from '../text/useTranslation';

interface JazzChartTempoProps {
  bpm: number;
  rhythm: Rhythm | undefined;
}

/** Renders nothing unless jazz charts count the rhythm's style at twice the BPM. */
export function JazzChartTempo({ bpm, rhythm }: JazzChartTempoProps): ReactElement | null {
  const { t } = useTranslation();
  if (!findStyle(rhythm?.style)?.isDoubledOnJazzCharts) return null;
  return (
    <AppText variant="caption" color="textMuted">
      {t('transport.jazzChartTempo', { bpm, doubledBpm: 2 * bpm })}
    </AppText>
  );
}
