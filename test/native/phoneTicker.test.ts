import { beforeEach, expect, test, vi } from 'vitest';
import { createPhoneTicker } from '../../src/platform/phone/phoneTicker';
import { FakeBackgroundPlayback } from './support/fakeAudioModules';

beforeEach(() => void vi.useFakeTimers());

test('native tickers run side by side, each at its own interval', () => {
  const ticker = createPhoneTicker(new FakeBackgroundPlayback());
  const [fastCallback, slowCallback] = [vi.fn(), vi.fn()];
  ticker.startTicking(fastCallback, 40);
  ticker.startTicking(slowCallback, 100);
  vi.advanceTimersByTime(200);
  expect([fastCallback.mock.calls.length, slowCallback.mock.calls.length]).toEqual([5, 2]);
});

test('stopping a ticker stops its native timer', () => {
  const backgroundModule = new FakeBackgroundPlayback();
  const stopTicker = createPhoneTicker(backgroundModule).startTicking(() => {}, 40);
  stopTicker();
  expect(backgroundModule.timersByTickerId.size).toBe(0);
});

test('a tick that arrives after the stop is ignored', () => {
  const backgroundModule = new FakeBackgroundPlayback();
  const callback = vi.fn();
  const stopTicker = createPhoneTicker(backgroundModule).startTicking(callback, 40);
  const [tickerId] = backgroundModule.timersByTickerId.keys();
  stopTicker();
  backgroundModule.onTick.emit(tickerId!);
  expect(callback).not.toHaveBeenCalled();
});
