import FileMusic from 'lucide-react-native/icons/file-music';
import { useState, type ReactElement } from 'react';
import { deliverSharedFile } from '../../state/sharing/outgoingCommands';
import { Button } from '../controls/Button';
import { Sheet } from '../overlay/Sheet';
import { useAppDispatch } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import type { TransferSheetProps } from '../transfer/transferProps';
import { LinkActions } from './LinkActions';
import { getProblem, ProblemText, type Problem } from './ProblemText';

export default function ShareSheet({ subject, onClose }: TransferSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [problem, setProblem] = useState<Problem | null>(null);
  const { name } = subject.type === 'song' ? subject.song : subject.rhythm;

  function shareFile(): void {
    setProblem(null);
    dispatch(deliverSharedFile(subject)).catch((error) =>
      setProblem(getProblem(error, 'writeFailed')),
    );
  }

  return (
    <Sheet title={t('sharing.share.title', { name })} onClose={onClose}>
      <LinkActions subject={subject} />
      <Button label={t('sharing.share.file')} icon={FileMusic} onPress={shareFile} />
      {problem && <ProblemText problem={problem} />}
    </Sheet>
  );
}
