import Download from 'lucide-react-native/icons/download';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectDefaultExportOptions, type ExportOptions } from '../../state/export/exportOptions';
import { selectExportSummary } from '../../state/export/exportSummary';
import { Button } from '../controls/Button';
import { ProgressBar } from '../controls/ProgressBar';
import { Sheet } from '../overlay/Sheet';
import { useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import type { TransferSheetProps } from '../transfer/transferProps';
import { ExportFields } from './ExportFields';
import { ExportOmissions, ExportStatus } from './ExportStatus';
import { useExportRun } from './useExportRun';

export default function ExportSheet({ subject, onClose }: TransferSheetProps): ReactElement {
  const { t } = useTranslation();
  // An export depends on the records, and not on the transport, which changes at every bar.
  const state = useAppSelector((latest) => latest, {
    equalityFn: (previous, latest) => previous.records === latest.records,
    devModeChecks: { identityFunctionCheck: 'never' },
  });
  const [options, setOptions] = useState(() => selectDefaultExportOptions(state));
  const summary = useMemo(
    () => selectExportSummary(state, subject, options),
    [state, subject, options],
  );
  const { percent, result, startExport, cancelExport, clearResult } = useExportRun(subject);
  const isRhythm = subject.type === 'rhythm';
  const { name } = isRhythm ? subject.rhythm : subject.song;

  function changeOptions(changes: Partial<ExportOptions>): void {
    if (percent !== null) return;
    setOptions((current) => ({ ...current, ...changes }));
    clearResult();
  }

  // One button in both states, so that it keeps the keyboard focus.
  const footer = (
    <View style={styles.footer}>
      {percent === null ? (
        <ExportStatus summary={summary} isRhythm={isRhythm} result={result} />
      ) : (
        <ProgressBar label={t('exporting.progress')} percent={percent} />
      )}
      {percent === null ? (
        <Button
          label={t('common.export')}
          icon={Download}
          tone="accent"
          disabled={summary.refusal !== null}
          onPress={() => void startExport(options)}
        />
      ) : (
        <Button label={t('common.cancel')} onPress={cancelExport} />
      )}
    </View>
  );

  return (
    <Sheet title={t('exporting.title', { name })} onClose={onClose} footer={footer}>
      <ExportOmissions summary={summary} />
      <View
        role="group"
        aria-disabled={percent !== null}
        style={[styles.fields, percent !== null && styles.locked]}
      >
        <ExportFields isRhythm={isRhythm} options={options} onChange={changeOptions} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  locked: { opacity: 0.4, pointerEvents: 'none' },
  footer: { flex: 1, gap: spacing.md },
});
