import { expect } from '@playwright/test';
import { getButton, getPad, getSlider, openApp, openTab, test } from './support/app';
import {
  createWav,
  measurePeakDb,
  readOutput,
  recordOutput,
  waitForRecorder,
} from './support/audio';
import { readSentNotes, sendMidi, setMidiDeviceState, supplyMidiDevice } from './support/midi';

test('in Notes mode, D3 selects pad 2', async ({ page }) => {
  await supplyMidiDevice(page);
  await openApp(page);
  await openTab(page, 'Live Pads');
  await sendMidi(page, 0x90, 62, 100);
  await expect(getButton(page, 'Pad 2: Empty')).toHaveAttribute('aria-current', 'true');
  await expect(getPad(page, 'Pad 2: Empty')).toContainText('D3 (62)');
});

test('in Program Change mode, a device plugged in later starts playback with PC 13', async ({
  page,
}) => {
  await supplyMidiDevice(page, false);
  await openApp(page);
  await openTab(page, 'Settings');
  await expect(page.getByText('Connect a MIDI device')).toBeVisible();
  await page.getByRole('radio', { name: 'Program Change' }).click();
  await setMidiDeviceState(page, 'connected');
  await sendMidi(page, 0xc0, 13);
  await expect(getButton(page, 'Stop')).toBeVisible();
  await expect(page.getByText('Received PC 13 on channel 1')).toBeVisible();
});

test('CC 7 at 0 silences the output and moves the Volume slider', async ({ page }) => {
  await supplyMidiDevice(page);
  await recordOutput(page);
  await openApp(page);
  await waitForRecorder(page);
  await getButton(page, 'Play').click();
  await readOutput(page, 0.2);
  await sendMidi(page, 0xb0, 7, 0);
  await expect(getSlider(page, 'Volume')).toHaveAttribute('aria-valuenow', '0');
  await expect
    .poll(() =>
      page.evaluate(
        'recording.blocks.slice(-200).every((block) => block.every((value) => Math.abs(value) < 1e-6))',
      ),
    )
    .toBe(true);
  await expect(getButton(page, 'Stop')).toBeVisible();
});

test('CC 32 and CC 0 bring the bank and the rhythm into view', async ({ page }) => {
  await supplyMidiDevice(page);
  await openApp(page);
  await sendMidi(page, 0xb0, 32, 6);
  await sendMidi(page, 0xb0, 0, 127);
  await expect(page.getByRole('radio', { name: 'Drumset', checked: true })).toBeInViewport();
  await expect(page.locator('[aria-current="true"]')).toBeInViewport();
});

test('at jam 0, MIDI out has the same timings in each of four bars', async ({ page }) => {
  const BAR_MS = 1000;
  await supplyMidiDevice(page);
  await openApp(page, { 'settings/bpm': 240 });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'MIDI out' }).click();

  // When a busy machine starves the audio thread, the audio slips and MIDI rightly follows it.
  await expect(async () => {
    await page.evaluate('midiDevice.sentMessages.length = 0');
    await sendMidi(page, 0xc0, 13);
    await page.waitForTimeout(4 * BAR_MS + 100);
    await sendMidi(page, 0xc0, 13);
    const notes = await readSentNotes(page);
    const bars = [0, 1, 2, 3].map((barIndex) =>
      notes
        .map(({ bytes, timestamp }) => ({
          bytes,
          ms: timestamp - notes[0].timestamp - barIndex * BAR_MS,
        }))
        .filter(({ ms }) => ms > -5 && ms < BAR_MS - 5),
    );
    expect(bars[0].length).toBeGreaterThan(50);
    const expectedBar = bars[0].map(({ bytes, ms }) => ({ bytes, ms: expect.closeTo(ms, -0.3) }));
    expect(bars).toEqual(Array(4).fill(expectedBar));
  }).toPass();
});

test('in sound-module mode, velocity 127 plays the loudest layer', async ({ page }) => {
  await supplyMidiDevice(page);
  await recordOutput(page);
  // Only the loudest layer of the caixa has any sound, and no other layer can substitute for it.
  await page.route(/samples\/(?!caixa-hit\/v4)/, (route) =>
    route.fulfill({ body: createWav(new Int16Array(480)) }),
  );
  await openApp(page, { 'settings/soundSetId': 'batucada' });
  await waitForRecorder(page);
  await openTab(page, 'Settings');
  const response = page.waitForResponse(/caixa-hit\/v4_rr4/);
  await page.getByRole('switch', { name: 'Sound module' }).click();
  await response;
  await sendMidi(page, 0x99, 39, 127);
  expect(measurePeakDb((await readOutput(page, 0.2)).samples)).toBeGreaterThan(-30);
});

test("the browser's refusal of MIDI is explained", async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await expect(page.getByText('The browser blocks MIDI')).toBeVisible();
});
