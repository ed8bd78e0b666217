jest.mock('../../../../src/platform/phone/specs/NativeLink', () => ({
  __esModule: true,
  default: {
    setEnabled: jest.fn(),
    setTempo: jest.fn(),
    proposeTimeline: jest.fn(),
    captureSnapshot: jest.fn(() => ({ peerCount: 0, bpm: 120, beat: 0, time: 0 })),
    onPeerCountChange: jest.fn(),
    onTempoChange: jest.fn(),
  },
}));

jest.mock('../../../../src/platform/phone/specs/NativeLocalNetwork', () => ({
  __esModule: true,
  default: { checkAccess: jest.fn(async () => true), setMulticastLockHeld: jest.fn() },
}));
