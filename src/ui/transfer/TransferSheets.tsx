import type { ReactElement } from 'react';
import { transferSheetSet } from '../../state/transfer/transferSlice';
import { createLazySheet } from '../crash/createLazySheet';
import { useAppDispatch, useAppSelector } from '../storeHooks';

// Loaded on first use, so that their encoders do not delay the first sound.
const SHEETS = {
  export: createLazySheet(() => import('../export/ExportSheet')),
  share: createLazySheet(() => import('../sharing/ShareSheet')),
};

/** The export and share sheets, which any tab can open. */
export function TransferSheets(): ReactElement | null {
  const dispatch = useAppDispatch();
  const sheet = useAppSelector((state) => state.transfer.sheet);
  if (!sheet) return null;
  const TransferSheet = SHEETS[sheet.type];
  return <TransferSheet subject={sheet.subject} onClose={() => dispatch(transferSheetSet(null))} />;
}
