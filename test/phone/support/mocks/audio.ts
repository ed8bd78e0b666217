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

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

jest.mock('../../../../src/platform/phone/specs/NativeAudioDevice', () => ({
  getStatus: () => ({
    offeredProtocol: 'interAppAudio',
    connectedProtocol: 'none',
    isInHostSession: false,
    sampleRate: 48_000,
    bufferFrames: 1024,
    canSetBufferSize: true,
    outputLatencySeconds: 0.01,
  }),
  publishOutput: jest.fn(),
  setPreferredBufferFrames: jest.fn(),
  onStatusChange: jest.fn(),
}));
