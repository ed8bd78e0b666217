import { parse as parseProject } from '@bacons/xcode/json';
import { existsSync } from 'node:fs';
import { posix } from 'node:path';
import { parse as parsePlist } from 'plist';
import { expect, test } from 'vitest';
import {
  APP_URL_SCHEME,
  listFiles,
  listMatches,
  MODULE_NAMES,
  readText,
} from './support/projectFiles';

const APP_DIRECTORY = 'ios/BrazilianDrumMachine';
const ENTITLEMENTS_PATH = 'BrazilianDrumMachine/BrazilianDrumMachine.entitlements';
const ANDROID_ONLY_MODULE_NAMES = ['BackgroundPlayback'];

const objectsById: Record<string, any> = parseProject(
  readText(`${APP_DIRECTORY}.xcodeproj/project.pbxproj`),
).objects!;
const objects = Object.values(objectsById);
const info: any = parsePlist(readText(`${APP_DIRECTORY}/Info.plist`));
const podspec = readText('ios/Modules/AppModules.podspec');
const objectiveCSource = [...listFiles('ios/Modules', /\.(h|mm)$/), ...listFiles('native', /\.mm$/)]
  .map(readText)
  .join('\n');

function listPhasePaths(phaseType: string): string[] {
  const phase = objects.find(({ isa }) => isa === phaseType);
  return phase.files
    .map((buildFileId: string) => objectsById[objectsById[buildFileId].fileRef])
    .flatMap((file: any) => file.children?.map((id: string) => objectsById[id]) ?? [file])
    .map(({ path }: any) => posix.join('ios', path));
}

test('the app target compiles exactly the Swift files', () => {
  const swiftPaths = [APP_DIRECTORY, 'ios/Modules'].flatMap((path) => listFiles(path, /\.swift$/));
  expect(listPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(swiftPaths.sort());
});

test('the app target bundles every resource', () => {
  const resourcePaths = listFiles(APP_DIRECTORY, /\.(storyboard|strings|xcassets|xcprivacy)$/);
  expect(listPhasePaths('PBXResourcesBuildPhase').sort()).toEqual(
    [...resourcePaths, 'sentry.options.json'].sort(),
  );
});

test('the app target runs the script that bundles the samples', () => {
  const { buildPhases } = objects.find(({ isa }) => isa === 'PBXNativeTarget');
  const scripts = buildPhases.map((id: string) => objectsById[id].shellScript);
  expect(scripts).toContainEqual(expect.stringContaining('bundle-samples.sh'));
});

test('the local pod compiles every other file in ios/Modules', () => {
  const [extensionList] = listMatches(podspec, /source_files = '\*\*\/\*\.\{(.+)\}'/g);
  const knownExtensions = [...extensionList!.split(','), 'swift', 'podspec'];
  const paths = listFiles('ios/Modules', /\w\.\w+$/);
  expect(paths.filter((path) => !knownExtensions.includes(path.split('.').pop()!))).toEqual([]);
});

test('the local pod links each system framework that it imports', () => {
  const podOrImplicitNames = ['AppSpecs', 'Foundation', 'React', 'ReactCommon'];
  const importedNames = listMatches(objectiveCSource, /#import <([A-Z]\w+)\//g);
  for (const name of importedNames.filter((name) => !podOrImplicitNames.includes(name)))
    expect(podspec).toContain(`'${name}'`);
});

test('the Podfile declares every podspec', () => {
  const podspecPaths = ['ios/Modules', 'native'].flatMap((path) => listFiles(path, /\.podspec$/));
  expect(listMatches(readText('ios/Podfile'), /^ +pod '(\w+)'/gm).sort()).toEqual(
    podspecPaths.map((path) => posix.basename(path, '.podspec')).sort(),
  );
});

test.each(MODULE_NAMES.filter((name) => !ANDROID_ONLY_MODULE_NAMES.includes(name)))(
  'module %s is registered with a class that exists',
  (moduleName) => {
    const { modulesProvider } = JSON.parse(readText('package.json')).codegenConfig.ios;
    const classNames = listMatches(objectiveCSource, /@implementation (\w+)/g);
    expect(classNames).toContain(modulesProvider[moduleName]);
  },
);

test("the audio component in Info.plist equals the source's", () => {
  const findValue = (pattern: RegExp) => listMatches(objectiveCSource, pattern)[0];
  const typeCodes: Record<string, string> = { kAudioUnitType_RemoteGenerator: 'aurg' };
  expect(info.AudioComponents).toEqual([
    {
      type: typeCodes[findValue(/\.componentType = (\w+)/g)!],
      subtype: findValue(/\.componentSubType = '(.{4})'/g),
      manufacturer: findValue(/\.componentManufacturer = '(.{4})'/g),
      name: findValue(/kComponentName = @"(.+)"/g),
      version: Number(findValue(/kComponentVersion = (\d+)/g)),
    },
  ]);
});

test('the engine property that is observed for rebinding is still set through its setter', () => {
  const [keyPath] = listMatches(objectiveCSource, /kEngineKeyPath = @"(\w+)"/g);
  const library = 'node_modules/react-native-audio-api/ios/audioapi/ios/system/AudioEngine.mm';
  expect(readText(library)).toContain(`self.${keyPath} = [[AVAudioEngine alloc] init]`);
});

test("the audio library declares each method that is called on its engine's owner", () => {
  const header = 'node_modules/react-native-audio-api/ios/audioapi/ios/system/AudioEngine.h';
  const declaredMethods = listMatches(readText(header), /^- \(\w+\)(\w+);/gm);
  const calledMethods = listMatches(objectiveCSource, /\[_engineOwner (\w+)\]/g);
  expect(calledMethods).not.toHaveLength(0);
  expect(declaredMethods).toEqual(expect.arrayContaining(calledMethods));
});

test('URL schemes serve share links and Audiobus', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
    APP_URL_SCHEME,
    expect.stringMatching(/\$\(MARKETING_VERSION\)\.audiobus$/),
  ]);
});

