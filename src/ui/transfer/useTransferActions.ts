import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { transferSheetSet, type TransferSubject } from '../../state/transfer/transferSlice';
import type { MenuAction } from '../overlay/ActionMenu';
import { useAppDispatch } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';

export function useTransferActions(subject: TransferSubject): MenuAction[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return [
    {
      label: t('common.export'),
      icon: Download,
      onSelect: () => dispatch(transferSheetSet({ type: 'export', subject })),
    },
    {
      label: t('common.share'),
      icon: Share2,
      onSelect: () => dispatch(transferSheetSet({ type: 'share', subject })),
    },
  ];
}
