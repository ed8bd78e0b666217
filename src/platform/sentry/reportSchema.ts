import * as v from 'valibot';
import { ERROR_SOURCES } from '../../ports/crashReporter';

export const BREADCRUMB_CATEGORY = 'transport';

/** A field that is omitted when it is missing or invalid. */
function allowField<Schema extends v.GenericSchema>(
  schema: Schema,
): v.SchemaWithFallback<v.OptionalSchema<Schema, undefined>, undefined> {
  return v.fallback(v.optional(schema), undefined);
}

/** A list whose invalid items are omitted. */
function allowItems<Item>(
  schema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(allowField(schema)),
    v.transform((items) => items.filter((item) => item !== undefined)),
  );
}

const string = allowField(v.string());
const number = allowField(v.number());
const boolean = allowField(v.boolean());
const identifier = allowField(v.pipe(v.string(), v.regex(/^[\w-]+$/)));

/** Seconds since the Unix epoch. The Android SDK writes ISO 8601 instead. */
const timestampSchema = v.pipe(
  v.union([v.number(), v.string()]),
  v.transform((time) => (typeof time === 'string' ? Date.parse(time) / 1000 : time)),
  v.finite(),
);

const frameSchema = v.object({
  filename: string,
  function: string,
  lineno: number,
  colno: number,
  in_app: boolean,
  module: string,
  package: string,
  platform: string,
  instruction_addr: string,
  image_addr: string,
  symbol_addr: string,
  addr_mode: string,
});

const stacktraceSchema = allowField(v.object({ frames: allowItems(frameSchema) }));

const exceptionSchema = v.object({
  type: string,
  value: string,
  module: string,
  thread_id: number,
  stacktrace: stacktraceSchema,
  mechanism: allowField(v.object({ type: v.string(), handled: boolean, synthetic: boolean })),
});

const threadSchema = v.object({
  id: number,
  crashed: boolean,
  current: boolean,
  main: boolean,
  stacktrace: stacktraceSchema,
});

const debugImageSchema = v.object({
  type: v.string(),
  uuid: string,
  debug_id: string,
  code_id: string,
  code_file: string,
  arch: string,
  image_addr: string,
  image_vmaddr: string,
  image_size: number,
});

const breadcrumbSchema = v.object({
  category: v.literal(BREADCRUMB_CATEGORY),
  timestamp: timestampSchema,
  data: v.object({ state: identifier, bpm: number, isSong: boolean, isFollowing: boolean }),
});

/**
 * The allow-list of Sentry event fields, for the JavaScript and native SDKs. Parsing removes every
 * other field.
 */
export const reportSchema = v.object({
  event_id: v.string(),
  timestamp: timestampSchema,
  platform: string,
  level: string,
  release: string,
  dist: string,
  environment: string,
  sdk: allowField(v.object({ name: v.string(), version: v.string() })),
  tags: allowField(
    v.object({ source: allowField(v.picklist(ERROR_SOURCES)), soundId: identifier }),
  ),
  exception: v.object({ values: allowItems(exceptionSchema) }),
  threads: allowField(v.object({ values: allowItems(threadSchema) })),
  debug_meta: allowField(v.object({ images: allowItems(debugImageSchema) })),
  breadcrumbs: allowField(allowItems(breadcrumbSchema)),
  contexts: allowField(
    v.object({
      os: allowField(v.object({ name: string, version: string })),
      device: allowField(v.object({ manufacturer: string, model: string, arch: string })),
    }),
  ),
  request: allowField(v.object({ headers: v.object({ 'User-Agent': string }) })),
});

export type Report = v.InferOutput<typeof reportSchema>;
export type ReportException = v.InferOutput<typeof exceptionSchema>;
export type ReportFrame = v.InferOutput<typeof frameSchema>;
