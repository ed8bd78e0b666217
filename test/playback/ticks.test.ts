import { expect, test, vi } from 'vitest';
import { createRhythm } from '../support/builders';
import { SimulatedOutput } from '../support/simulatedOutput';
import { startTestPlayer } from '../support/testPlayer';

const BAR_SECONDS = 2;

test('steady playback needs fewer than five ticks a second', async () => {
  const output = new SimulatedOutput();
  const startTicking = output.startTicking.bind(output);
  const countTick = vi.fn();
  output.startTicking = (callback, intervalMs) =>
    startTicking(() => {
      countTick();
      callback();
    }, intervalMs);
  await startTestPlayer(createRhythm(), { output });
  output.advanceClock(60);
  expect(countTick.mock.calls.length / 60).toBeLessThan(5);
});

test.each([1, 2, 3, 7, 20])('bar %i is reported within 45 ms of its bar line', async (barIndex) => {
  const { player, output } = await startTestPlayer(createRhythm());
  output.advanceClock(barIndex * BAR_SECONDS + 0.045);
  expect(player.playhead.getPosition()?.bar.barIndex).toBe(barIndex);
});

test('a 3.2 s stall loses no hit, wherever it falls between two refills', async () => {
  for (let stallTime = 5; stallTime < 7; stallTime += 0.07) {
    const { output, stopAt } = await startTestPlayer(createRhythm());
    output.advanceClock(stallTime);
    output.stallFor(3.2);
    const reference = await startTestPlayer(createRhythm());
    expect(stopAt(12.1).length).toBe(reference.stopAt(12.1).length);
  }
});
