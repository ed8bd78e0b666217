import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { noticeCleared, type Notice } from '../../state/notices/noticesSlice';
import { flushRecords } from '../../state/storage/storageCommands';
import { IconButton } from '../controls/IconButton';
import { useAppDispatch } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';

/** A failed save cannot be dismissed, because the changes are still at risk. */
export function NoticeButton({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canRetry = notice.type === 'saveFailed';
  return (
    <IconButton
      label={t(canRetry ? 'common.notices.retry' : 'common.notices.dismiss')}
      icon={canRetry ? RotateCw : X}
      hasBackground={false}
      onPress={() => (canRetry ? dispatch(flushRecords()) : dispatch(noticeCleared(notice.type)))}
    />
  );
}
