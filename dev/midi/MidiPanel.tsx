import { useEffect, useState, type FormEvent, type ReactElement } from 'react';
import {
  CLOCK,
  CONTINUE,
  CONTROL_CHANGE,
  encodeMessage,
  getPulsePeriodMs,
  NOTE_ON,
  PROGRAM_CHANGE,
  START,
  STOP,
  type MidiMessage,
} from '../../src/midi/message';
import type { ScriptedMidi } from './scriptedMidi';

const LOG_LINE_COUNT = 8;
const CLOCK_TIMER_MS = 5;

/** Plugs the stand-in device in, sends messages from it, and shows what the app sends to it. */
export function MidiPanel({ midi }: { midi: ScriptedMidi }): ReactElement {
  const [log, setLog] = useState<MidiMessage[]>([]);
  const [clockBpm, setClockBpm] = useState(0);

  useEffect(
    () =>
      midi.watchOutput((messages) => setLog((old) => [...old, ...messages].slice(-LOG_LINE_COUNT))),
    [midi],
  );
  useEffect(() => (clockBpm > 0 ? startClock(midi, clockBpm) : undefined), [midi, clockBpm]);

  function sendMessage(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    const form = new FormData(event.currentTarget);
    const readField = (name: string): number => Number(form.get(name));
    const timestamp = performance.now();
    const bytes = encodeMessage({
      status: readField('status'),
      data1: readField('data1'),
      data2: readField('data2'),
      channel: readField('channel'),
      timestamp,
    });
    midi.playBytes(bytes, timestamp);
  }

  return (
    <form onSubmit={sendMessage}>
      <fieldset>
        <legend>MIDI stand-in</legend>
        <label>
          <input type="checkbox" onChange={({ target }) => midi.setPluggedIn(target.checked)} />
          Plugged in
        </label>
        <select name="status" aria-label="Message">
          <option value={NOTE_ON}>Note on</option>
          <option value={PROGRAM_CHANGE}>Program Change</option>
          <option value={CONTROL_CHANGE}>Control Change</option>
        </select>
        <label>
          Channel <input name="channel" type="number" min={1} max={16} defaultValue={1} />
        </label>
        <label>
          Number <input name="data1" type="number" min={0} max={127} defaultValue={55} />
        </label>
        <label>
          Value <input name="data2" type="number" min={0} max={127} defaultValue={127} />
        </label>
        <button>Send</button>
        <label>
          Clock BPM (0 is off){' '}
          <input
            type="number"
            min={0}
            max={999}
            value={clockBpm}
            onChange={({ target }) => setClockBpm(Number(target.value))}
          />
        </label>
        {Object.entries({ START, CONTINUE, STOP }).map(([name, status]) => (
          <button
            key={name}
            type="button"
            onClick={() => midi.playBytes([status], performance.now())}
          >
            Send {name}
          </button>
        ))}
        <pre aria-label="Stand-in output">{log.map(formatMessage).join('\n')}</pre>
      </fieldset>
    </form>
  );
}

/** Pulses carry exact timestamps, however late the timer is. Returns a function that stops them. */
function startClock(midi: ScriptedMidi, bpm: number): () => void {
  let nextTimestamp = performance.now();
  const timer = setInterval(() => {
    while (nextTimestamp <= performance.now()) {
      midi.playBytes([CLOCK], nextTimestamp);
      nextTimestamp += getPulsePeriodMs(bpm);
    }
  }, CLOCK_TIMER_MS);
  return () => clearInterval(timer);
}

function formatMessage(message: MidiMessage): string {
  const hexBytes = encodeMessage(message).map((byte) => byte.toString(16).padStart(2, '0'));
  return `${message.timestamp.toFixed(1)} ms  ${hexBytes.join(' ')}`;
}
