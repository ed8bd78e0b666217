import { describe, expect, test } from 'vitest';
import { codegenConfig } from '../../package.json';
import {
  findKotlinClass,
  findObjectiveCClass,
  generateSpec,
  hasCppClass,
  listSpecFileNames,
} from './specConformance';

const specs = listSpecFileNames()
  .map(generateSpec)
  .filter((spec) => !hasCppClass(spec));

describe.each(specs)('$typeName', (spec) => {
  const objectiveCClass = findObjectiveCClass(spec);
  const implementations = [
    { language: 'Objective-C++', generated: spec.objectiveC, actual: objectiveCClass },
    { language: 'Kotlin', generated: spec.kotlin, actual: findKotlinClass(spec) },
  ].filter(({ actual }) => actual !== null);

  test('is implemented on both platforms, or on one if it is optional', () => {
    expect(implementations.length).toBeGreaterThanOrEqual(spec.isRequired ? 2 : 1);
  });

  test('has a module provider that names its Objective-C++ class, if it has one', () => {
    const providers: Record<string, string> = codegenConfig.ios.modulesProvider;
    expect(providers[spec.moduleName]).toBe(objectiveCClass?.className);
  });

  test.each(implementations)('has every generated method in $language', ({ generated, actual }) => {
    expect(generated.methods).not.toEqual([]);
    expect(actual!.methods).toEqual(expect.arrayContaining(generated.methods));
  });

  test('emits each generated event on at least one platform, and no other event', () => {
    const emitters = implementations.flatMap(({ actual }) => actual!.emitters);
    expect(new Set(emitters)).toEqual(new Set(spec.kotlin.emitters));
  });
});
