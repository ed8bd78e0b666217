// PLACEHOLDER
export interface ShareLinks {
  readonly isPlaceholder?: true;
}
