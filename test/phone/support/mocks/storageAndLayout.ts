// MMKV uses its own in-memory implementation under Jest, but still imports this.
jest.mock('react-native-nitro-modules', () => ({}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
