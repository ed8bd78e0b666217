/** Matches a URL that is meant as a share link, even if it is truncated or percent-encoded. */
export const SHARE_LINK_PATTERN = /(#|%23)share/;

export interface ShareLinks {
  /** The address that opens the app, without a fragment. */
  readonly baseUrl: string;
  /** Opens the system's share sheet, and resolves if the user cancels too. Null without a sheet. */
  readonly sendLink: ((url: string) => Promise<void>) | null;
  copyLink(url: string): Promise<void>;
  /** Reports the link that opened the app and each later one. Returns the unsubscribe function. */
  addLinkListener(listener: (url: string) => void): () => void;
  /** Stops the link from being reported again after a reload or to a new listener. */
  dismissLink(): void;
}
