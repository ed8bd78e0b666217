import { openApp } from '../browser/support/app';
import { test } from './appDriver';
import { LIBRARY, PRACTICE_SETTINGS, RHYTHM, RHYTHM_NAME } from './records';

test('empty states', async ({ page, app }) => {
  await openApp(page);
  await app.tapOption('common.banks.user');
  await app.inspectState('empty-user-bank');
  await app.tapButton('grooves.search');
  await page.keyboard.insertText(RHYTHM_NAME);
  await app.inspectState('empty-search');
  for (const tabName of ['songs', 'pads', 'editor']) {
    await app.openTab(tabName);
    await app.inspectState(`empty-${tabName}`);
  }
});

test('grooves', async ({ page, app }) => {
  await openApp(page, {
    'settings/rhythmId': 'baiao',
    'settings/bankId': 'forro',
    'settings/jamLevel': 100,
    'settings/swing': 100,
    'settings/fillEvery': 16,
  });
  await app.inspectState('grooves');
  await app.tapButton('grooves.about');
  await app.inspectState('grooves-details');
  await app.closeSheet();
  await app.tapByName(app.t('transport.tempo'), 'slider');
  await page.getByRole('textbox').fill('999');
  await app.tapButton('transport.setTempo');
  await app.inspectState('grooves-tempo');
  await app.tapButton('practice.title');
  await app.inspectState('grooves-practice');
  await app.tapOption('practice.pages.mixer');
  await app.inspectState('grooves-mixer');
});

test('pads', async ({ page, app }) => {
  await openApp(page, { ...LIBRARY, 'settings/midiMode': 'pc' });
  await app.openTab('pads');
  await app.inspectState('pads');
  await app.tapButton('pads.assignPad');
  await app.inspectState('pads-menu');
  await app.tapByName(/^2 · /);
  await app.inspectState('pads-picker');
  await app.closeSheet();
  await app.tapButton('pads.assignBank');
  await app.inspectState('pads-banks');
  await app.tapButton('common.banks.forro');
  await app.inspectState('pads-replace');
});

test('practice', async ({ page, app }) => {
  await openApp(page, {
    ...LIBRARY,
    ...PRACTICE_SETTINGS,
    'settings/rhythmId': RHYTHM.id,
    'settings/bankId': 'user',
  });
  await app.inspectState('practice-grooves');
  await app.tapButton('practice.title');
  await app.inspectState('practice-mixer');
  await app.tapOption('practice.pages.practice');
  await app.inspectState('practice-sheet');
  await app.closeSheet();
  await app.openTab('pads');
  await app.tapButton('transport.play');
  await app.inspectState('practice-pads');
  await app.openTab('editor');
  await app.tapByName(new RegExp(`^${RHYTHM_NAME}`));
  await app.tapButton('editor.patterns.button', { name: app.t('editor.patterns.groove') });
  await app.tapByName(new RegExp(`^${app.t('editor.patterns.intro')}`));
  await app.inspectState('practice-editor');
});
