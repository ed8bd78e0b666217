import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readText(path: string) {
  return readFileSync(path, 'utf8');
}

/** Lists the files below `directory` whose path matches `pattern`. */
export function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((path) => join(directory, path).replaceAll('\\', '/'))
    .filter((path) => pattern.test(path));
}

/** Lists the first group of each match of the global `pattern`. */
export function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match[1]!);
}

export const MODULE_NAMES = listFiles('src/platform/phone/specs', /\.ts$/).flatMap((path) =>
  listMatches(readText(path), /TurboModuleRegistry\.\w+<Spec>\('(\w+)'\)/g),
);

export const [APP_URL_SCHEME] = listMatches(
  readText('src/platform/phone/phoneShareLinks.ts'),
  /APP_URL_SCHEME = '(\w+)'/g,
);
