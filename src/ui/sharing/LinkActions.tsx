import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { createShareLink } from '../../state/sharing/outgoingCommands';
import { getShareLinks } from '../../state/sharing/sourceCommands';
import type { TransferSubject } from '../../state/transfer/transferSlice';
import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { TextField } from '../controls/TextField';
import { useAppDispatch } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { getProblem, ProblemText, type Problem } from './ProblemText';

/** Characters. Several messengers limit a message to about this length. */
const SAFE_LINK_LENGTH = 4000;

export function LinkActions({ subject }: { subject: TransferSubject }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const shareLinks = dispatch(getShareLinks());
  const [status, setStatus] = useState<'idle' | 'copied' | 'failed'>('idle');
  const [link] = useState((): string | Problem => {
    try {
      return dispatch(createShareLink(subject, shareLinks.baseUrl));
    } catch (error) {
      return getProblem(error, 'sendFailed');
    }
  });
  if (typeof link !== 'string') return <ProblemText problem={link} />;

  const { sendLink } = shareLinks;
  const reportFailure = (): void => setStatus('failed');
  return (
    <>
      <AppText color="textMuted">{t(`sharing.share.${subject.type}Detail`)}</AppText>
      {link.length > SAFE_LINK_LENGTH && <AppText>{t('sharing.share.longLink')}</AppText>}
      <TextField label={t('sharing.share.link')} value={link} readOnly selectTextOnFocus />
      {sendLink && (
        <Button
          label={t('sharing.share.sendLink')}
          icon={Share2}
          tone="accent"
          onPress={() => sendLink(link).catch(reportFailure)}
        />
      )}
      <Button
        label={t(status === 'copied' ? 'sharing.share.copied' : 'sharing.share.copyLink')}
        icon={status === 'copied' ? Check : Copy}
        tone={sendLink ? 'neutral' : 'accent'}
        aria-live="polite"
        onPress={() => shareLinks.copyLink(link).then(() => setStatus('copied'), reportFailure)}
      />
      {status === 'failed' && <ProblemText problem={{ type: 'sendFailed' }} />}
    </>
  );
}
