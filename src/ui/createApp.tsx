import type { ComponentType } from 'react';
import { AppState, StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Services } from '../ports/services';
import { flushRecords } from '../state/storage/storageCommands';
import { createAppStore } from '../state/store';
import { CrashBoundary } from './crash/CrashBoundary';
import { LanguageProvider } from './language/LanguageProvider';
import { AppTabs } from './navigation/AppTabs';
import { OverlayHost } from './overlay/OverlayHost';
import { IncomingShareSheet } from './sharing/IncomingShareSheet';
import { TransferSheets } from './transfer/TransferSheets';
import { PlayheadContext } from './usePlayhead';

/** Builds the app on an entry point's services and returns its root component. */
export function createApp(services: Services): ComponentType {
  const { store, playhead } = createAppStore(services);
  // A backgrounded app can be killed before a delayed write runs.
  AppState.addEventListener('change', () => store.dispatch(flushRecords()));

  return function App() {
    return (
      <Provider store={store}>
        <LanguageProvider languageTags={services.languageTags}>
          <PlayheadContext value={playhead}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar barStyle="light-content" />
              <CrashBoundary isRoot>
                <OverlayHost>
                  <AppTabs />
                  <TransferSheets />
                  <IncomingShareSheet />
                </OverlayHost>
              </CrashBoundary>
            </SafeAreaProvider>
          </PlayheadContext>
        </LanguageProvider>
      </Provider>
    );
  };
}
