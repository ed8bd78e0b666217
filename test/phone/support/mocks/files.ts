jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/bundle',
  CachesDirectoryPath: '/caches',
  appendFile: jest.fn(async () => {}),
  copyFileAssets: jest.fn(async () => {}),
  exists: jest.fn(async () => true),
  mkdir: jest.fn(async () => {}),
  readDir: jest.fn(async () => []),
  readFile: jest.fn(async () => ''),
  stat: jest.fn(async () => ({ size: 0 })),
  unlink: jest.fn(async () => {}),
  writeFile: jest.fn(async () => {}),
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: 'public.item' },
  isErrorWithCode: (error: object) => 'code' in error,
  isKnownType: jest.fn(() => ({ UTType: null })),
  keepLocalCopy: jest.fn(),
  pick: jest.fn(async () => Promise.reject({ code: 'OPERATION_CANCELED' })),
}));

jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { open: jest.fn(async () => ({ success: true, message: '' })) },
}));
