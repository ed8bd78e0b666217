import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPhoneAudio, START_TIMEOUT_MS } from '../../src/platform/phone/phoneAudio';
import { createPhoneAudioRouting } from '../../src/platform/phone/phoneAudioRouting';
import { FakeAudioDevice, FakeBackgroundPlayback } from './support/fakeAudioModules';

const startSource = vi.hoisted(() => vi.fn());

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('@dr.pogodin/react-native-fs', () => ({}));
vi.mock('react-native-audio-api', () => ({
  AudioContext: class {
    state = 'suspended';
    currentTime = 0;
    createConstantSource = () => ({ offset: {}, connect() {}, start: startSource });
    resume = async () => void (this.state = 'running');
    suspend = async () => void (this.state = 'suspended');
  },
  GainNode: class {
    gain = {};
    connect() {}
  },
  AudioManager: {
    setAudioSessionOptions: vi.fn(),
    setAudioSessionActivity: vi.fn(async () => {}),
    observeAudioInterruptions: vi.fn(),
    addSystemEventListener: vi.fn(),
  },
}));

beforeEach(() => void vi.clearAllMocks());
afterEach(() => void vi.useRealTimers());

function createAudio(platform: 'ios' | 'android' = 'ios') {
  Object.assign(Platform, { OS: platform });
  const device = new FakeAudioDevice();
  const backgroundModule = new FakeBackgroundPlayback();
  const routing = createPhoneAudioRouting(device);
  const audio = createPhoneAudio(routing, platform === 'android' ? backgroundModule : null);
  return { audio, device, backgroundModule };
}

/** Its `resume` resolves at once, and its stream starts `startDelayMs` later. */
function createSlowAndroidAudio(startDelayMs: number) {
  vi.useFakeTimers();
  const { audio } = createAudio('android');
  const startStream = () => Object.assign(audio.context, { state: 'running' });
  Object.assign(audio.context, { resume: async () => void setTimeout(startStream, startDelayMs) });
  return audio;
}

function sendInterruption(type: 'began' | 'ended') {
  for (const [name, listener] of vi.mocked(AudioManager.addSystemEventListener).mock.calls)
    if (name === 'interruption') listener({ type } as any);
}

test('no source opens the device before the mixable session is active', () => {
  createAudio().audio.createBus();
  expect(startSource).not.toHaveBeenCalled();
});

test('concurrent activations start the silent source once', async () => {
  const { audio } = createAudio();
  await Promise.all([audio.activate(), audio.activate()]);
  expect(startSource).toHaveBeenCalledOnce();
});

test('activation offers the output to hosts', async () => {
  const { audio, device } = createAudio();
  await audio.activate();
  expect(device.publishOutput).toHaveBeenCalled();
});

test('activation on Android resolves only once the stream has started', async () => {
  const audio = createSlowAndroidAudio(100);
  const isActiveOnResolve = audio.activate().then(() => audio.isActive());
  await vi.runAllTimersAsync();
  expect(await isActiveOnResolve).toBe(true);
});

test('activation resolves with an inactive output if the start times out', async () => {
  const audio = createSlowAndroidAudio(2 * START_TIMEOUT_MS);
  const isActiveOnResolve = audio.activate().then(() => audio.isActive());
  await vi.runAllTimersAsync();
  expect(await isActiveOnResolve).toBe(false);
});

test('Android never requests the audio focus, which would pause other apps', async () => {
  await createAudio('android').audio.activate();
  expect(AudioManager.observeAudioInterruptions).not.toHaveBeenCalled();
});

test('a call or the removal of headphones on Android is an interruption', () => {
  const { audio, backgroundModule } = createAudio('android');
  const listener = vi.fn();
  audio.addInterruptionListener!(listener);
  backgroundModule.onInterruption.emit();
  expect(listener).toHaveBeenCalledOnce();
});

test('the output is inactive during an iOS call and active again after it', async () => {
  const { audio } = createAudio();
  await audio.activate();
  sendInterruption('began');
  expect(audio.isActive()).toBe(false);
  sendInterruption('ended');
  await vi.waitFor(() => expect(audio.isActive()).toBe(true));
});

test('releasing the device suspends the context and keeps the session', async () => {
  const { audio } = createAudio();
  await audio.activate();
  await audio.releaseDevice();
  expect(audio.context).toMatchObject({ state: 'suspended' });
  expect(AudioManager.setAudioSessionActivity).not.toHaveBeenCalledWith(false);
});

test.each([
  [128, 0.012],
  [1024, 0.024],
  [4096, 0.088],
])('a buffer of %i frames at 48 kHz gives a lead of %f s', (bufferFrames, expectedSeconds) => {
  const { audio, device } = createAudio();
  device.changeStatus({ bufferFrames });
  expect(audio.limits.minLeadSeconds).toBeCloseTo(expectedSeconds, 6);
});

test('the host time offset includes two buffers and the output latency', () => {
  vi.spyOn(performance, 'now').mockReturnValue(5000);
  const { audio, device } = createAudio();
  device.changeStatus({ bufferFrames: 480, outputLatencySeconds: 0.15 });
  expect(audio.readHostTimeOffset()).toBeCloseTo(5 + 0.02 + 0.15, 6);
});
