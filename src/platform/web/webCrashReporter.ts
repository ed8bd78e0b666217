// PLACEHOLDER
import type { CrashReporter } from '../../ports/crashReporter';

export function createWebCrashReporter(): CrashReporter | null {
  return null;
}
