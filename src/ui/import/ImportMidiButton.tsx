// PLACEHOLDER
import type { RhythmOpenerProps } from '../editor/editorProps';

export function ImportMidiButton(_props: RhythmOpenerProps): null {
  return null;
}
