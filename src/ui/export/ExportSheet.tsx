// PLACEHOLDER
import type { TransferSheetProps } from '../transfer/transferProps';

export default function ExportSheet(_props: TransferSheetProps): null {
  return null;
}
