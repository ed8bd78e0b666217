import { getClient } from '@sentry/core';
import { expect, vi } from 'vitest';
import { MAX_REPORTS_PER_LAUNCH } from '../../src/platform/sentry/queuedTransport';
import { MAX_REPORT_COUNT } from '../../src/platform/sentry/reportQueue';
import { sendReports, test } from './sentrySupport';

const DAY_MS = 86_400_000;
const TAGS = { source: 'screen' } as const;

test('an accepted report is sent once and leaves the store', async ({
  server,
  store,
  startSentry,
}) => {
  startSentry().reportError(new TypeError(), TAGS);
  await sendReports();
  expect(server.listAcceptedTypes()).toEqual(['TypeError']);
  expect(store.entries.size).toBe(0);
});

test('a report is stored before the server answers', async ({ server, store, startSentry }) => {
  const storedCounts: number[] = [];
  server.getStatus = () => {
    storedCounts.push(store.entries.size);
    return 200;
  };
  startSentry().reportError(new TypeError(), TAGS);
  await sendReports();
  expect(storedCounts).toEqual([1]);
});

test.for([
  { failure: 'an invalid-request status', status: 400 },
  { failure: 'a server error', status: 503 },
  { failure: 'a network error', status: null },
])(
  'a report that met $failure is sent after a restart',
  async ({ status }, { server, startSentry }) => {
    server.getStatus = () => status;
    startSentry().reportError(new TypeError(), TAGS);
    await sendReports();

    server.getStatus = () => 200;
    startSentry();
    await sendReports();
    expect(server.listAcceptedTypes()).toEqual(['TypeError']);
  },
);

test('a report made offline is sent by the retry timer', async ({ server, startSentry }) => {
  server.getStatus = () => null;
  startSentry().reportError(new TypeError(), TAGS);
  await sendReports();

  server.getStatus = () => 200;
  await vi.advanceTimersToNextTimerAsync();
  await expect.poll(() => server.listAcceptedTypes()).toEqual(['TypeError']);
});

test('a report that is always refused blocks no other', async ({ server, startSentry }) => {
  server.getStatus = () => null;
  const sentry = startSentry();
  for (const error of [new TypeError(), new RangeError(), new SyntaxError()]) {
    sentry.reportError(error, TAGS);
  }
  await sendReports();

  server.getStatus = (event) => (event.exception!.values![0]!.type === 'RangeError' ? 413 : 200);
  await sendReports();
  expect(server.listAcceptedTypes().sort()).toEqual(['SyntaxError', 'TypeError']);
});

test('status 429 suspends requests until Retry-After', async ({ server, startSentry }) => {
  server.getStatus = () => 429;
  startSentry().reportError(new TypeError(), TAGS);
  await sendReports();

  server.getStatus = () => 200;
  vi.setSystemTime(Date.now() + 100_000);
  await sendReports();
  expect(server.requests).toHaveLength(1);

  vi.setSystemTime(Date.now() + 21_000);
  await sendReports();
  expect(server.listAcceptedTypes()).toEqual(['TypeError']);
});

test.for([
  { ageDays: 6.9, expected: ['TypeError'] },
  { ageDays: 7.1, expected: [] },
])(
  'a report aged $ageDays days yields $expected',
  async ({ ageDays, expected }, { server, store, startSentry }) => {
    server.getStatus = () => null;
    startSentry().reportError(new TypeError(), TAGS);
    await sendReports();

    server.getStatus = () => 200;
    vi.setSystemTime(Date.now() + ageDays * DAY_MS);
    startSentry();
    await sendReports();
    expect(server.listAcceptedTypes()).toEqual(expected);
    expect(store.entries.size).toBe(0);
  },
);

test('the store holds a bounded number of reports', async ({ server, store, startSentry }) => {
  server.getStatus = () => 429;
  const sentry = startSentry();
  for (let index = 0; index < MAX_REPORT_COUNT + 5; index++) {
    sentry.reportError(new Error(`${index}`), TAGS);
  }
  await sendReports();
  expect(store.entries.size).toBe(MAX_REPORT_COUNT);
});

test('one launch sends a bounded number of reports', async ({ server, startSentry }) => {
  const sentry = startSentry();
  for (let index = 0; index < MAX_REPORTS_PER_LAUNCH + 2; index++) {
    sentry.reportError(new Error(`${index}`), TAGS);
    await getClient()!.getTransport()!.flush();
  }
  await sendReports();
  expect(server.acceptedEvents).toHaveLength(MAX_REPORTS_PER_LAUNCH);
});

test('a report is sent although the store is full', async ({ server, store, startSentry }) => {
  store.isFull = true;
  startSentry().reportError(new TypeError(), TAGS);
  await sendReports();
  expect(server.listAcceptedTypes()).toEqual(['TypeError']);
});

test('a damaged entry is removed without a request', async ({ server, store, startSentry }) => {
  store.entries.set('damaged', '{"event_id":');
  startSentry();
  await sendReports();
  expect(store.entries.size).toBe(0);
  expect(server.requests).toEqual([]);
});
