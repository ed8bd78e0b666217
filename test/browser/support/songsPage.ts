/** Fixtures and locators for the browser tests of the Songs tab. */
import type { Page } from '@playwright/test';
import type { Song } from '../../../src/music/song';
import { getButton, openApp, openTab } from './app';
import { createSong, createSongRecords } from '../../support/builders';

/** The first and third parts share a rhythm. */
const THREE_PART_SONG = createSong(
  [
    { label: 'Verse', rhythmId: 'batucada', bars: 64 },
    { label: 'Chorus', rhythmId: 'partido-alto', bars: 64 },
    { label: 'Solo', rhythmId: 'batucada', bars: 64 },
  ],
  { tempo: 240 },
);

export function createNumberedSongs(count: number) {
  return Array.from({ length: count }, (_, order) => ({
    ...THREE_PART_SONG,
    id: `song-${order}`,
    name: `Song ${order + 1}`,
    order,
  }));
}

export async function openSongs(page: Page, songs: Song[]) {
  await openApp(page, createSongRecords(...songs));
  await openTab(page, 'Songs');
}

export async function reloadSongs(page: Page) {
  await page.reload();
  await openTab(page, 'Songs');
}

export async function chooseMenuAction(page: Page, rowName: string, actionName: string) {
  await getButton(page, `Options for ${rowName}`).click();
  await getButton(page, actionName).click();
}

export async function openParts(page: Page) {
  await openSongs(page, [THREE_PART_SONG]);
  await chooseMenuAction(page, THREE_PART_SONG.name, 'Open');
}

export function getSongRows(page: Page) {
  return getButton(page, /^Song \d+ /);
}

export function getPartRows(page: Page) {
  return getButton(page, /bars? · Jam/);
}

export function getDialog(page: Page, name: string) {
  return page.getByRole('dialog', { name });
}
