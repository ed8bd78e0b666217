import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Backup } from '../../formats/backupFile';
import type { SharedMusic } from '../../formats/sharedMusic';
import { readDocument, type DocumentSource } from '../../state/sharing/readDocument';
import { Sheet } from '../overlay/Sheet';
import { useTranslation } from '../text/useTranslation';
import { colors } from '../theme';
import { getProblem, type Problem } from './ProblemText';
import { RestoreSheet } from './RestoreSheet';
import { ResultSheet } from './ResultSheet';
import { SharedMusicSheet } from './SharedMusicSheet';

interface DocumentSheetProps {
  source: DocumentSource;
  onClose(): void;
}

type Content = Backup | SharedMusic | { kind: 'problem'; problem: Problem };

/** Reads a file or a link, and shows the sheet for what it holds. */
export default function DocumentSheet({ source, onClose }: DocumentSheetProps): ReactElement {
  const { t } = useTranslation();
  const [content, setContent] = useState<Content | null>(null);

  useEffect(() => {
    readDocument(source).then(setContent, (error) =>
      setContent({ kind: 'problem', problem: getProblem(error, 'readFailed') }),
    );
  }, [source]);

  if (!content) {
    return (
      <Sheet title={t('sharing.opening')} onClose={onClose}>
        <ActivityIndicator aria-label={t('sharing.opening')} color={colors.accent} />
      </Sheet>
    );
  }
  if (content.kind === 'problem')
    return (
      <ResultSheet title={t('sharing.cannotOpen')} result={content.problem} onClose={onClose} />
    );
  if (content.kind === 'backup') return <RestoreSheet backup={content} onClose={onClose} />;
  return <SharedMusicSheet music={content} onClose={onClose} />;
}
