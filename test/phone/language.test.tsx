import { screen } from '@testing-library/react-native';
import { getLocales, type Locale } from 'react-native-localize';
import { mountApp } from './support/mountApp';

test('a phone set to Portuguese opens in Portuguese', async () => {
  jest.mocked(getLocales).mockReturnValue([{ languageTag: 'pt-BR' } as Locale]);
  await mountApp();
  expect(await screen.findByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
});
