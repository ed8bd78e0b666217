import { expect, type Page } from '@playwright/test';
import { createRhythm, createTrack } from '../support/builders';
import { getButton, getSlider, test } from './support/app';
import { getRadio, openInEditor } from './support/editorPage';

const STEP_COUNT = 16;
const RHYTHM = createRhythm({ tracks: [createTrack('3'.repeat(STEP_COUNT))], tempo: 60 });

/** Runs in the page. Defines `listSoundedAges`, the seconds since each voice that has sounded. */
function logVoices() {
  const startTimes = new Map<AudioBufferSourceNode, number>();
  const { start, stop } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (startTime = 0, offset) {
    startTimes.set(this, startTime);
    start.call(this, startTime, offset);
  };
  AudioBufferSourceNode.prototype.stop = function () {
    if (this.context.currentTime <= startTimes.get(this)!) startTimes.delete(this);
    stop.call(this);
  };
  const listSoundedAges = () =>
    [...startTimes]
      .map(([{ context }, time]) => context.currentTime - time)
      .filter((age) => age >= 0);
  Object.assign(window, { listSoundedAges });
}

/** Returns by how many steps the wheel's cursor leads the sound, in the middle of a step. */
async function measureCursorLead(page: Page) {
  const reading = await page.waitForFunction((stepCount) => {
    const ages: number[] = (window as any).listSoundedAges();
    const cursor = document.querySelector('[data-testid=step-cursor]');
    const lastAge = Math.min(...ages);
    if (!cursor || lastAge < 0.08 || lastAge > 0.13) return null;
    const { a, b } = new DOMMatrix(getComputedStyle(cursor).transform);
    const cursorStep = Math.round((stepCount * Math.atan2(b, a)) / (2 * Math.PI));
    return { leadSteps: Math.abs((cursorStep - (ages.length - 1)) % stepCount) };
  }, STEP_COUNT);
  return (await reading.jsonValue())!.leadSteps;
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(logVoices);
  await openInEditor(page, RHYTHM);
  await getRadio(page, 'Pattern wheels').click();
  await getButton(page, 'Play').click();
});

test('the cursor marks the step that sounds, also after a bar line', async ({ page }) => {
  expect(await measureCursorLead(page)).toBe(0);
  await page.getByText('Bar 2', { exact: true }).waitFor();
  expect(await measureCursorLead(page)).toBe(0);
});

test('the cursor follows a change of tempo within the bar', async ({ page }) => {
  await measureCursorLead(page);
  await getSlider(page, 'Tempo').press('Home');
  await page.waitForTimeout(2000);
  expect(await measureCursorLead(page)).toBe(0);
});
