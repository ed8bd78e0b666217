import { openApp } from '../browser/support/app';
import { test } from './appDriver';
import { LIBRARY, RHYTHM_NAME } from './records';

test.beforeEach(async ({ page, app }) => {
  await openApp(page, LIBRARY);
  await app.openTab('editor');
});

test('editor views', async ({ app }) => {
  await app.inspectState('editor-list');
  await app.tapByName(new RegExp(`^${RHYTHM_NAME}`));
  await app.inspectState('editor-grid');
  await app.tapOption('editor.views.wheels');
  await app.inspectState('editor-wheels');
  await app.tapButton('editor.wheels.rotateLater');
  await app.openTab('songs');
  await app.inspectState('editor-discard');
});

test('editor while another rhythm plays', async ({ app }) => {
  await app.openTab('songs');
  await app.tapButton('transport.play');
  await app.openTab('editor');
  await app.tapButton('editor.new');
  await app.inspectState('editor-new');
  await app.tapButton('editor.menu');
  await app.tapButton('editor.timing.title');
  await app.tapByName('6/8', 'radio');
  await app.closeSheet();
  await app.inspectState('editor-24-steps');
});

test('editor sheets', async ({ app }) => {
  await app.tapByName(new RegExp(`^${RHYTHM_NAME}`));
  await app.tapButton('editor.menu');
  await app.inspectState('editor-menu');
  await app.tapButton('editor.timing.title');
  await app.inspectState('editor-timing');
  await app.closeSheet();
  await app.tapButton('editor.menu');
  await app.tapButton('common.delete');
  await app.inspectState('editor-delete');
  await app.closeSheet();
  await app.tapButton('editor.row.options');
  await app.inspectState('editor-row');
  await app.tapButton('editor.row.changeSound');
  await app.inspectState('editor-sounds');
  await app.closeSheet();
  await app.tapButton('editor.patterns.button', { name: app.t('editor.patterns.groove') });
  await app.inspectState('editor-patterns');
  await app.tapButton('editor.patterns.options', { name: app.t('editor.patterns.intro') });
  await app.inspectState('editor-pattern-options');
});
