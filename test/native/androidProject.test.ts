import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { posix } from 'node:path';
import { expect, test } from 'vitest';
import {
  APP_URL_SCHEME,
  listFiles,
  listMatches,
  MODULE_NAMES,
  readText,
} from './support/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const PACKAGE_DIRECTORY = `${MAIN_DIRECTORY}/java/com/braziliandrummachine`;

const kotlinPaths = listFiles(PACKAGE_DIRECTORY, /\.kt$/);
const kotlinSource = kotlinPaths.map(readText).join('\n');
const xmlPaths = listFiles(MAIN_DIRECTORY, /\.xml$/);
const { manifest } = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
}).parse(readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`));
const { application } = manifest;

test('every XML file is well-formed', () => {
  expect(xmlPaths.filter((path) => XMLValidator.validate(readText(path)) !== true)).toEqual([]);
});

test('each Kotlin file declares the package of its directory', () => {
  for (const path of kotlinPaths) {
    const packageName = posix.relative(`${MAIN_DIRECTORY}/java`, posix.dirname(path));
    expect(readText(path)).toContain(`package ${packageName.replaceAll('/', '.')}\n`);
  }
});

test.each(MODULE_NAMES.filter((name) => name !== 'Link'))(
  'module %s is registered with the class that extends its spec',
  (moduleName) => {
    const specName = `Native${moduleName}Spec`;
    const classPattern = new RegExp(`class (\\w+)\\([^)]*\\) :\\s+${specName}\\(`, 'g');
    const [className] = listMatches(kotlinSource, classPattern);
    expect(readText(`${PACKAGE_DIRECTORY}/AppModulesPackage.kt`)).toContain(
      `${specName}.NAME to ::${className},`,
    );
  },
);

test("the application adds the app's package", () => {
  expect(readText(`${PACKAGE_DIRECTORY}/MainApplication.kt`)).toContain('AppModulesPackage()');
});

test("Gradle builds every C++ file of Link's module, including its registration", () => {
  const [cmakePath] = listMatches(readText('android/app/build.gradle'), /path "(.+\.txt)"/g);
  const cmakeSource = readText(`android/app/${cmakePath}`) + readText('native/link/CMakeLists.txt');
  for (const path of listFiles('native/link', /\/(android|core|module)\/.+\.cpp$/))
    expect(cmakeSource).toContain(posix.relative('native/link', path));
});

test('the manifest declares exactly the services in the source', () => {
  const sourcePaths = kotlinPaths.filter((path) => /class \w+ : \w*Service\(/.test(readText(path)));
  const declaredPaths = application.service.map(
    ({ name }: any) => `${PACKAGE_DIRECTORY}${name.replaceAll('.', '/')}.kt`,
  );
  expect(declaredPaths.sort()).toEqual(sourcePaths.sort());
});

test('the manifest declares exactly the permissions of Link and background audio', () => {
  const permissions = manifest['uses-permission'].filter(({ node }: any) => node !== 'remove');
  expect(permissions.map(({ name }: any) => name).sort()).toEqual([
    'android.permission.ACCESS_LOCAL_NETWORK',
    'android.permission.CHANGE_WIFI_MULTICAST_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.INTERNET',
    'android.permission.WAKE_LOCK',
  ]);
});

test('the playback service is a private media playback service', () => {
  expect(application.service).toContainEqual({
    name: '.audio.PlaybackService',
    exported: 'false',
    foregroundServiceType: 'mediaPlayback',
  });
});

test('other apps may capture the output', () => {
  expect(application.allowAudioPlaybackCapture).toBe('true');
});

test('the activity opens share links', () => {
  const schemes = application.activity['intent-filter'].map(({ data }: any) => data?.scheme);
  expect(schemes).toContain(APP_URL_SCHEME);
});

test('the headless task that Kotlin starts is registered in the entry point', () => {
  const [taskKey] = listMatches(kotlinSource, /HEADLESS_TASK_KEY = "(\w+)"/g);
  expect(readText('index.js')).toContain(`registerHeadlessTask('${taskKey}'`);
});

test('every resource that is referenced exists', () => {
  const xmlSource = xmlPaths.map(readText).join('\n');
  const references = [
    // Names that start with abc_ belong to AppCompat.
    ...listMatches(xmlSource, /"@(\w+\/(?!abc_)\w+)"/g),
    ...listMatches(kotlinSource, /\bR\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
  ];
  const fileResources = listFiles(`${MAIN_DIRECTORY}/res`, /\.\w+$/).map((path) =>
    path.replace(/.*\/res\/([a-z]+).*\/(\w+)\.\w+$/, '$1/$2'),
  );
  const valueResources = [...xmlSource.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
    ([, type, name]) => `${type}/${name}`,
  );
  expect([...fileResources, ...valueResources]).toEqual(expect.arrayContaining(references));
});

test('every translatable string has a Portuguese version', () => {
  const listNames = (directory: string) =>
    listMatches(readText(`${MAIN_DIRECTORY}/res/${directory}/strings.xml`), /name="(\w+)">/g);
  expect(listNames('values-pt')).toEqual(listNames('values'));
});
