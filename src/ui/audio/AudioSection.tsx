// PLACEHOLDER
export function AudioSection(): null {
  return null;
}
