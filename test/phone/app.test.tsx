import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { mountApp, pressByRole } from './support/mountApp';

test('the phone entry point registers an app that opens on the Grooves tab', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [appName, getApp] = registerComponent.mock.calls[0];
  const App = getApp();
  await render(<App />);

  expect(appName).toBe('BrazilianDrumMachine');
  expect(screen.getByRole('tab', { name: 'Grooves', selected: true })).toBeOnTheScreen();
});

test('a starred rhythm appears in Favourites', async () => {
  await mountApp();
  await pressByRole('checkbox', 'Favourite Batucada');
  await pressByRole('radio', 'Favourites');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
});

test('an empty pad is assigned through the picker', async () => {
  await mountApp();
  await pressByRole('tab', 'Live Pads');
  await pressByRole('button', 'Pad 1: Empty');
  await pressByRole('button', /^Batucada ?Samba/);
  expect(screen.getByRole('button', { name: 'Pad 1: Batucada' })).toBeOnTheScreen();
});

test('choosing a sound set lists its instruments', async () => {
  await mountApp();
  await pressByRole('tab', 'Settings');
  await pressByRole('radio', 'Pagode');
  expect(screen.getByRole('button', { name: 'Tantã' })).toBeOnTheScreen();
});
