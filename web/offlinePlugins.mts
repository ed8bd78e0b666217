import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const BACKGROUND_COLOR = '#14110e';
const SAMPLE_URL_PREFIX = 'samples/';
/** The default of 2 MiB is close to the size of the start-up script. A larger file fails the build. */
const MAX_FILE_BYTES = 10_000_000;

const ICONS = [192, 512].map((size) => ({
  src: `icons/icon-${size}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
}));

/** The web app manifest names its icons without a hash, and `publicDir` holds only generated files. */
const iconsPlugin: Plugin = {
  name: 'manifest-icons',
  generateBundle() {
    for (const { src } of ICONS) {
      const source = readFileSync(join(import.meta.dirname, src));
      this.emitFile({ type: 'asset', fileName: src, source });
    }
  },
};

/** Adds the web app manifest and the service worker to a build. The dev server gets neither. */
export function createOfflinePlugins(publicDirectory: string): Plugin[] {
  const getIntegrity = (url: string): string =>
    `sha256-${hash('sha256', readFileSync(join(publicDirectory, url)), 'base64')}`;

  const pwaPlugins = VitePWA({
    strategies: 'injectManifest',
    srcDir: 'serviceWorker',
    filename: 'sw.ts',
    injectRegister: false,
    includeManifestIcons: false,
    manifest: {
      name: 'Brazilian Drum Machine',
      short_name: 'Drum Machine',
      description: 'A Brazilian rhythm section with grooves, songs, live pads and a rhythm editor.',
      categories: ['music'],
      theme_color: BACKGROUND_COLOR,
      background_color: BACKGROUND_COLOR,
      icons: [...ICONS, ...ICONS.map((icon) => ({ ...icon, purpose: 'maskable' }))],
    },
    injectManifest: {
      rollupFormat: 'iife',
      globPatterns: ['index.html', 'assets/*', 'icons/*', `${SAMPLE_URL_PREFIX}**/*`],
      globIgnores: ['**/*.map'],
      maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
      // A sample keeps its URL across versions, so the worker verifies its content. Other files
      // are exempt because some hosts rewrite them.
      manifestTransforms: [
        (entries) => ({
          manifest: entries.map((entry) =>
            entry.url.startsWith(SAMPLE_URL_PREFIX)
              ? { ...entry, integrity: getIntegrity(entry.url) }
              : entry,
          ),
        }),
      ],
    },
  });
  return [iconsPlugin, ...pwaPlugins];
}
