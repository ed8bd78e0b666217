import { Platform } from 'react-native';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { NOTE_ON, PROGRAM_CHANGE, type MidiMessage } from '../../src/midi/message';
import { createPhoneMidi } from '../../src/platform/phone/phoneMidi';
import NativeMidi from '../../src/platform/phone/specs/NativeMidi';
import type { FakeNativeMidi } from '../support/fakeNativeMidi';

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('../../src/platform/phone/specs/NativeMidi', async () => {
  const { FakeNativeMidi } = await import('../support/fakeNativeMidi');
  return { default: new FakeNativeMidi() };
});

const nativeMidi = NativeMidi as FakeNativeMidi;
const PEDAL = { id: 'pedal', name: 'Pedal', isInput: true };
const KEYBOARD = { id: 'keyboard', name: 'Keyboard', isInput: true };
const SYNTH = { id: 'synth', name: 'Synth', isInput: false };
const NOTE: MidiMessage = { status: NOTE_ON, data1: 55, data2: 99, channel: 1, timestamp: 1000 };

let hostTimeMs: number;

beforeEach(() => {
  nativeMidi.reset();
  hostTimeMs = 1000;
  vi.spyOn(performance, 'now').mockImplementation(() => hostTimeMs);
});
afterEach(() => void vi.restoreAllMocks());

function createListener() {
  return { onDevicesChange: vi.fn(), onMessage: vi.fn() };
}

async function openPort() {
  const port = createPhoneMidi();
  const listener = createListener();
  await port.open(listener);
  nativeMidi.emitDevices([PEDAL, KEYBOARD, SYNTH]);
  return { port, ...listener };
}

describe('opening', () => {
  test('a device list emitted before start resolves is delivered', async () => {
    vi.spyOn(nativeMidi, 'start').mockImplementation(async () => {
      nativeMidi.emitDevices([PEDAL, SYNTH]);
      return true;
    });
    const listener = createListener();
    expect(await createPhoneMidi().open(listener)).toBe('open');
    expect(listener.onDevicesChange).toHaveBeenCalledExactlyOnceWith([
      { id: 'pedal', name: 'Pedal', direction: 'input', isVirtual: false },
      { id: 'synth', name: 'Synth', direction: 'output', isVirtual: false },
    ]);
  });

  test('a phone without MIDI is unsupported', async () => {
    vi.spyOn(nativeMidi, 'start').mockResolvedValue(false);
    expect(await createPhoneMidi().open(createListener())).toBe('unsupported');
  });

  test('opening again after a failure delivers each message once', async () => {
    vi.spyOn(nativeMidi, 'start').mockRejectedValueOnce(new Error('midi_start_failed'));
    const port = createPhoneMidi();
    const listener = createListener();
    expect(await port.open(listener)).toBe('failed');
    await port.open(listener);
    nativeMidi.emitDevices([PEDAL]);
    nativeMidi.emitChunk('pedal', [0x90, 55, 99]);
    expect(listener.onMessage).toHaveBeenCalledOnce();
  });

  test.each([
    ['ios', true],
    ['android', false],
  ] as const)('on %s, having a pairing screen is %s', (os, expected) => {
    vi.spyOn(Platform, 'OS', 'get').mockReturnValue(os);
    expect(createPhoneMidi().showBluetoothPairing !== undefined).toBe(expected);
  });
});

describe('input', () => {
  test('interleaved chunks of two devices are framed separately', async () => {
    const { onMessage } = await openPort();
    nativeMidi.emitChunk('pedal', [0x90, 55]);
    nativeMidi.emitChunk('keyboard', [0x91, 60]);
    nativeMidi.emitChunk('pedal', [99]);
    nativeMidi.emitChunk('keyboard', [1]);
    expect(onMessage.mock.calls).toEqual([
      [NOTE, 'pedal'],
      [{ ...NOTE, data1: 60, data2: 1, channel: 2 }, 'keyboard'],
    ]);
  });

  test('a message keeps its arrival time, on the host clock', async () => {
    nativeMidi.clockOffsetMs = 50_000;
    const { onMessage } = await openPort();
    nativeMidi.emitChunk('pedal', [0x90, 55, 99], 50_980);
    expect(onMessage).toHaveBeenCalledWith({ ...NOTE, timestamp: 980 }, 'pedal');
  });
});

