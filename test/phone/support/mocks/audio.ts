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
