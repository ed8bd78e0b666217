// PLACEHOLDER
import type { TransferSheetProps } from '../transfer/transferProps';

export default function ShareSheet(_props: TransferSheetProps): null {
  return null;
}
