import { useEffect } from 'react';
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

/** Loads the other tabs soon after start-up, so that a first visit waits for nothing. */
export function useScreenPreloading(): void {
  useEffect(() => {
    const timer = setTimeout(preloadScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}

/** One at a time, so that input is handled in between. A visit to a tab reports its failure. */
async function preloadScreens(): Promise<void> {
  for (const screen of Object.values(LAZY_SCREENS)) await Promise.allSettled([screen.preload()]);
}
