import { openApp } from '../browser/support/app';
import { sendMidi, supplyMidiDevice } from '../browser/support/midi';
import { test } from './appDriver';

test('settings without MIDI', async ({ page, app }) => {
  await openApp(page);
  await app.openTab('settings');
  await app.inspectState('settings');
  for (const [stateName, textKey] of [
    ['settings-sounds', 'settings.soundSet'],
    ['settings-sync', 'settings.tempoSync'],
    ['settings-backup', 'sharing.section.title'],
  ]) {
    const heading = page.getByRole('heading', { name: app.t(textKey) });
    await app.inspectState(stateName, heading);
  }
});

test('settings with a MIDI device', async ({ page, app }) => {
  await supplyMidiDevice(page);
  await openApp(page);
  await app.openTab('settings');
  await app.tapOption('midi.clock.modes.follow');
  await sendMidi(page, 0xb0, 20, 127);
  await app.inspectState('settings-midi', page.getByText(app.t('midi.devices.title')));
  await app.tapButton('midi.learn.title');
  await app.tapByName(new RegExp(`^${app.t('midi.learn.actions.playOrStop')}:`));
  await sendMidi(page, 0xb0, 20, 127);
  await app.tapByName(new RegExp(`^${app.t('midi.learn.actions.introOrEnd')}:`));
  await app.inspectState('settings-midi-learn');
});
