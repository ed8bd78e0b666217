import {
  CachesDirectoryPath,
  exists,
  readDir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { createEventEnvelope, type Event, type Transport } from '@sentry/core';

/** CrashReports.swift and CrashReports.kt write each native event here as one JSON file. */
const CRASH_DIRECTORY = `${CachesDirectoryPath}/native-crashes`;

/** Moves native crashes to `transport`, so that the rules for JavaScript errors apply to them. */
export async function importNativeCrashes(transport: Transport): Promise<void> {
  if (!(await exists(CRASH_DIRECTORY))) return;
  const files = (await readDir(CRASH_DIRECTORY)).filter(({ name }) => name.endsWith('.json'));
  for (const { path } of files) {
    try {
      const event: Event = JSON.parse(await readFile(path));
      await transport.send(createEventEnvelope(event));
    } catch {
      // A damaged file is deleted like the others, so that it is read only once.
    }
    await unlink(path);
  }
}
