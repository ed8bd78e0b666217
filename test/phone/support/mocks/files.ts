jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/bundle',
  CachesDirectoryPath: '/caches',
  copyFileAssets: jest.fn(async () => {}),
  unlink: jest.fn(async () => {}),
}));
