import { act, screen } from '@testing-library/react-native';
import NativeMidi from '../../src/platform/phone/specs/NativeMidi';
import type { FakeNativeMidi } from '../support/fakeNativeMidi';
import { mountApp, pressByRole } from './support/mountApp';

const nativeMidi = NativeMidi as FakeNativeMidi;
const PEDAL = { id: 'pedal', name: 'Foot controller', isInput: true };

beforeEach(() => nativeMidi.reset());

test('G2 in two chunks from a hot-plugged device starts the transport', async () => {
  await mountApp();
  await act(() => nativeMidi.emitDevices([PEDAL]));
  await act(() => nativeMidi.emitChunk(PEDAL.id, [0x90, 55]));
  await act(() => nativeMidi.emitChunk(PEDAL.id, [127]));
  expect(await screen.findByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

test('Settings opens the Bluetooth pairing screen on iOS', async () => {
  const showPairing = jest.spyOn(nativeMidi, 'showBluetoothPairing');
  await mountApp();
  await pressByRole('tab', 'Settings');
  await pressByRole('button', /Bluetooth/);
  expect(showPairing).toHaveBeenCalledTimes(1);
});
