const { readdirSync } = require('node:fs');

const MOCK_DIRECTORY = './test/phone/support/mocks';

/** Mounts the phone entry point. The other suites run in Vitest and Playwright. */
module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['test/phone'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    ...readdirSync(MOCK_DIRECTORY).map((name) => `${MOCK_DIRECTORY}/${name}`),
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|@sentry/react-native|immer|lucide|moti|react-redux))',
  ],
  testTimeout: 120_000,
};
