import type { EditorSnapshot } from '../../state/editor/editorSelection';
import type { EditorDocument } from '../../state/editor/editorSlice';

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

export interface SheetOpenerProps {
  onOpenSheet(name: SheetName): void;
}

/** The props of the step grid and the pattern wheels. */
export type BarEditorProps = EditorSnapshot & SheetOpenerProps;

export interface EditorSheetProps extends SheetOpenerProps {
  document: EditorDocument;
  onClose(): void;
}
