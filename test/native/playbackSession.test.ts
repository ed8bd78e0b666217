import { AppState } from 'react-native';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPhoneAudioRouting } from '../../src/platform/phone/phoneAudioRouting';
import {
  createPhonePlaybackSession,
  RELEASE_DELAY_MS,
} from '../../src/platform/phone/phonePlaybackSession';
import { createPhoneTicker } from '../../src/platform/phone/phoneTicker';
import { changeSetting } from '../../src/state/settings/settingsCommands';
import { togglePlayback } from '../../src/state/transport/transportCommands';
import { selectIsPlaying } from '../../src/state/transport/transportSelectors';
import { SimulatedOutput } from '../support/simulatedOutput';
import { createTestApp, MemoryStorage } from '../support/testApp';
import { FakeAudioDevice, FakeBackgroundPlayback } from './support/fakeAudioModules';

const screen = vi.hoisted(() => ({ isAwake: false }));

vi.mock('react-native', () => ({ AppState: { addEventListener: vi.fn() } }));
vi.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (screen.isAwake = true),
  deactivateKeepAwake: () => (screen.isAwake = false),
}));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.clearAllTimers());

class ReleasableOutput extends SimulatedOutput {
  async releaseDevice() {
    this.loseDevice();
  }
}

async function launchApp(records: Record<string, unknown> = {}) {
  const audio = new ReleasableOutput();
  const device = new FakeAudioDevice();
  const backgroundModule = new FakeBackgroundPlayback();
  const ticker = createPhoneTicker(backgroundModule);
  const { store, midi } = createTestApp(new MemoryStorage(records), {
    audio,
    audioRouting: createPhoneAudioRouting(device),
    playbackSession: createPhonePlaybackSession(audio, ticker, backgroundModule),
  });
  await vi.advanceTimersByTimeAsync(0);
  return { store, midi, audio, device, backgroundModule };
}

async function launchPlayingApp() {
  const app = await launchApp();
  app.store.dispatch(togglePlayback());
  await vi.advanceTimersByTimeAsync(0);
  return app;
}

/** The pedal has sent one Note Off, which has no action. */
async function launchAppWithUsedPedal() {
  const app = await launchApp();
  app.midi.setPluggedIn(true);
  app.midi.playBytes([0x80, 0, 0], 0);
  return app;
}

function changeAppState(appState: 'active' | 'inactive' | 'background') {
  const [, listener] = vi.mocked(AppState.addEventListener).mock.lastCall!;
  listener(appState);
}

function waitInBackground() {
  changeAppState('background');
  return vi.advanceTimersByTimeAsync(RELEASE_DELAY_MS);
}

test('the screen stays awake only while playing', async () => {
  const { store } = await launchPlayingApp();
  expect(screen.isAwake).toBe(true);
  store.dispatch(togglePlayback());
  expect(screen.isAwake).toBe(false);
});

test('the foreground service runs only while playing', async () => {
  const { store, backgroundModule } = await launchPlayingApp();
  expect(backgroundModule.isServiceRunning).toBe(true);
  store.dispatch(togglePlayback());
  expect(backgroundModule.isServiceRunning).toBe(false);
});

test('playback keeps the device in the background', async () => {
  const { audio } = await launchPlayingApp();
  await waitInBackground();
  expect(audio.isActive()).toBe(true);
});

test('sound-module mode keeps the device in the background', async () => {
  const { audio } = await launchApp({ 'settings/soundModuleOn': true });
  await waitInBackground();
  expect(audio.isActive()).toBe(true);
});

test('a pedal in use keeps the device and the service in the background', async () => {
  const { audio, backgroundModule } = await launchAppWithUsedPedal();
  await waitInBackground();
  expect([audio.isActive(), backgroundModule.isServiceRunning]).toEqual([true, true]);
});

test('unplugging the pedal in the background releases the device', async () => {
  const { audio, midi } = await launchAppWithUsedPedal();
  await waitInBackground();
  midi.setPluggedIn(false);
  await vi.advanceTimersByTimeAsync(RELEASE_DELAY_MS);
  expect(audio.isActive()).toBe(false);
});

