import '@fontsource-variable/inter/wght.css';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import type { Services } from '../src/ports/services';
import { createApp } from '../src/ui/createApp';
import { i18n } from '../src/ui/text/i18n';
import { clearStaleCaretOnFocus } from './clearStaleCaret';
import './page.css';

export function mountApp(services: Services): void {
  clearStaleCaretOnFocus();
  // Screen readers choose their voice by this attribute.
  i18n.on('languageChanged', () => {
    document.documentElement.lang = i18n.resolvedLanguage === 'pt' ? 'pt-BR' : 'en';
  });
  createRoot(document.getElementById('root')!).render(createElement(createApp(services)));
}
