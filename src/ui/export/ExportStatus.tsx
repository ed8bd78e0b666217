import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { ExportResult } from '../../state/export/exportCommands';
import {
  MAX_EXPORT_BYTES,
  MAX_EXPORT_MINUTES,
  type ExportSummary,
} from '../../state/export/exportSummary';
import { AppText } from '../controls/AppText';
import { MessageCard } from '../controls/MessageCard';
import { getStripName } from '../practice/getStripName';
import { formatDuration } from '../songs/songDisplay';
import { useTranslation } from '../text/useTranslation';

const LIMITS = { minutes: MAX_EXPORT_MINUTES, gigabytes: MAX_EXPORT_BYTES / 1e9 };

/** What the export will leave out. */
export function ExportOmissions({ summary }: { summary: ExportSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { mutedStripIds, skippedPartCount } = summary;
  const details: string[] = [];
  if (mutedStripIds.length > 0)
    details.push(t('exporting.muted', { names: mutedStripIds.map(getStripName).join(', ') }));
  if (skippedPartCount > 0) details.push(t('exporting.skipped', { count: skippedPartCount }));
  if (details.length === 0) return null;
  return <MessageCard icon={TriangleAlert} tone="warning" details={details} />;
}

interface ExportStatusProps {
  summary: ExportSummary;
  isRhythm: boolean;
  result: ExportResult | null;
}

/** One line: why the export fails, that it is done, or else its length and size. */
export function ExportStatus({ summary, isRhythm, result }: ExportStatusProps): ReactElement {
  const { t } = useTranslation();
  const outcome = summary.refusal ? { type: summary.refusal } : result;
  if (outcome?.type === 'delivered') {
    return (
      <AppText role="alert" variant="label">
        {t('exporting.delivered', { fileName: outcome.fileName })}
      </AppText>
    );
  }
  if (outcome && outcome.type !== 'cancelled') {
    return (
      <AppText role="alert" variant="label" color="danger">
        {t(`exporting.failures.${outcome.type}`, LIMITS)}
      </AppText>
    );
  }

  const fields = [formatDuration(summary.durationSeconds)];
  if (summary.byteCount > 0) {
    fields.push(
      t(`exporting.endings.${isRhythm ? 'rhythm' : 'song'}`),
      t('exporting.size', { megabytes: Math.ceil(summary.byteCount / 1e6) }),
    );
  }
  return (
    <AppText variant="label" color="textMuted" isNumeric>
      {fields.join(' · ')}
    </AppText>
  );
}
