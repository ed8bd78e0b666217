import type { EditorSnapshot } from '../../state/editor/editorSelection';
import type { EditorDocument } from '../../state/editor/editorSlice';
import type { Command } from '../../state/rootReducer';

export type SheetName =
  | 'menu'
  | 'save'
  | 'rename'
  | 'delete'
  | 'timing'
  | 'patterns'
  | 'patternOptions'
  | 'row'
  | 'changeSound'
  | 'addRow';

export interface RhythmOpenerProps {
  /** Receives the command that opens the chosen rhythm. */
  onOpen(command: Command): void;
}

export interface SheetOpenerProps {
  onOpenSheet(name: SheetName): void;
}

/** The props of the step grid and the pattern wheels. */
export type BarEditorProps = EditorSnapshot & SheetOpenerProps;

export interface EditorSheetProps extends SheetOpenerProps {
  document: EditorDocument;
  onClose(): void;
}
