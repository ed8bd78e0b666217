jest.mock('react-native-localize', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US' }]),
}));
