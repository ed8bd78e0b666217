// PLACEHOLDER
export interface AudioRouting {
  readonly isPlaceholder?: true;
}
