import { createInstance, type BackendModule } from 'i18next';
import { addZeroForms } from './addZeroForms';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Loads the one language that is not in the start-up script. */
const portugueseBackend: BackendModule = {
  type: 'backend',
  init() {},
  read(_language, _namespace, callback) {
    import('./pt').then(
      ({ pt }) => callback(null, addZeroForms(pt)),
      (error: Error) => callback(error, false),
    );
  },
};

export const i18n = createInstance({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  partialBundledLanguages: true,
  // React Native renders strings as plain text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
}).use(portugueseBackend);

void i18n.init();
