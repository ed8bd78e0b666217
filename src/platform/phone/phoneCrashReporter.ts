// PLACEHOLDER
import type { CrashReporter } from '../../ports/crashReporter';

export function createPhoneCrashReporter(): CrashReporter | null {
  return null;
}
