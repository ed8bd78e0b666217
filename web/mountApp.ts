import '@fontsource-variable/inter/wght.css';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import type { Services } from '../src/ports/services';
import { createApp } from '../src/ui/createApp';
import { i18n } from '../src/ui/text/i18n';
import './page.css';

export function mountApp(services: Services): void {
  // Phones enable this by default. Without it, inactive tabs stay laid out and focusable.
  enableScreens();
  // Screen readers choose their voice by this attribute.
  i18n.on('languageChanged', () => {
    document.documentElement.lang = i18n.resolvedLanguage === 'pt' ? 'pt-BR' : 'en';
  });
  createRoot(document.getElementById('root')!).render(createElement(createApp(services)));
}
