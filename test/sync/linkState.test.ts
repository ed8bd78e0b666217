import { expect, test, vi } from 'vitest';
import { selectLinkStatus, selectPeerCount } from '../../src/state/link/linkSelectors';
import { setLinkEnabled, setMidiClockMode } from '../../src/state/settings/settingsCommands';
import { createTestApp, MemoryStorage } from '../support/testApp';
import { createSimulatedLinkApp, type SimulatedLinkApp } from './support/simulatedLinkApp';

const JOINED = { status: 'on', peerCount: 1, isInSession: true, isFollowing: true };
const NOT_JOINED = { peerCount: 0, isInSession: false, isFollowing: false };

async function readLinkState(app: SimulatedLinkApp) {
  await app.advanceBy(0.1);
  return {
    status: selectLinkStatus(app.store.getState()),
    peerCount: selectPeerCount(app.store.getState()),
    isInSession: app.link.captureSnapshot().peerCount > 0,
    isFollowing: app.isFollowing(),
  };
}

test('Link is off by default and asks for no permission', async () => {
  const app = createSimulatedLinkApp();
  const checkAccess = vi.spyOn(app.link.permission, 'checkAccess');
  app.link.addPeer();
  app.link.permission.setGranted(true);
  expect(await readLinkState(app)).toEqual({ ...NOT_JOINED, status: 'off' });
  expect(checkAccess).not.toHaveBeenCalled();
});

test('a saved setting joins at launch', async () => {
  const app = createSimulatedLinkApp({ records: { 'settings/syncOn': true } });
  app.link.addPeer();
  expect(await readLinkState(app)).toEqual(JOINED);
});

test('the peer count follows arrivals and departures', async () => {
  const app = createSimulatedLinkApp();
  await app.joinPeer(120);
  app.link.addPeer();
  app.link.addPeer();
  app.link.removePeer();
  expect(await readLinkState(app)).toMatchObject({ peerCount: 2 });
});

test('a denied permission keeps Link out of the session', async () => {
  const app = createSimulatedLinkApp();
  app.link.permission.setGranted(false);
  await app.joinPeer(120);
  expect(await readLinkState(app)).toEqual({ ...NOT_JOINED, status: 'denied' });
});

test('Link joins on return from allowing the permission in system settings', async () => {
  const app = createSimulatedLinkApp();
  app.link.permission.setGranted(false);
  await app.joinPeer(120);
  app.link.permission.setGranted(true);
  expect(await readLinkState(app)).toEqual(JOINED);
});

test('Link leaves on return from revoking the permission', async () => {
  const app = createSimulatedLinkApp();
  await app.joinPeer(120);
  app.link.permission.setGranted(false);
  expect(await readLinkState(app)).toEqual({ ...NOT_JOINED, status: 'denied' });
});

test('an answer that arrives after Link is switched off does not enable it', async () => {
  const app = createSimulatedLinkApp();
  app.link.addPeer();
  app.store.dispatch(setLinkEnabled(true));
  app.store.dispatch(setLinkEnabled(false));
  expect(await readLinkState(app)).toEqual({ ...NOT_JOINED, status: 'off' });
});

test('following MIDI clock leaves the Link session', async () => {
  const app = createSimulatedLinkApp();
  await app.joinPeer(120);
  app.store.dispatch(setMidiClockMode('follow'));
  expect(await readLinkState(app)).toEqual({ ...NOT_JOINED, status: 'off' });
});

test('switching Link on takes over from MIDI clock', async () => {
  const app = createSimulatedLinkApp({ records: { 'settings/midiClock': 'follow' } });
  await app.joinPeer(120);
  expect(await readLinkState(app)).toEqual(JOINED);
});

test('a platform without Link ignores a saved setting', () => {
  const { store } = createTestApp(new MemoryStorage({ 'settings/syncOn': true }));
  expect(selectLinkStatus(store.getState())).toBe('unsupported');
});
