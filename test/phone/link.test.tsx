import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import NativeLink from '../../src/platform/phone/specs/NativeLink';
import NativeLocalNetwork from '../../src/platform/phone/specs/NativeLocalNetwork';
import { mountApp, pressByRole } from './support/mountApp';

async function switchLinkOn() {
  await mountApp({ 'settings/syncOn': false });
  await pressByRole('tab', 'Settings');
  await pressByRole('switch', 'Ableton Link');
}

test('the switch enables the native session, whose peers appear on the transport bar', async () => {
  await switchLinkOn();
  const emitPeerCount = jest.mocked(NativeLink.onPeerCountChange).mock.lastCall![0];
  await act(async () => emitPeerCount(2));

  expect(NativeLink.setEnabled).toHaveBeenLastCalledWith(true);
  expect(NativeLocalNetwork.setMulticastLockHeld).toHaveBeenLastCalledWith(true);
  expect(screen.getByLabelText('Ableton Link: In time with 2 other apps')).toBeOnTheScreen();
});

test('a denied permission shows Link as off, with a way to system settings', async () => {
  jest.mocked(NativeLocalNetwork.checkAccess).mockResolvedValueOnce(false);
  await switchLinkOn();
  await pressByRole('button', 'Open system settings');

  expect(screen.getByRole('switch', { name: 'Ableton Link', checked: false })).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalled();
});
