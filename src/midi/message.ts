export const NOTE_OFF = 0x80;
export const NOTE_ON = 0x90;
export const CONTROL_CHANGE = 0xb0;
export const PROGRAM_CHANGE = 0xc0;
const CHANNEL_PRESSURE = 0xd0;
export const SYSTEM_EXCLUSIVE = 0xf0;
const TIME_CODE = 0xf1;
export const SONG_POSITION = 0xf2;
const SONG_SELECT = 0xf3;
export const CLOCK = 0xf8;
export const START = 0xfa;
export const CONTINUE = 0xfb;
export const STOP = 0xfc;

export const MAX_DATA_VALUE = 127;
export const CHANNEL_COUNT = 16;
export const CLOCK_PULSES_PER_BEAT = 24;

export interface MidiMessage {
  /** The status byte without its channel bits, such as `NOTE_ON`. */
  status: number;
  /** A data byte that the status does not use is 0. */
  data1: number;
  data2: number;
  /** 1 to 16, or 0 for a system message. */
  channel: number;
  /** Host-clock milliseconds: when the message arrived, or when it is due. */
  timestamp: number;
}

export function getPulsePeriodMs(bpm: number): number {
  return 60_000 / CLOCK_PULSES_PER_BEAT / bpm;
}

export function createSystemMessage(status: number, timestamp: number): MidiMessage {
  return { status, data1: 0, data2: 0, channel: 0, timestamp };
}

export function getDataByteCount(status: number): number {
  const oneByteStatuses = [PROGRAM_CHANGE, CHANNEL_PRESSURE, TIME_CODE, SONG_SELECT];
  if (oneByteStatuses.includes(status)) return 1;
  return status < SYSTEM_EXCLUSIVE || status === SONG_POSITION ? 2 : 0;
}

export function encodeMessage({ status, data1, data2, channel }: MidiMessage): number[] {
  const statusByte = channel === 0 ? status : status + channel - 1;
  return [statusByte, data1, data2].slice(0, 1 + getDataByteCount(status));
}
