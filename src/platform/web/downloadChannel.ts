/** What an installing service worker broadcasts to the app's pages. */
export interface DownloadReport {
  /** The share of the files that is stored, as an integer from 0 to 100. */
  percent: number;
  isStorageFull: boolean;
}

/** The name includes the app's directory, because one origin can host several copies of the app. */
export function openDownloadChannel(): BroadcastChannel {
  return new BroadcastChannel(`download ${new URL('.', location.href)}`);
}
