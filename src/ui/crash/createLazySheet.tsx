import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { reportError } from '../../state/crashReports/crashCommands';
import { AppText } from '../controls/AppText';
import { createLazyComponent, type LazyComponent } from '../createLazyComponent';
import { Sheet } from '../overlay/Sheet';
import { useAppDispatch } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';

interface SheetProps {
  onClose(): void;
}

/** Loads a sheet on first use. If that fails, a message takes its place and the app stays usable. */
export function createLazySheet<Props extends SheetProps>(
  importSheet: () => Promise<{ default: ComponentType<Props> }>,
): LazyComponent<Props> {
  const ImportedSheet = createLazyComponent(async () => (await importSheet()).default);

  function LazySheet(props: Props): ReactElement {
    const dispatch = useAppDispatch();
    return (
      <ErrorBoundary
        fallback={<FailureSheet onClose={props.onClose} />}
        onError={(error) => dispatch(reportError(error, 'sheet'))}
      >
        <ImportedSheet {...props} />
      </ErrorBoundary>
    );
  }

  return Object.assign(LazySheet, { preload: ImportedSheet.preload });
}

function FailureSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('crash.sheetTitle')} onClose={onClose}>
      <AppText color="textMuted">{t('crash.sheetDetail')}</AppText>
    </Sheet>
  );
}
