import type { ReactElement } from 'react';
import { AppText } from '../controls/AppText';
import { Sheet } from '../overlay/Sheet';
import { useTranslation } from '../text/useTranslation';
import { ProblemText, type Problem } from './ProblemText';

interface ResultSheetProps {
  title: string;
  /** A message of success, or the reason why nothing was changed. */
  result: string | Problem;
  onClose(): void;
}

export function ResultSheet({ title, result, onClose }: ResultSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      {typeof result === 'string' ? (
        <AppText role="status" aria-live="polite">
          {result}
        </AppText>
      ) : (
        <>
          <ProblemText problem={result} />
          <AppText color="textMuted">{t('sharing.unchanged')}</AppText>
        </>
      )}
    </Sheet>
  );
}

export function StorageFullSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const title = t('common.notices.saveFailed.title');
  return <ResultSheet title={title} result={{ type: 'storageFull' }} onClose={onClose} />;
}
