import type { TransferSubject } from '../../state/transfer/transferSlice';

export interface TransferSheetProps {
  subject: TransferSubject;
  onClose(): void;
}
