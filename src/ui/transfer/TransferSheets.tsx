import { useEffect, type ReactElement } from 'react';
import { transferSheetSet } from '../../state/transfer/transferSlice';
import { createLazySheet } from '../crash/createLazySheet';
import { useAppDispatch, useAppSelector } from '../storeHooks';

/** Later than the tabs, which are needed sooner. */
const PRELOAD_DELAY_MS = 2500;

// Not in the start-up script, so that their encoders do not delay the first sound.
const SHEETS = {
  export: createLazySheet(() => import('../export/ExportSheet')),
  share: createLazySheet(() => import('../sharing/ShareSheet')),
};

/** The export and share sheets, which any tab can open. */
export function TransferSheets(): ReactElement | null {
  const dispatch = useAppDispatch();
  const sheet = useAppSelector((state) => state.transfer.sheet);
  useEffect(() => {
    // Opening a sheet reports its failure to load.
    const preloadSheets = (): unknown =>
      Promise.allSettled([SHEETS.export.preload(), SHEETS.share.preload()]);
    const timer = setTimeout(preloadSheets, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!sheet) return null;
  const TransferSheet = SHEETS[sheet.type];
  return <TransferSheet subject={sheet.subject} onClose={() => dispatch(transferSheetSet(null))} />;
}
