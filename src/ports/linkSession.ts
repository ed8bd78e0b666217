// PLACEHOLDER
export interface LinkSession {
  readonly isPlaceholder?: true;
}
