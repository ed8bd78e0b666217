import type { Page } from '@playwright/test';
import type { Song } from '../../../src/music/song';
import { getButton, openApp, openTab } from './app';
import { chooseMenuAction } from './songsPage';

export function getExportSheet(page: Page) {
  return page.getByRole('dialog', { name: /^Export/ });
}

export async function openSongExport(page: Page, song: Song, records = {}) {
  await openApp(page, { ...records, [`songs/${song.id}`]: song });
  await openTab(page, 'Songs');
  await chooseMenuAction(page, song.name, 'Export');
}

export function chooseExportOption(page: Page, name: string) {
  return getExportSheet(page).getByRole('radio', { name }).click();
}

/** Presses Export and waits for the browser to start the download. */
export async function downloadExport(page: Page, timeoutMs = 30_000) {
  const download = page.waitForEvent('download', { timeout: timeoutMs });
  await getButton(getExportSheet(page), 'Export').click();
  return download;
}
