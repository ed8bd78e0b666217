// PLACEHOLDER
export function LinkSettings(): null {
  return null;
}
