import { execFileSync } from 'node:child_process';
import { EventEmitter } from 'node:events';
import { closeSync, mkdtempSync, openSync, readSync, rmSync, writeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { SimulatedPermission } from '../../../dev/link/simulatedPermission';
import type { LinkSession, LinkSnapshot } from '../../../src/ports/linkSession';
import { BUILD_DIRECTORY, startProgram } from './startProgram';

/** Below PIPE_BUF, so a response arrives in one read. */
const MAX_RESPONSE_BYTES = 512;

/** The real C++ core in a child process. Calls block on a FIFO, so they are synchronous as in JSI. */
export function startCoreLinkSession(): LinkSession {
  const directory = mkdtempSync(join(tmpdir(), 'link-core-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const requestPath = join(directory, 'requests');
  const responsePath = join(directory, 'responses');
  execFileSync('mkfifo', [requestPath, responsePath]);

  const events = new EventEmitter();
  startProgram(`${BUILD_DIRECTORY}/link_core_server`, [requestPath, responsePath], (line) => {
    const [name, value] = line.split(' ');
    events.emit(name!, Number(value));
  });
  const requests = openSync(requestPath, 'w');
  const responses = openSync(responsePath, 'r');
  onTestFinished(() => {
    events.removeAllListeners();
    closeSync(requests);
    closeSync(responses);
  });

  function callCore(method: string, ...args: number[]): unknown {
    writeSync(requests, `${method} ${args.join(' ')}\n`);
    const buffer = Buffer.alloc(MAX_RESPONSE_BYTES);
    return JSON.parse(buffer.toString('utf8', 0, readSync(responses, buffer)));
  }

  return {
    permission: new SimulatedPermission(),
    setEnabled: (isEnabled) => callCore('setEnabled', Number(isEnabled)),
    setTempo: (bpm) => callCore('setTempo', bpm),
    proposeTimeline: (...args) => callCore('proposeTimeline', ...args),
    captureSnapshot: (quantum) => callCore('captureSnapshot', quantum) as LinkSnapshot,
    addPeerCountListener: (listener) => events.on('peerCount', listener),
    addTempoListener: (listener) => events.on('tempo', listener),
  };
}
