import * as v from 'valibot';
import { reportSchema, type Report, type ReportException, type ReportFrame } from './reportSchema';

const REMOVED_MESSAGE = '[message removed]';

/** Messages quote their input, so a report holds only the first of these that a message contains. */
const MESSAGE_PHRASES = [
  'Cannot read properties of undefined',
  'Cannot read properties of null',
  'Cannot read property',
  'Cannot convert undefined',
  'undefined is not an object',
  'is not a function',
  'is not iterable',
  'is not defined',
  'is not valid JSON',
  'JSON Parse error',
  'Maximum call stack size exceeded',
  'Maximum update depth exceeded',
  'dynamically imported module',
  'Minified React error',
  'Unable to decode audio data',
  'Failed to execute',
  'Invalid type',
  'Invalid length',
];

const ERROR_TYPE = /^\w*(Error|Exception)$/;
const SCRIPT_NAME = /\/([\w.-]+\.(?:[cm]?[jt]sx?|bundle|jsbundle))$/;

/** Returns the parts of a Sentry event that cannot hold a user's text, or null if it is no error. */
export function scrubEvent(event: unknown): Report | null {
  const result = v.safeParse(reportSchema, event);
  if (!result.success) return null;
  const report = result.output;
  const exceptions = report.exception.values.map((exception) => ({
    ...(report.platform === 'javascript' ? scrubScriptException(exception) : exception),
    value: MESSAGE_PHRASES.find((phrase) => exception.value?.includes(phrase)) ?? REMOVED_MESSAGE,
  }));
  return {
    ...report,
    exception: { values: exceptions },
    // The frames of a JavaScript thread would bypass `scrubScriptException`.
    threads: report.platform === 'javascript' ? undefined : report.threads,
  };
}

/** Unlike a native stack, a JavaScript stack is parsed from text that begins with the message. */
function scrubScriptException(exception: ReportException): ReportException {
  const { type = '', value: message = '', stacktrace } = exception;
  const frames = stacktrace?.frames
    .map(removeUrlParameters)
    .filter((frame) => isScriptFrame(frame, message));
  return {
    ...exception,
    type: ERROR_TYPE.test(type) ? type : 'Error',
    stacktrace: frames?.length ? { frames } : undefined,
  };
}

/** A frame's file can be the page itself, and the fragment of a share link holds a rhythm. */
function removeUrlParameters(frame: ReportFrame): ReportFrame {
  return { ...frame, filename: frame.filename?.replace(/[?#].*/, '') };
}

/** False for a frame that the SDK has parsed from a line of a multi-line `message`. */
function isScriptFrame({ filename = '' }: ReportFrame, message: string): boolean {
  const scriptName = SCRIPT_NAME.exec(filename)?.[1];
  return scriptName !== undefined && !message.includes(scriptName);
}