describe('hot-plugging', () => {
  test("the app's own ports are marked as virtual", async () => {
    const { onDevicesChange } = await openPort();
    nativeMidi.emitDevices([
      { ...PEDAL, id: 'virtual:input' },
      { ...SYNTH, id: 'virtual:output' },
    ]);
    expect(onDevicesChange.mock.lastCall![0]).toMatchObject([
      { isVirtual: true },
      { isVirtual: true },
    ]);
  });

  test('unplugging one device keeps the partial message of another', async () => {
    const { onMessage } = await openPort();
    nativeMidi.emitChunk('pedal', [0x90, 55]);
    nativeMidi.emitDevices([PEDAL]);
    nativeMidi.emitChunk('pedal', [99]);
    expect(onMessage).toHaveBeenCalledWith(NOTE, 'pedal');
  });

  test('a device that is plugged in again has no partial message', async () => {
    const { onMessage } = await openPort();
    nativeMidi.emitChunk('pedal', [0x90, 55]);
    nativeMidi.emitDevices([]);
    nativeMidi.emitDevices([PEDAL]);
    nativeMidi.emitChunk('pedal', [99]);
    expect(onMessage).not.toHaveBeenCalled();
  });

  test('a chunk from an unplugged device is ignored', async () => {
    const { onMessage } = await openPort();
    nativeMidi.emitDevices([]);
    nativeMidi.emitChunk('pedal', [0x90, 55, 99]);
    expect(onMessage).not.toHaveBeenCalled();
  });

  test('nothing is sent to an unplugged device', async () => {
    const { port } = await openPort();
    nativeMidi.emitDevices([PEDAL]);
    port.sendMessages('synth', [NOTE]);
    expect(nativeMidi.sentMessages).toEqual([]);
  });
});

describe('output', () => {
  test('messages are encoded in order, and timed on the native clock', async () => {
    nativeMidi.clockOffsetMs = 50_000;
    const { port } = await openPort();
    port.sendMessages('synth', [
      { ...NOTE, channel: 10, timestamp: 1020.25 },
      { ...NOTE, status: PROGRAM_CHANGE, data1: 13, data2: 0, timestamp: 1100 },
    ]);
    expect(nativeMidi.sentMessages).toEqual([
      { deviceId: 'synth', bytes: [0x99, 55, 99], timestamp: 51_020.25 },
      { deviceId: 'synth', bytes: [0xc0, 13], timestamp: 51_100 },
    ]);
  });

  test.each([
    ['host', 60_000],
    ['native', -60_000],
  ])('the first send is on time after the %s clock stopped during sleep', async (_, offsetMs) => {
    hostTimeMs = 100_000;
    const { port } = await openPort();
    port.sendMessages('synth', [NOTE]);
    nativeMidi.clockOffsetMs = offsetMs;
    port.sendMessages('synth', [{ ...NOTE, timestamp: hostTimeMs + 20 }]);
    expect(nativeMidi.sentMessages[1]!.timestamp).toBe(nativeMidi.getCurrentTime() + 20);
  });

  test('a preempted clock reading does not move a timestamp', async () => {
    nativeMidi.clockOffsetMs = 50_000;
    const { port } = await openPort();
    port.sendMessages('synth', [NOTE]);
    vi.spyOn(nativeMidi, 'getCurrentTime').mockImplementation(() => {
      const nativeTimeMs = hostTimeMs + nativeMidi.clockOffsetMs;
      hostTimeMs += 30;
      return nativeTimeMs;
    });
    port.sendMessages('synth', [NOTE]);
    expect(nativeMidi.sentMessages.map(({ timestamp }) => timestamp)).toEqual([51_000, 51_000]);
  });
});