test('an input that has sent nothing does not keep the device', async () => {
  const { audio, midi } = await launchApp();
  midi.setPluggedIn(true);
  await waitInBackground();
  expect(audio.isActive()).toBe(false);
});

test('an idle app releases the device in the background', async () => {
  const { audio } = await launchApp();
  expect(audio.isActive()).toBe(true);
  await waitInBackground();
  expect(audio.isActive()).toBe(false);
});

test('an idle app keeps the device under a system overlay', async () => {
  const { audio } = await launchApp();
  changeAppState('inactive');
  await vi.advanceTimersByTimeAsync(RELEASE_DELAY_MS);
  expect(audio.isActive()).toBe(true);
});

test('the return to the foreground takes the device back for good', async () => {
  const { audio } = await launchApp();
  await waitInBackground();
  changeAppState('active');
  await vi.advanceTimersByTimeAsync(RELEASE_DELAY_MS);
  expect(audio.isActive()).toBe(true);
});

test('a device activated again in the idle background is released again', async () => {
  const { audio } = await launchApp();
  await waitInBackground();
  await audio.activate();
  await vi.advanceTimersByTimeAsync(RELEASE_DELAY_MS);
  expect(audio.isActive()).toBe(false);
});

test('a stop in the background lets the sound ring out before the service ends', async () => {
  const { store, backgroundModule } = await launchPlayingApp();
  changeAppState('background');
  store.dispatch(togglePlayback());
  await vi.advanceTimersByTimeAsync(RELEASE_DELAY_MS - 1);
  expect(backgroundModule.isServiceRunning).toBe(true);
  await vi.advanceTimersByTimeAsync(1);
  expect(backgroundModule.isServiceRunning).toBe(false);
});

test('a host that connects in the background starts the device and keeps it', async () => {
  const { audio, device } = await launchApp();
  await waitInBackground();
  device.changeStatus({ connectedProtocol: 'interAppAudio', isInHostSession: true });
  await vi.advanceTimersByTimeAsync(RELEASE_DELAY_MS);
  expect(audio.isActive()).toBe(true);
});

test('Stop in the notification stops the transport', async () => {
  const { store, backgroundModule } = await launchPlayingApp();
  backgroundModule.onStopRequest.emit();
  expect(selectIsPlaying(store.getState())).toBe(false);
});

test('Stop in the notification releases the device in sound-module mode', async () => {
  const { audio, backgroundModule } = await launchApp({ 'settings/soundModuleOn': true });
  changeAppState('background');
  backgroundModule.onStopRequest.emit();
  expect(audio.isActive()).toBe(false);
});

test('a device activated after Stop in the notification is released again', async () => {
  const { audio, backgroundModule } = await launchApp({ 'settings/soundModuleOn': true });
  changeAppState('background');
  backgroundModule.onStopRequest.emit();
  await audio.activate();
  await vi.advanceTimersByTimeAsync(RELEASE_DELAY_MS);
  expect(audio.isActive()).toBe(false);
});

test('opening the app after Stop in the notification restores background audio', async () => {
  const { audio, backgroundModule } = await launchApp({ 'settings/soundModuleOn': true });
  changeAppState('background');
  backgroundModule.onStopRequest.emit();
  changeAppState('active');
  await waitInBackground();
  expect(audio.isActive()).toBe(true);
});

test('Stop over the open app restarts the service that sound-module mode needs', async () => {
  const { backgroundModule } = await launchApp({ 'settings/soundModuleOn': true });
  backgroundModule.stopService();
  backgroundModule.onStopRequest.emit();
  expect(backgroundModule.isServiceRunning).toBe(true);
});

test('the stored buffer size is requested at launch and on each change', async () => {
  const { store, device } = await launchApp({ 'settings/bufferFrames': 256 });
  store.dispatch(changeSetting('bufferFrames', 0));
  expect(device.setPreferredBufferFrames.mock.calls).toEqual([[256], [0]]);
});
