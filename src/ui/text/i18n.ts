import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation: en } },
  // React Native renders strings as plain text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
});

void i18n.init();
