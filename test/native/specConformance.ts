import { allGenerators } from '@react-native/codegen/lib/generators/RNCodegen';
import { TypeScriptParser } from '@react-native/codegen/lib/parsers/typescript/parser';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { codegenConfig } from '../../package.json';

/** Method signatures without parameter names, and emitter names, both sorted. */
export interface ModuleMembers {
  methods: string[];
  emitters: string[];
}

export interface NativeSpec {
  /** The generated protocol or base class, such as `NativeMidiSpec`. */
  typeName: string;
  /** The name under which JavaScript requests the module. */
  moduleName: string;
  /** False if the spec allows a platform to lack the module. */
  isRequired: boolean;
  objectiveC: ModuleMembers;
  kotlin: ModuleMembers;
}

export interface NativeClass extends ModuleMembers {
  className: string;
  source: string;
}

const KOTLIN_TYPES_BY_JAVA_TYPE: Record<string, string> = { boolean: 'Boolean', double: 'Double' };

export function listSpecFileNames(): string[] {
  return readdirSync(codegenConfig.jsSrcsDir);
}

/** Runs React Native's codegen on one spec, and parses what it generates. */
export function generateSpec(fileName: string): NativeSpec {
  const path = join(codegenConfig.jsSrcsDir, fileName);
  const schema = new TypeScriptParser().parseFile(path);
  const { name, android } = codegenConfig;
  const generatorArguments = [name, schema, android.javaPackageName, true] as const;
  const header = allGenerators.generateModuleObjCpp(...generatorArguments).get(`${name}.h`)!;
  const javaClass = [...allGenerators.generateModuleJavaSpec(...generatorArguments).values()][0]!;
  return {
    typeName: `${basename(fileName, '.ts')}Spec`,
    moduleName: javaClass.match(/String NAME = "(\w+)"/)![1]!,
    isRequired: readFileSync(path, 'utf8').includes('getEnforcing'),
    objectiveC: {
      methods: parseObjectiveCMethods(header.match(/^@protocol[^]*?^@end/m)![0]),
      emitters: parseEmitters(header),
    },
    kotlin: { methods: parseAbstractJavaMethods(javaClass), emitters: parseEmitters(javaClass) },
  };
}

export function findObjectiveCClass({ typeName }: NativeSpec): NativeClass | null {
  const sources = readSources('ios/Modules', /\.(h|mm)$/);
  const declaration = new RegExp(`@interface (\\w+)[^<@]*<[^>]*\\b${typeName}\\b`);
  const className = sources.match(declaration)?.[1];
  if (!className) return null;
  const source = sources.match(new RegExp(`^@implementation ${className}\\b[^]*?^@end`, 'm'))![0];
  const methods = parseObjectiveCMethods(source);
  return { className, source, methods, emitters: parseEmitters(source) };
}

export function findKotlinClass({ typeName }: NativeSpec): NativeClass | null {
  const sources = readSources('android/app/src/main/java', /\.kt$/);
  const definition = new RegExp(`^class (\\w+)\\([^{]*\\b${typeName}\\([^]*?^}`, 'm');
  const [source, className] = sources.match(definition) ?? [];
  if (!source || !className) return null;
  const methods = parseKotlinOverrides(source);
  return { className, source, methods, emitters: parseEmitters(source) };
}

/** One C++ class serves both platforms, and its compiler checks it against the spec. */
export function hasCppClass({ typeName }: NativeSpec): boolean {
  return readSources('native', /\.h(pp)?$/).includes(typeName.replace(/Spec$/, 'CxxSpec<'));
}

/** Gives `(void)send:(NSString*)at:(double)` for `- (void)send:(NSString *)name at:(double)time`. */
export function parseObjectiveCMethods(source: string): string[] {
  return [...source.matchAll(/^- (\([^;{]+)[;{]/gm)]
    .map(([, signature]) =>
      signature!
        .replace(/\b(_Nonnull|_Nullable|nonnull|nullable)\b|<[^()]*>/g, '')
        .replace(/(:\s*\([^)]*\))\s*\w+/g, '$1')
        .replace(/\s/g, ''),
    )
    .sort();
}

/** Gives `send(String, Double): Unit` for `override fun send(name: String, time: Double)`. */
function parseKotlinOverrides(source: string): string[] {
  return [...source.matchAll(/override fun (\w+)\(([^)]*)\)(?:: (\w+))?/g)]
    .map(([, name, parameters, returnType = 'Unit']) => {
      const types = [...parameters!.matchAll(/: (\w+)/g)].map(([, type]) => type!);
      return formatKotlinMethod(name!, types, returnType);
    })
    .sort();
}

function parseAbstractJavaMethods(source: string): string[] {
  const toKotlinType = (type: string): string => KOTLIN_TYPES_BY_JAVA_TYPE[type] ?? type;
  return [...source.matchAll(/public abstract (?:@\w+ )?(\w+) (\w+)\(([^)]*)\);/g)]
    .map(([, returnType, name, parameters]) => {
      const types = [...parameters!.matchAll(/(\w+) \w+(?:,|$)/g)].map(([, type]) => type!);
      const kotlinReturnType = returnType === 'void' ? 'Unit' : toKotlinType(returnType!);
      return formatKotlinMethod(name!, types.map(toKotlinType), kotlinReturnType);
    })
    .sort();
}

function formatKotlinMethod(name: string, parameterTypes: string[], returnType: string): string {
  return `${name}(${parameterTypes.join(', ')}): ${returnType}`;
}

function parseEmitters(source: string): string[] {
  return [...new Set(source.match(/\bemitOn\w+/g))].sort();
}

/** Concatenates the files under `directory` whose paths match `pathPattern`, without line comments. */
function readSources(directory: string, pathPattern: RegExp): string {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => pathPattern.test(path))
    .map((path) => readFileSync(join(directory, path), 'utf8'))
    .join('\n')
    .replace(/^\s*\/\/.*$/gm, '');
}
