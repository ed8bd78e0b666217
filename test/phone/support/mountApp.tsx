import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createPhoneServices } from '../../../src/platform/phone/phoneServices';
import { encodeRecord } from '../../../src/state/storage/recordFormat';
import { createApp } from '../../../src/ui/createApp';

// The preset's default window is as wide as a tablet.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Mounts a new app on the phone's services. `records` maps storage keys to values. */
export async function mountApp(records: Record<string, unknown> = {}) {
  const services = createPhoneServices();
  for (const [key, value] of Object.entries(records))
    services.storage.set(key, encodeRecord(value));
  const App = createApp(services);
  await render(<App />);
  return services;
}

export function pressByRole(role: string, name: string | RegExp) {
  return fireEvent.press(screen.getByRole(role, { name }));
}
