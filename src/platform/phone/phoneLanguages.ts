import { getLocales } from 'react-native-localize';

export function listPhoneLanguageTags(): string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}
