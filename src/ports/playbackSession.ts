// PLACEHOLDER
export interface PlaybackSession {
  readonly isPlaceholder?: true;
}
