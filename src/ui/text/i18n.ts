import { createInstance } from 'i18next';
import { common } from './en/common';
import { editor } from './en/editor';
import { grooves } from './en/grooves';
import { pads } from './en/pads';
import { settings } from './en/settings';
import { songs } from './en/songs';
import { strokes } from './en/strokes';
import { transport } from './en/transport';

const en = { common, editor, grooves, pads, settings, songs, strokes, transport };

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
