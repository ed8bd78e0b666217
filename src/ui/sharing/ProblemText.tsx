import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { DocumentError, type DocumentProblem } from '../../formats/documentError';
import { MessageCard } from '../controls/MessageCard';
import { useTranslation } from '../text/useTranslation';

type PlatformProblemType = 'readFailed' | 'writeFailed' | 'sendFailed' | 'storageFull';

export type Problem = DocumentProblem | { type: PlatformProblemType };

/** `platformType` stands for any error other than a `DocumentError`. */
export function getProblem(error: unknown, platformType: PlatformProblemType): Problem {
  return error instanceof DocumentError ? error.problem : { type: platformType };
}

export function ProblemText({ problem }: { problem: Problem }): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageCard
      role="alert"
      aria-live="polite"
      icon={TriangleAlert}
      tone="danger"
      title={describeProblem(problem, t)}
    />
  );
}

function describeProblem(problem: Problem, t: TFunction): string {
  switch (problem.type) {
    case 'tooLarge':
      return t('sharing.problems.tooLarge', { maxMegabytes: problem.maxMegabytes });
    case 'invalidField':
      return t('sharing.problems.invalidField', { path: problem.path });
    default:
      return t(`sharing.problems.${problem.type}`);
  }
}
