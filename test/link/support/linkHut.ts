import { spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import type { LinkPeer } from './linkContract';
import { BUILD_DIRECTORY, startProgram } from './startProgram';

/** The older of two sessions wins only if their ages differ by 500 ms. Otherwise an id decides. */
const SESSION_AGE_MARGIN_MS = 1500;
/** LinkHut clicks at 1568 Hz on a bar line and at 1109 Hz on the other beats. */
const MIN_ACCENT_FREQUENCY = 1350;

const KEYS = { toggleLink: 'a', togglePlayback: ' ', raiseTempo: 'e', quit: 'q' };

export interface LinkHut extends LinkPeer {
  /** Starts the metronome. The array receives the host time of each accented click as it sounds. */
  recordBarLines(): number[];
  /** Ends the process without a goodbye message, as a lost connection does. */
  kill(): void;
}

export function waitForSessionToAge() {
  return sleep(SESSION_AGE_MARGIN_MS);
}

/**
 * LinkHut needs an audio server. In synchronous mode JACK skips no client on a loaded machine, but
 * stalls for seconds after one is killed, so each test has its own server.
 */
async function startJackServer() {
  startProgram('jackd', '--no-realtime --sync -d dummy --rate 48000 --period 1024'.split(' '));
  await expect.poll(() => spawnSync('jack_lsp').status).toBe(0);
}

/** Starts Ableton's example app at 120 BPM with a four-beat quantum, and enables Link in it. */
export async function startLinkHut(): Promise<LinkHut> {
  await startJackServer();
  // A status line is "enabled | peers | quantum | start stop sync | tempo | beats | metronome".
  let statusFields: string[] = [];
  const { child, exited } = startProgram('LinkHut', [], (line) => {
    const fields = line.split('|').map((field) => field.trim());
    if (fields.length === 7) statusFields = fields;
  });
  await expect.poll(() => statusFields[0]).toBe('no');
  child.stdin.write(KEYS.toggleLink);
  await expect.poll(() => statusFields[0]).toBe('yes');

  return {
    readTempo: () => Number(statusFields[4]),
    raiseTempo: () => child.stdin.write(KEYS.raiseTempo),
    async leave() {
      child.stdin.write(KEYS.toggleLink);
      await expect.poll(() => statusFields[0]).toBe('no');
      child.stdin.write(KEYS.quit);
      await exited;
    },
    kill: () => child.kill('SIGKILL'),
    recordBarLines() {
      const barLineTimes: number[] = [];
      startProgram(`${BUILD_DIRECTORY}/click_recorder`, ['LinkHut:out_1'], (line) => {
        const [time, frequency] = line.split(' ').map(Number);
        if (frequency! >= MIN_ACCENT_FREQUENCY) barLineTimes.push(time!);
      });
      child.stdin.write(KEYS.togglePlayback);
      return barLineTimes;
    },
  };
}
