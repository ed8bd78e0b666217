export interface OfflineStatus {
  /** In `ready` and `updateWaiting`, the running version is stored whole. */
  state:
    | 'checking'
    | 'unavailable'
    | 'downloading'
    | 'interrupted'
    | 'storageFull'
    | 'ready'
    | 'updateWaiting';
  /** The share of the files that is stored, from 0 to 100. It applies to `downloading`. */
  percent: number;
  /** True once the browser has promised not to evict the app's data. */
  isPersistent: boolean;
}

/** Keeps a copy of the app and of every sample, on a platform that loads them from a server. */
export interface OfflineCache {
  /** Begins the download when the app has finished its own loading. Call it once. */
  start(onChange: (change: Partial<OfflineStatus>) => void): void;
  /** Continues with the files that are not stored yet. */
  resumeDownload(): void;
  /** Some browsers show a permission prompt. */
  requestPersistence(): void;
  /** Resolves to true once the waiting version is active, or false if another window is open. */
  activateUpdate(): Promise<boolean>;
  restartApp(): void;
}
