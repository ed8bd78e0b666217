// PLACEHOLDER
export function listPhoneLanguageTags(): string[] {
  return ['en'];
}
