/** Locators and actions for the browser tests that use the Editor tab. */
import type { Locator, Page } from '@playwright/test';
import { getButton, openApp, openTab, STORAGE_PREFIX } from './app';
import { createRhythm } from '../../support/builders';

export function getRadio(scope: Page | Locator, name: string) {
  return scope.getByRole('radio', { name, exact: true });
}

/** `stepNumber` counts from 1. */
export function getCell(page: Page, instrument: string, stepNumber: number) {
  return getButton(page, new RegExp(`^${instrument}, step ${stepNumber}:`));
}

/** The accessible names of the cells in view that are not rests. */
export function listHitNames(page: Page) {
  return page
    .getByLabel(/, step \d+: (?!rest)/)
    .evaluateAll((cells) => cells.map((cell) => cell.ariaLabel));
}

export function getListedRhythm(page: Page, name: string) {
  return page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
}

/** Starts the app with `rhythm` saved, and opens it in the editor. */
export async function openInEditor(page: Page, rhythm = createRhythm(), records = {}) {
  await openApp(page, { [`rhythms/${rhythm.id}`]: rhythm, ...records });
  await openTab(page, 'Editor');
  await getListedRhythm(page, rhythm.name).click();
}

export function answerDialog(page: Page, buttonName: string | RegExp) {
  return getButton(page.getByRole('dialog'), buttonName).click();
}

export async function chooseMenuAction(page: Page, name: string) {
  await getButton(page, 'Rhythm options').click();
  await answerDialog(page, name);
}

export async function saveAs(page: Page, name: string) {
  await getButton(page, 'Save').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await answerDialog(page, 'Save');
}

export function readStoredText(page: Page, key: string) {
  return page.evaluate((key) => localStorage.getItem(key), STORAGE_PREFIX + key);
}
