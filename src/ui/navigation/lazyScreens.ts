import { startTransition, useEffect, useState } from 'react';
import { createLazyComponent } from '../createLazyComponent';

/** Lets the first screen, the first samples and an immediate Play go first. */
const PRELOAD_DELAY_MS = 1000;

/** With the animation and gesture libraries, these tabs are more than a third of the app's code. */
export const LAZY_SCREENS = {
  pads: createLazyComponent(async () => (await import('../pads/PadsScreen')).PadsScreen),
  songs: createLazyComponent(async () => (await import('./SongsTab')).SongsTab),
  editor: createLazyComponent(async () => (await import('../editor/EditorScreen')).EditorScreen),
  settings: createLazyComponent(
    async () => (await import('../settings/SettingsScreen')).SettingsScreen,
  ),
};

type LazyTabName = keyof typeof LAZY_SCREENS;

/**
 * Loads the other tabs soon after start-up, and returns those that can be mounted in the background.
 * A first visit then waits for nothing.
 */
export function usePreloadedTabs(): string[] {
  const [tabNames, setTabNames] = useState<LazyTabName[]>([]);
  useEffect(() => {
    // A transition renders in slices, between which input and ticks are handled.
    const addTab = (tabName: LazyTabName): void =>
      startTransition(() => setTabNames((previous) => [...previous, tabName]));
    const timer = setTimeout(() => preloadScreens(addTab), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return tabNames;
}

/** One at a time, so that input is handled in between. A visit to a tab reports its failure. */
async function preloadScreens(onLoad: (tabName: LazyTabName) => void): Promise<void> {
  for (const tabName of Object.keys(LAZY_SCREENS) as LazyTabName[]) {
    const [{ status }] = await Promise.allSettled([LAZY_SCREENS[tabName].preload()]);
    if (status === 'fulfilled') onLoad(tabName);
  }
}
