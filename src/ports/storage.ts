export interface KeyValueStorage {
  /** False when the platform keeps values in memory only. */
  readonly isPersistent: boolean;
  getAllKeys(): string[];
  getString(key: string): string | undefined;
  /** Throws when storage is full, and leaves the previous value unchanged. */
  set(key: string, value: string): void;
  remove(key: string): void;
  /** Reports keys written by another instance of the app, such as a second browser tab. */
  addExternalChangeListener?(listener: (key: string) => void): void;
}
