import { useEffect, useRef, useState } from 'react';
import { exportFile, type ExportResult } from '../../state/export/exportCommands';
import type { ExportOptions } from '../../state/export/exportOptions';
import type { TransferSubject } from '../../state/transfer/transferSlice';
import { getStripName } from '../practice/getStripName';
import { useAppDispatch } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';

interface ExportRun {
  /** 0 to 100, or null while no export runs. */
  percent: number | null;
  result: ExportResult | null;
  startExport(options: ExportOptions): Promise<void>;
  cancelExport(): void;
  clearResult(): void;
}

/** Runs one export at a time. Unmounting cancels it. */
export function useExportRun(subject: TransferSubject): ExportRun {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [percent, setPercent] = useState<number | null>(null);
  const [result, setResult] = useState<ExportResult | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelExport(): void {
    controllerRef.current?.abort();
    setPercent(null);
  }

  async function startExport(options: ExportOptions): Promise<void> {
    cancelExport();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const labels = { ...t('exporting.labels', { returnObjects: true }), getStripName };
    const onProgress = (share: number): void => {
      if (!signal.aborted) setPercent(Math.floor(share * 100));
    };
    setResult(null);
    setPercent(0);
    const runResult = await dispatch(exportFile({ subject, options, labels, signal, onProgress }));
    if (signal.aborted) return;
    setResult(runResult);
    setPercent(null);
  }

  return { percent, result, startExport, cancelExport, clearResult: () => setResult(null) };
}
