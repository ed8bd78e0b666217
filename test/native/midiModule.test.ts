import { XMLParser } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import {
  findKotlinClass,
  findObjectiveCClass,
  generateSpec,
  parseObjectiveCMethods,
} from './specConformance';

const ANDROID_DIRECTORY = 'android/app/src/main';
const spec = generateSpec('NativeMidi.ts');

test('the Objective-C++ module defines no spec method that codegen does not generate', () => {
  const sections = findObjectiveCClass(spec)!.source.split('#pragma mark - ');
  const specSection = sections.find((section) => section.startsWith(spec.typeName))!;
  expect(parseObjectiveCMethods(specSection)).toEqual(spec.objectiveC.methods);
});

test('the Kotlin module overrides only the generated methods and invalidate', () => {
  const expected = [...spec.kotlin.methods, 'invalidate(): Unit'].sort();
  expect(findKotlinClass(spec)!.methods).toEqual(expected);
});

test('each module emits exactly the generated events', () => {
  expect(findObjectiveCClass(spec)!.emitters).toEqual(spec.objectiveC.emitters);
  expect(findKotlinClass(spec)!.emitters).toEqual(spec.kotlin.emitters);
});

test('the Android service recognises its own device by the product that it declares', () => {
  const deviceInfo = readFileSync(`${ANDROID_DIRECTORY}/res/xml/midi_device_info.xml`, 'utf8');
  const { device } = new XMLParser({ ignoreAttributes: false }).parse(deviceInfo).devices;
  const servicePath = `${ANDROID_DIRECTORY}/java/com/braziliandrummachine/midi/VirtualMidiService.kt`;
  expect(readFileSync(servicePath, 'utf8')).toContain(`PRODUCT = "${device['@_product']}"`);
});
