import { copyFileAssets, unlink } from '@dr.pogodin/react-native-fs';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import { loadBundledSample } from '../../src/platform/phone/bundledSamples';
import { createPhoneAudioServices } from '../../src/platform/phone/phoneAudioServices';
import NativeAudioDevice from '../../src/platform/phone/specs/NativeAudioDevice';
import { mountApp, pressByRole } from './support/mountApp';

afterEach(() => jest.clearAllMocks());

function sendSystemEvent(name: string, event: object) {
  const { calls } = jest.mocked(AudioManager.addSystemEventListener).mock;
  return act(() => {
    for (const [type, listener] of calls) if (type === name) listener(event as any);
  });
}

test.each([
  ['interruption', { type: 'began' }],
  ['routeChange', { reason: 'OldDeviceUnavailable' }],
])('the %s event stops the transport', async (name, event) => {
  await mountApp();
  await pressByRole('button', 'Play');
  await screen.findByRole('button', { name: 'Stop' });
  await sendSystemEvent(name, event);
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('Play activates the audio session again after an interruption', async () => {
  await mountApp();
  await pressByRole('button', 'Play');
  await sendSystemEvent('interruption', { type: 'began' });
  jest.mocked(AudioManager.setAudioSessionActivity).mockClear();
  await pressByRole('button', 'Play');
  expect(AudioManager.setAudioSessionActivity).toHaveBeenCalledWith(true);
});

test('a buffer size chosen in Settings goes to the device, and the size in use stays shown', async () => {
  await mountApp();
  await pressByRole('tab', 'Settings');
  await pressByRole('radio', '256 frames');
  expect(NativeAudioDevice.setPreferredBufferFrames).toHaveBeenLastCalledWith(256);
  expect(screen.getByText('Buffer size: 1024 frames (21 ms)')).toBeOnTheScreen();
});

test('Settings names a connected host', async () => {
  await mountApp();
  await pressByRole('tab', 'Settings');
  const [emitStatus] = jest.mocked(NativeAudioDevice.onStatusChange).mock.lastCall!;
  await act(() => emitStatus({ ...NativeAudioDevice.getStatus(), connectedProtocol: 'audiobus' }));
  expect(screen.getByText('Sound goes to Audiobus')).toBeOnTheScreen();
});

test('a released source moves to a muted bus, where the native graph can free it', () => {
  const source = {
    buffer: null,
    start: jest.fn(),
    stop: jest.fn(),
    connect: jest.fn(),
    disconnect: jest.fn(),
  };
  createPhoneAudioServices().audio.releaseSource(source);
  expect(source.stop).toHaveBeenCalled();
  expect(source.connect.mock.calls[0][0].gain.value).toBe(0);
});

test('iOS decodes a sample in place in the app bundle', async () => {
  const decoder = { decodeAudioData: jest.fn() };
  await loadBundledSample(decoder, 'caixa-hit/v1_rr1.flac');
  expect(decoder.decodeAudioData).toHaveBeenCalledWith(
    'file:///bundle/samples/caixa-hit/v1_rr1.flac',
  );
});

test('Android decodes a temporary copy of the asset', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const decoder = { decodeAudioData: jest.fn() };
  await loadBundledSample(decoder, 'caixa-hit/v1_rr1.flac');
  platform.restore();

  const copyPath = '/caches/0_caixa-hit_v1_rr1.flac';
  expect(copyFileAssets).toHaveBeenCalledWith('samples/caixa-hit/v1_rr1.flac', copyPath);
  expect(decoder.decodeAudioData).toHaveBeenCalledWith(`file://${copyPath}`);
  expect(unlink).toHaveBeenCalledWith(copyPath);
});
