// PLACEHOLDER
export function OfflineSection(): null {
  return null;
}
