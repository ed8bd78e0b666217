import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { closePersistentSheets, reportError } from '../../state/crashReports/crashCommands';
import { useAppDispatch } from '../storeHooks';
import { CrashScreen } from './CrashScreen';
import { RootCrashScreen } from './RootCrashScreen';

interface CrashBoundaryProps {
  /** True for the boundary that also encloses the transport bar and the overlays. */
  isRoot?: boolean;
  children: ReactNode;
}

/** Replaces `children` after a rendering error. The player is outside React, so it keeps playing. */
export function CrashBoundary({ isRoot, children }: CrashBoundaryProps): ReactElement {
  const dispatch = useAppDispatch();
  const Fallback = isRoot ? RootCrashScreen : CrashScreen;
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => <Fallback onRetry={() => resetErrorBoundary()} />}
      onError={(error) => dispatch(reportError(error, 'screen'))}
      onReset={() => dispatch(closePersistentSheets())}
    >
      {children}
    </ErrorBoundary>
  );
}
