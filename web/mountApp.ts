import '@fontsource-variable/inter/wght.css';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import type { Services } from '../src/ports/services';
import { createApp } from '../src/ui/createApp';
import './page.css';

export function mountApp(services: Services): void {
  createRoot(document.getElementById('root')!).render(createElement(createApp(services)));
}
