// PLACEHOLDER
export interface OfflineCache {
  readonly isPlaceholder?: true;
}
