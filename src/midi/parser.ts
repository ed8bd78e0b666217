import {
  createSystemMessage,
  CLOCK,
  getDataByteCount,
  NOTE_OFF,
  NOTE_ON,
  SYSTEM_EXCLUSIVE,
  type MidiMessage,
} from './message';

/** Frames the byte stream of one device. A chunk may hold any part of any number of messages. */
export class MidiParser {
  /** Null while data bytes have no meaning, as inside a System Exclusive message. */
  private statusByte: number | null = null;
  private dataBytes: number[] = [];

  /** Returns the messages that `bytes` completes. A note-on with velocity 0 becomes a note-off. */
  parseChunk(bytes: Iterable<number>, timestamp: number): MidiMessage[] {
    const messages: MidiMessage[] = [];
    for (const byte of bytes) {
      const message = this.parseByte(byte, timestamp);
      if (message) messages.push(message);
    }
    return messages;
  }

  private parseByte(byte: number, timestamp: number): MidiMessage | null {
    // A real-time byte may interrupt any message, which then continues.
    if (byte >= CLOCK) return createSystemMessage(byte, timestamp);
    if (byte >= NOTE_OFF) {
      this.statusByte = getDataByteCount(getStatus(byte)) > 0 ? byte : null;
      this.dataBytes = [];
      return null;
    }
    if (this.statusByte === null) return null;

    const status = getStatus(this.statusByte);
    this.dataBytes.push(byte);
    if (this.dataBytes.length < getDataByteCount(status)) return null;

    const [data1 = 0, data2 = 0] = this.dataBytes;
    const channel = status < SYSTEM_EXCLUSIVE ? this.statusByte - status + 1 : 0;
    this.dataBytes = [];
    // Only channel messages have running status.
    if (channel === 0) this.statusByte = null;
    const isRelease = status === NOTE_ON && data2 === 0;
    return { status: isRelease ? NOTE_OFF : status, data1, data2, channel, timestamp };
  }
}

function getStatus(statusByte: number): number {
  return statusByte < SYSTEM_EXCLUSIVE ? statusByte & 0xf0 : statusByte;
}
