import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { FullConfig } from '@playwright/test';
import { WINDOW_SIZES } from './appDriver';

const STYLE =
  '<style>body { display: flex; flex-wrap: wrap; background: #555; color: #fff }</style>';

/** Writes a page for each window size that shows all its screenshots. */
export default function writeContactSheets({ projects: [{ outputDir }] }: FullConfig) {
  for (const { width, height } of WINDOW_SIZES) {
    const figures = readdirSync(outputDir)
      .filter((fileName) => fileName.endsWith(`-${width}x${height}.png`))
      .map((fileName) => `<figure><img src="${fileName}"><p>${fileName}</p></figure>`);
    const path = join(outputDir, `${width}x${height}.html`);
    writeFileSync(path, ['<!doctype html>', STYLE, ...figures].join('\n'));
    console.log(`Contact sheet: ${path}`);
  }
}
