import { expect, type Page } from '@playwright/test';
import { createRhythm, createSong, createTrack } from '../support/builders';
import { getButton, getSlider, getTransport, openApp, openTab, test } from './support/app';
import {
  measurePeakDb,
  readOnsetTimes,
  readOutput,
  recordOutput,
  serveImpulseSamples,
  waitForRecorder,
} from './support/audio';
import { performGesture, POINTER_TYPES } from './support/gestures';

const TEST_RECORDS = {
  'rhythms/rhythm-a': createRhythm(),
  'rhythms/eighths': createRhythm({
    id: 'eighths',
    name: 'Eighths',
    tracks: [createTrack('3.'.repeat(8))],
  }),
  'rhythms/sixteenths': createRhythm({ id: 'sixteenths', tracks: [createTrack('3'.repeat(16))] }),
  'settings/reverb': 0,
};

async function openRecordedApp(page: Page, records = {}) {
  await recordOutput(page);
  await openApp(page, records);
  await waitForRecorder(page);
}

async function openWithImpulses(page: Page, records = {}) {
  await serveImpulseSamples(page);
  await openRecordedApp(page, { ...TEST_RECORDS, ...records });
}

/** Groups onset times by bar, as whole milliseconds from the bar line. */
function groupByBar(onsetTimes: number[], barMs: number) {
  const bars: number[][] = [];
  for (const ms of new Set(onsetTimes.map((time) => Math.round(time * 1000)))) {
    (bars[Math.floor(ms / barMs)] ??= []).push(ms % barMs);
  }
  return bars;
}

test('one tap on Play sounds the batucada without clipping', async ({ page }) => {
  await openRecordedApp(page);
  await getButton(page, 'Play').tap();
  const peakDb = measurePeakDb((await readOutput(page, 2)).samples);
  expect(peakDb).toBeGreaterThan(-12);
  expect(peakDb).toBeLessThanOrEqual(-1);
});

test('at 120 BPM a samba repeats every 2 s and the bar counter follows', async ({ page }) => {
  await openWithImpulses(page);
  await getButton(page, 'Play').click();
  await expect(getTransport(page)).toContainText('Bar 1');
  await readOutput(page, 2.1);
  await expect(getTransport(page)).toContainText('Bar 2', { timeout: 1000 });
  const [firstBar, secondBar] = groupByBar(await readOnsetTimes(page, 4.1), 2000);
  await expect(getTransport(page)).toContainText('Bar 3', { timeout: 1000 });
  expect(firstBar).toHaveLength(16);
  expect(secondBar).toEqual(firstBar);
});

test('with a fill every 4 bars, only bars 4 and 8 sound different', async ({ page }) => {
  await openWithImpulses(page, { 'settings/bpm': 240 });
  for (let press = 0; press < 4; press++) await getSlider(page, 'Fill every').press('ArrowRight');
  await getButton(page, 'Play').click();

  const { samples, sampleRate: barFrames } = await readOutput(page, 8);
  const differentBars = [1, 2, 3, 4, 5, 6, 7, 8].filter((bar) =>
    samples
      .subarray((bar - 1) * barFrames, bar * barFrames)
      .some((value, frame) => Math.abs(value - samples[barFrames + frame]) > 0.01),
  );
  expect(differentBars).toEqual([4, 8]);
});

test('swung hits stay on their exact frames through a 3.2 s stall, without animation frames', async ({
  page,
}) => {
  await openWithImpulses(page, { 'settings/rhythmId': 'sixteenths', 'settings/swing': 60 });
  await page.evaluate(() => (window.requestAnimationFrame = () => 0));
  await getButton(page, 'Play').click();
  await readOutput(page, 1);
  await page.evaluate(() => {
    for (const endTime = performance.now() + 3200; performance.now() < endTime;);
  });
  const expectedTimes = Array.from({ length: 48 }, (_, step) => step * 0.125 + (step % 2) * 0.025);
  // A precision of 5 digits is a quarter of a frame.
  expect(await readOnsetTimes(page, 5.95)).toEqual(
    expectedTimes.map((time) => expect.closeTo(time, 5)),
  );
});

test('volume 0 silences the output', async ({ page }) => {
  await openRecordedApp(page);
  await getButton(page, 'Play').click();
  await readOutput(page, 0.1);
  await getSlider(page, 'Volume').press('Home');
  const readRecentPeak = () =>
    page.evaluate('Math.max(...recording.blocks.slice(-200).flatMap((block) => [...block]))');
  await expect.poll(readRecentPeak).toBeLessThan(1e-5);
  await expect(getButton(page, 'Stop')).toBeVisible();
});

test('tapping a rhythm while stopped auditions one bar', async ({ page }) => {
  await openWithImpulses(page, { 'settings/bankId': 'user', 'settings/bpm': 240 });
  await getButton(page, /^Eighths/).tap();
  await expect(getButton(page, 'Play')).toBeVisible();
  expect(await readOnsetTimes(page, 1.5)).toHaveLength(8);
});

test('a sound that cannot be loaded is named, and the rest plays on', async ({ page }) => {
  await page.route('**/samples/agogo-*/*', (route) => route.fulfill({ body: 'not audio' }));
  await openRecordedApp(page);
  await getButton(page, 'Play').click();
  await expect(page.getByRole('alert')).toContainText('Could not load Agogô');
  expect(measurePeakDb((await readOutput(page, 1)).samples)).toBeGreaterThan(-12);
});

for (const pointerType of POINTER_TYPES) {
  test(`a pad pressed mid-bar by ${pointerType} takes over at the next bar line`, async ({
    page,
  }) => {
    await openWithImpulses(page, { 'pads/0': 'rhythm-a', 'pads/1': 'eighths', 'settings/bpm': 80 });
    await openTab(page, 'Live Pads');
    await getButton(page, 'Play').click();
    await readOutput(page, 0.2);
    await performGesture(getButton(page, 'Pad 2: Eighths'), pointerType, {});
    expect(groupByBar(await readOnsetTimes(page, 3.8), 3000)).toEqual([
      [0, 750, 1500, 2250],
      [0, 375, 750],
    ]);
  });
}

test('a song of two and four bars falls silent after six bars', async ({ page }) => {
  const song = createSong([{ bars: 2 }, { rhythmId: 'eighths', bars: 4 }], { tempo: 240 });
  await openWithImpulses(page, { 'songs/song-a': song });
  await openTab(page, 'Songs');
  await getButton(page, /^Song A/).click();
  await getButton(page, 'Play').click();
  const bars = groupByBar(await readOnsetTimes(page, 6.6), 1000);
  expect(bars.map((onsets) => onsets.length)).toEqual([4, 4, 8, 8, 8, 8]);
});
