import { NOTE_ON, type MidiMessage } from './message';

/** Covers a round trip through Bluetooth or a DAW's buffers. */
const MAX_ECHO_DELAY_MS = 300;
/** A software loopback can deliver a message as soon as it is handed over, before it is due. */
const MAX_ECHO_LEAD_MS = 500;
const RETENTION_MS = 5000;

/** Recognises the app's own notes when a device sends them back, on any channel. */
export class EchoFilter {
  private sentNotes: MidiMessage[] = [];

  recordMessages(messages: MidiMessage[]): void {
    const notes = messages.filter(({ status }) => status === NOTE_ON);
    if (!notes[0]) return;
    const oldestTimestamp = notes[0].timestamp - RETENTION_MS;
    this.sentNotes = [
      ...this.sentNotes.filter(({ timestamp }) => timestamp > oldestTimestamp),
      ...notes,
    ];
  }

  isEcho({ status, data1, data2, timestamp }: MidiMessage): boolean {
    if (status !== NOTE_ON) return false;
    return this.sentNotes.some(
      (sent) =>
        sent.data1 === data1 &&
        sent.data2 === data2 &&
        timestamp >= sent.timestamp - MAX_ECHO_LEAD_MS &&
        timestamp <= sent.timestamp + MAX_ECHO_DELAY_MS,
    );
  }
}
