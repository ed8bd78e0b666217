import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { reportError } from '../../state/crashReports/crashCommands';
import { AppText } from '../controls/AppText';
import { createLazyComponent } from '../createLazyComponent';
import { Sheet } from '../overlay/Sheet';
import { useAppDispatch } from '../storeHooks';

interface SheetProps {
  onClose(): void;
}

/** Loads a sheet on first use. If that fails, a message takes its place and the app stays usable. */
export function createLazySheet<Props extends SheetProps>(
  importSheet: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const ImportedSheet = createLazyComponent(async () => (await importSheet()).default);

  return function LazySheet(props: Props): ReactElement {
    const dispatch = useAppDispatch();
    return (
      <ErrorBoundary
        fallback={<FailureSheet onClose={props.onClose} />}
        onError={(error) => dispatch(reportError(error, 'sheet'))}
      >
        <ImportedSheet {...props} />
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
