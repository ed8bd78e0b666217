import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';
import type { PlaybackSession } from '../../ports/playbackSession';
import type { Ticker } from '../../ports/ticker';
import type { PhoneAudio } from './phoneAudio';
import type { Spec as BackgroundPlaybackModule } from './specs/NativeBackgroundPlayback';

/** Lets the last hit and its reverb ring out before the device is released. */
export const RELEASE_DELAY_MS = 4000;

/** The audio device runs in the foreground, and in the background only while that is enabled. */
export function createPhonePlaybackSession(
  audio: Pick<PhoneAudio, 'activate' | 'isActive' | 'releaseDevice'>,
  ticker: Ticker,
  backgroundModule: BackgroundPlaybackModule | null,
): PlaybackSession {
  let isScreenAwake = false;
  let isBackgroundAudioEnabled = false;
  let isInBackground = AppState.currentState === 'background';
  /** Stop in the notification ends all background audio until the app is next opened. */
  let isStoppedInBackground = false;
  let stopReleaseTicker: (() => void) | null = null;

  function updateScreenLock(): void {
    if (isScreenAwake) activateKeepAwake();
    else deactivateKeepAwake();
  }

  function acquireDevice(): void {
    // Activation fails during a call. The next press of Play tries again and reports a failure.
    if (!audio.isActive()) void Promise.allSettled([audio.activate()]);
  }

  function releaseDevice(): void {
    backgroundModule?.stopService();
    void audio.releaseDevice();
  }

  function updateBackgroundWork(): void {
    const needsService = isBackgroundAudioEnabled && !isStoppedInBackground;
    if (needsService) backgroundModule?.startService();
    else if (!isInBackground) backgroundModule?.stopService();

    stopReleaseTicker?.();
    // This repeats, because a late event such as the end of a call can activate the device again.
    const isIdle = isInBackground && !needsService;
    stopReleaseTicker = isIdle ? ticker.startTicking(releaseDevice, RELEASE_DELAY_MS) : null;
  }

  AppState.addEventListener('change', (appState) => {
    if (appState === 'inactive') return;
    isInBackground = appState === 'background';
    if (!isInBackground) isStoppedInBackground = false;
    updateBackgroundWork();
    if (isInBackground) return;
    acquireDevice();
    // On Android the flag belongs to the activity, which may have been recreated.
    updateScreenLock();
  });
  // A host can connect only to an output that has been activated once.
  acquireDevice();

  return {
    setScreenAwake(isAwake) {
      isScreenAwake = isAwake;
      updateScreenLock();
    },
    setBackgroundAudioEnabled(isEnabled) {
      isBackgroundAudioEnabled = isEnabled;
      updateBackgroundWork();
      if (isEnabled) acquireDevice();
    },
    addStopListener(listener) {
      backgroundModule?.onStopRequest(() => {
        listener();
        isStoppedInBackground = isInBackground;
        // The service has stopped itself, and only a visible app can start it again.
        updateBackgroundWork();
        if (isInBackground) releaseDevice();
      });
    },
  };
}
