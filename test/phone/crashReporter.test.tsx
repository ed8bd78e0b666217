/**
 * Node's export conditions select the CommonJS build of Sentry's core, which needs no transform.
 *
 * @jest-environment node
 */
import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import { close, flush } from '@sentry/react-native';
import { createPhoneCrashReporter } from '../../src/platform/phone/phoneCrashReporter';
import { MARKER, SentryServer } from '../crashReports/sentryServer';

jest.unmock('@sentry/core');
jest.unmock('@sentry/react-native');
jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => true,
  readDir: async () => [{ name: 'crash.json', path: '/caches/crash.json' }],
  readFile: jest.fn(),
  unlink: jest.fn(),
}));

test('the React Native SDK sends an error and a native crash, both scrubbed', async () => {
  const server = new SentryServer();
  const nativeCrash = {
    event_id: 'a'.repeat(32),
    timestamp: Date.now() / 1000,
    platform: 'cocoa',
    exception: { values: [{ type: 'EXC_BAD_ACCESS', value: MARKER }] },
  };
  jest.mocked(readFile).mockResolvedValue(JSON.stringify(nativeCrash));

  const reporter = createPhoneCrashReporter(await server.start())!;
  reporter.reportError(new TypeError(MARKER), { source: 'screen' });
  await flush();
  await close();
  server.stop();

  expect(server.listAcceptedTypes().sort()).toEqual(['EXC_BAD_ACCESS', 'TypeError']);
  expect(server.requests.join()).not.toContain(MARKER);
  expect(unlink).toHaveBeenCalledWith('/caches/crash.json');
});
