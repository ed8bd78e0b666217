/** Builds each release bundle, compiles the phone ones with Hermes, and checks their sources. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, resolve } from 'node:path';

const OUTPUT_DIRECTORY = 'generated/bundles';
const DEVELOPMENT_SOURCE = /^(bench|dev|test|tools)[\\/]/;
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** Metro writes an index map with one section for each module. */
type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

function listSources(map: SourceMap): string[] {
  return 'sections' in map
    ? map.sections.flatMap((section) => listSources(section.map))
    : map.sources;
}

function runCommand(commandLine: string): void {
  const [command, ...args] = commandLine.split(' ');
  execFileSync(command!, args, { stdio: 'inherit' });
}

function assertReleaseSources(sourceMapPath: string): void {
  const sources = listSources(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  const developmentSources = sources
    .map((source) => relative('.', resolve(dirname(sourceMapPath), source)))
    .filter((path) => DEVELOPMENT_SOURCE.test(path));
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} has development sources: ${developmentSources.join(', ')}`);
  }
  console.log(`${sourceMapPath}: ${sources.length} release sources`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
  runCommand(
    `react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js ` +
      `--bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`,
  );
  runCommand(`${hermesc} -w -O -emit-binary -out ${bundlePath}.hbc ${bundlePath}`);
  assertReleaseSources(`${bundlePath}.map`);
}

runCommand(
  `vite build web --config vite.config.mts --sourcemap --logLevel warn --outDir ../${OUTPUT_DIRECTORY}/web`,
);
const assetDirectory = join(OUTPUT_DIRECTORY, 'web/assets');
for (const name of readdirSync(assetDirectory)) {
  if (name.endsWith('.js.map')) assertReleaseSources(join(assetDirectory, name));
}
