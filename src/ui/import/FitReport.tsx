import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { ImportWarning } from '../../formats/midiImport/convertBar';
import { MessageCard } from '../controls/MessageCard';
import { useTranslation } from '../text/useTranslation';

interface FitReportProps {
  warnings: ImportWarning[];
  hasNotes: boolean;
}

export function FitReport({ warnings, hasNotes }: FitReportProps): ReactElement {
  const { t } = useTranslation();
  const details = warnings.map((warning) => describeWarning(t, warning));
  if (!hasNotes) details.unshift(t('importing.nothingToSave'));
  if (details.length === 0) {
    return <MessageCard aria-live="polite" icon={CircleCheck} details={[t('importing.allFits')]} />;
  }
  return (
    <MessageCard
      aria-live="polite"
      icon={TriangleAlert}
      tone={hasNotes ? 'warning' : 'danger'}
      title={t('importing.warnings.title')}
      details={details}
    />
  );
}

function describeWarning(t: TFunction, warning: ImportWarning): string {
  switch (warning.type) {
    case 'meterConverted':
    case 'barPadded':
      return t(`importing.warnings.${warning.type}`, warning);
    case 'barCut':
      return t('importing.warnings.barCut', warning);
    case 'tempoClamped':
      return t('importing.warnings.tempoClamped', warning);
    default:
      return t(`importing.warnings.${warning.type}`, { count: warning.count });
  }
}
