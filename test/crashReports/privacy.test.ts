import { addBreadcrumb, getIsolationScope } from '@sentry/core';
import * as v from 'valibot';
import { expect, vi } from 'vitest';
import { scrubEvent } from '../../src/platform/sentry/scrubEvent';
import { createRhythm } from '../support/builders';
import { MARKER } from './sentryServer';
import { sendReports, test } from './sentrySupport';

const SHARE_URL = `https://drums.example/#share=${MARKER}`;

function catchError(action: () => unknown): unknown {
  try {
    return action();
  } catch (error) {
    return error;
  }
}

function createErrorWithStack(message: string, ...frameLines: string[]): Error {
  const stack = [`Error: ${message}`, ...frameLines].join('\n');
  return Object.assign(new Error(message), { stack });
}

const MARKED_ERRORS = {
  'a message': new Error(`Cannot play ${MARKER}`),
  'a JSON parse error': catchError(() => JSON.parse(MARKER)),
  'a valibot issue': catchError(() => v.parse(v.number(), MARKER)),
  'a property name': catchError(() => (undefined as any)[MARKER]),
  'a cause': new Error('Cannot import', { cause: new Error(MARKER) }),
  'an error name': Object.assign(new Error(), { name: MARKER }),
  'a thrown string': MARKER,
  'a thrown rhythm': createRhythm({ name: MARKER }),
  'a frame in the page': createErrorWithStack('', `    at play (${SHARE_URL}/a.js:1:2)`),
  'a message line that resembles a frame': createErrorWithStack(
    `Invalid name\n    at ${MARKER} (https://drums.example/samba.js:1:2)`,
  ),
};

test.for(Object.entries(MARKED_ERRORS))(
  'a name in %s appears in no request',
  async ([, error], { server, startSentry }) => {
    startSentry().reportError(error, { source: 'screen' });
    await sendReports();
    expect(server.acceptedEvents).toHaveLength(1);
    expect(server.requests.join()).not.toContain(MARKER);
  },
);

test('a name that the SDK collects appears in no request', async ({ server, startSentry }) => {
  const document = { location: { href: SHARE_URL }, referrer: SHARE_URL };
  vi.stubGlobal('document', Object.assign(new EventTarget(), document));
  vi.stubGlobal('location', { href: SHARE_URL });
  const sentry = startSentry();
  addBreadcrumb({ category: 'console', message: MARKER });
  addBreadcrumb({ category: 'transport', message: MARKER, data: { name: MARKER } });
  getIsolationScope()
    .setTag('rhythm', MARKER)
    .setExtra('rhythm', MARKER)
    .setTransactionName(MARKER)
    .addAttachment({ filename: 'rhythm.json', data: MARKER });

  sentry.reportError(new Error(), { source: 'screen' });
  await sendReports();
  expect(server.acceptedEvents).toHaveLength(1);
  expect(server.requests.join()).not.toContain(MARKER);
});

test('a report keeps the type, a known phrase and the frames', async ({ server, startSentry }) => {
  const error = createErrorWithStack(
    `${MARKER} is not a function`,
    '    at planBar (https://drums.example/assets/index-a1.js?v=1:12:34)',
  );
  startSentry().reportUncaughtError(Object.assign(error, { name: 'TypeError' }));
  await sendReports();
  expect(server.acceptedEvents[0]!.exception!.values).toMatchObject([
    {
      type: 'TypeError',
      value: 'is not a function',
      mechanism: { handled: false },
      stacktrace: {
        frames: [
          {
            filename: 'https://drums.example/assets/index-a1.js',
            function: 'planBar',
            lineno: 12,
            colno: 34,
          },
        ],
      },
    },
  ]);
});

test('a native event keeps only what symbolication needs', () => {
  const frames = [{ instruction_addr: '0x1a2b', package: 'libaudio.so' }];
  const images = [{ type: 'elf', debug_id: 'a1b2', image_addr: '0x1000', image_size: 4096 }];
  const report = scrubEvent({
    event_id: 'c3d4',
    timestamp: '1970-01-01T00:01:00.000Z',
    platform: 'native',
    exception: { values: [{ type: 'SIGSEGV', value: MARKER, stacktrace: { frames } }] },
    debug_meta: { images },
    contexts: { device: { model: 'Pixel 8', name: MARKER } },
    user: { id: MARKER },
  });
  expect(report).toEqual({
    event_id: 'c3d4',
    timestamp: 60,
    platform: 'native',
    exception: {
      values: [{ type: 'SIGSEGV', value: '[message removed]', stacktrace: { frames } }],
    },
    debug_meta: { images },
    contexts: { device: { model: 'Pixel 8' } },
  });
});
