// PLACEHOLDER
export interface CrashReporter {
  readonly isPlaceholder?: true;
}
