import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { onTestFailed, onTestFinished } from 'vitest';
import { assertLoopbackOnly } from './loopbackGuard';

export const BUILD_DIRECTORY = 'generated/link';

/** Starts a program that is killed, and waited for, when the current test ends. */
export function startProgram(command: string, args: string[], onLine?: (line: string) => void) {
  assertLoopbackOnly();
  const child = spawn(command, args);
  const exited = once(child, 'exit');
  createInterface({ input: child.stdout }).on('line', (line) => onLine?.(line));
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  onTestFailed(() => console.error(`Standard error of ${command}:\n${errorOutput}`));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
  });
  return { child, exited };
}
