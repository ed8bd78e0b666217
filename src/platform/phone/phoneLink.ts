import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import type { LinkSession, LocalNetworkPermission } from '../../ports/linkSession';
import NativeLink from './specs/NativeLink';
import NativeLocalNetwork from './specs/NativeLocalNetwork';

export function createPhoneLink(): LinkSession {
  return {
    permission: createLocalNetworkPermission(),
    setEnabled(isEnabled) {
      NativeLocalNetwork.setMulticastLockHeld(isEnabled);
      NativeLink.setEnabled(isEnabled);
    },
    setTempo: (bpm) => NativeLink.setTempo(bpm),
    proposeTimeline: (bpm, barLineTime, quantum) =>
      NativeLink.proposeTimeline(bpm, barLineTime, quantum),
    captureSnapshot: (quantum) => NativeLink.captureSnapshot(quantum),
    addPeerCountListener: (listener) => NativeLink.onPeerCountChange(listener),
    addTempoListener: (listener) => NativeLink.onTempoChange(listener),
  };
}

function createLocalNetworkPermission(): LocalNetworkPermission {
  return {
    async requestAccess() {
      const hasAccess = await NativeLocalNetwork.checkAccess();
      if (hasAccess || Platform.OS !== 'android') return hasAccess;
      const { PERMISSIONS, RESULTS } = PermissionsAndroid;
      const result = await PermissionsAndroid.request(PERMISSIONS.ACCESS_LOCAL_NETWORK);
      return result === RESULTS.GRANTED;
    },
    checkAccess: () => NativeLocalNetwork.checkAccess(),
    // Closing the system's prompt also makes the app active.
    addForegroundListener: (listener) =>
      AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      }),
    openSystemSettings: () => void Linking.openSettings(),
  };
}
