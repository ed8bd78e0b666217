// PLACEHOLDER
export function IncomingShareSheet(): null {
  return null;
}
