// PLACEHOLDER
export function LanguageSection(): null {
  return null;
}
