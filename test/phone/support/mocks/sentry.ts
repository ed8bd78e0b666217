// The SDKs are slow to load, and the app calls them only with a DSN.
jest.mock('@sentry/core', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