test('audio may run in the background', () => {
  expect(info.UIBackgroundModes).toContain('audio');
});

test('each Bonjour service that the source browses is declared', () => {
  expect(info.NSBonjourServices).toEqual(listMatches(objectiveCSource, /"(_[\w-]+\._\w+)"/g));
});

test('both configurations sign with the multicast and Inter-App Audio entitlements', () => {
  const paths = objects.flatMap(({ buildSettings }) => buildSettings?.CODE_SIGN_ENTITLEMENTS ?? []);
  expect(paths).toEqual([ENTITLEMENTS_PATH, ENTITLEMENTS_PATH]);
  expect(parsePlist(readText(`ios/${ENTITLEMENTS_PATH}`))).toEqual({
    'com.apple.developer.networking.multicast': true,
    'inter-app-audio': true,
  });
});

test.each(['NSBluetoothAlwaysUsageDescription', 'NSLocalNetworkUsageDescription'])(
  '%s is declared in English and Portuguese',
  (key) => {
    const readStrings = (locale: string) =>
      readText(`${APP_DIRECTORY}/${locale}.lproj/InfoPlist.strings`);
    expect(readStrings('en')).toContain(`"${key}" = "${info[key]}";`);
    expect(readStrings('pt-BR')).toMatch(new RegExp(`^"${key}" = ".+";$`, 'm'));
  },
);

test('the privacy manifest gives a reason for reading the boot time and file dates', () => {
  const manifest: any = parsePlist(readText(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`));
  const apiTypes = manifest.NSPrivacyAccessedAPITypes.map(
    (api: any) => api.NSPrivacyAccessedAPIType,
  );
  expect(apiTypes).toContain('NSPrivacyAccessedAPICategorySystemBootTime');
  expect(apiTypes).toContain('NSPrivacyAccessedAPICategoryFileTimestamp');
});

test.each(listFiles(APP_DIRECTORY, /set\/Contents\.json$/))('%s has its images', (path) => {
  for (const { filename } of JSON.parse(readText(path)).images)
    expect(existsSync(posix.join(path, '..', filename))).toBe(true);
});
