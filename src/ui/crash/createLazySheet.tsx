import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { reportError } from '../../state/crashReports/crashCommands';
import { AppText } from '../controls/AppText';
import { Sheet } from '../overlay/Sheet';
import { useAppDispatch } from '../storeHooks';

interface SheetProps {
  onClose(): void;
}

/** Loads a sheet on first use. If that fails, a message takes its place and the app stays usable. */
export function createLazySheet<Props extends SheetProps>(
  importSheet: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  let ImportedSheet: ComponentType<Props> = lazy(importSheet);

  /** `lazy` caches a rejection, so the next attempt needs a new component. */
  function resetImport(): void {
    ImportedSheet = lazy(importSheet);
  }

  return function LazySheet(props: Props): ReactElement {
    const dispatch = useAppDispatch();
    return (
      <ErrorBoundary
        fallback={<FailureSheet onClose={props.onClose} />}
        onError={(error) => {
          resetImport();
          dispatch(reportError(error, 'sheet'));
        }}
      >
        <Suspense>
          <ImportedSheet {...props} />
        </Suspense>
      </ErrorBoundary>
    );
  };
}

function FailureSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('crash.sheetTitle')} onClose={onClose}>
      <AppText color="textMuted">{t('crash.sheetDetail')}</AppText>
    </Sheet>
  );
}
