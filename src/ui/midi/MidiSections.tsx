// PLACEHOLDER
export function MidiSections(): null {
  return null;
}
