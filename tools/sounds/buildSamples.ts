import { mkdir, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { lock } from 'proper-lockfile';
import { SOUNDS } from '../../src/library/sounds/catalog';
import { hashInputs, isCacheValid, removeStaleFiles, SAMPLE_CACHE } from './sampleCache';
import type { WriteSoundTask } from './writeSound';

const MAX_THREAD_COUNT = 8;
/** Waits up to ten minutes for another process that is rendering. */
const LOCK_RETRIES = { retries: 1200, factor: 1, minTimeout: 500 };

async function renderAllSounds(sampleDirectory: string): Promise<void> {
  // Loaded on demand, because nearly every run finds the cache valid.
  const { Piscina } = await import('piscina');
  const { SingleBar } = await import('cli-progress');
  const pool = new Piscina<WriteSoundTask, void>({
    filename: path.join(__dirname, 'worker.cjs'),
    maxThreads: Math.min(MAX_THREAD_COUNT, availableParallelism()),
    execArgv: [],
  });
  const progressBar = new SingleBar({
    format: 'Rendering sounds {bar} {value}/{total}',
    stream: process.stderr,
    noTTYOutput: true,
    notTTYSchedule: 5000,
  });
  progressBar.start(SOUNDS.length, 0);
  try {
    await Promise.all(
      SOUNDS.map(async (sound) => {
        await pool.run({ sound, sampleDirectory });
        progressBar.increment();
      }),
    );
  } finally {
    progressBar.stop();
    await pool.close({ force: true });
  }
}

async function buildSamples(): Promise<void> {
  const { sampleDirectory, stampPath } = SAMPLE_CACHE;
  const inputHash = hashInputs(SOUNDS);
  if (isCacheValid(SAMPLE_CACHE, SOUNDS, inputHash)) return;

  await mkdir(sampleDirectory, { recursive: true });
  const releaseLock = await lock(stampPath, { realpath: false, retries: LOCK_RETRIES });
  try {
    // The previous holder of the lock may have rendered the same inputs.
    if (isCacheValid(SAMPLE_CACHE, SOUNDS, inputHash)) return;
    await rm(stampPath, { force: true });
    await renderAllSounds(sampleDirectory);
    removeStaleFiles(SAMPLE_CACHE, SOUNDS);
    await writeFile(stampPath, inputHash);
  } finally {
    await releaseLock();
  }
}

buildSamples().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
