/** Stand-ins for the native modules that the phone entry point uses. */

jest.mock('react-native-audio-api', () => ({
  ...require('react-native-audio-api/mock'),
  // The library's mock has no audio session.
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => {}),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: jest.fn(),
  },
}));

// MMKV uses its own in-memory implementation under Jest, but still imports this.
jest.mock('react-native-nitro-modules', () => ({}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/bundle',
  CachesDirectoryPath: '/caches',
  copyFileAssets: jest.fn(async () => {}),
  unlink: jest.fn(async () => {}),
}));
