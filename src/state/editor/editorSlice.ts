import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { createPreviewRhythm } from '../../music/edits/previewRhythm';
import type { Rhythm } from '../../music/rhythm';
import { recordsReloaded } from '../storage/recordsSlice';
import { tabActivated } from '../transport/transportSlice';
import {
  INITIAL_SELECTION,
  reconcileSelection,
  type EditorSelection,
  type EditorSnapshot,
} from './editorSelection';

const MAX_UNDO_COUNT = 200;

/** The rhythm that is open in the editor. */
export interface EditorDocument extends EditorSnapshot {
  /** The version without unsaved changes. Null for a restored draft that was never saved. */
  baseline: Rhythm | null;
  undoStack: EditorSnapshot[];
  redoStack: EditorSnapshot[];
  /** The group of the last edit. Consecutive edits of one group are one undo step. */
  undoGroupId?: string;
  /** True if the selected bar of a fill, intro or ending plays in place of the groove. */
  isBarLooping: boolean;
  hasRestoreNotice: boolean;
}

interface EditorState {
  document: EditorDocument | null;
  /** The open rhythm as it sounds, derived from `document`. Playback uses it in place of the saved one. */
  draft: Rhythm | null;
}

const CLOSED_STATE: EditorState = { document: null, draft: null };

export const editorSlice = createSlice({
  name: 'editor',
  initialState: CLOSED_STATE,
  reducers: {
    documentOpened: (_, { payload }: PayloadAction<Pick<EditorDocument, 'rhythm' | 'baseline'>>) =>
      createOpenState(payload.rhythm, payload.baseline),
    documentClosed: () => CLOSED_STATE,
    documentSaved: (state, { payload: name }: PayloadAction<string>) =>
      updateDocument(state, (document) => {
        // The name given on the first save is not an edit, so undo must not take it back.
        const applyName = ({ rhythm, selection }: EditorSnapshot): EditorSnapshot => ({
          rhythm: name === document.rhythm.name ? rhythm : { ...rhythm, name },
          selection,
        });
        const { rhythm } = applyName(document);
        return {
          rhythm,
          baseline: rhythm,
          undoStack: document.undoStack.map(applyName),
          redoStack: document.redoStack.map(applyName),
          undoGroupId: undefined,
          hasRestoreNotice: false,
        };
      }),
    rhythmEdited: (state, { payload }: PayloadAction<EditorSnapshot & { undoGroupId?: string }>) =>
      updateDocument(state, (document) => {
        const { rhythm, selection, undoStack } = document;
        const { undoGroupId } = payload;
        const continuesGroup = undoGroupId !== undefined && undoGroupId === document.undoGroupId;
        return {
          ...reconcileSelection(document, payload),
          undoStack: continuesGroup
            ? undoStack
            : [...undoStack, { rhythm, selection }].slice(-MAX_UNDO_COUNT),
          redoStack: [],
          undoGroupId,
        };
      }),
    editUndone: (state) => restoreSnapshot(state, 'undoStack', 'redoStack'),
    editRedone: (state) => restoreSnapshot(state, 'redoStack', 'undoStack'),
    selectionChanged: (state, { payload }: PayloadAction<Partial<EditorSelection>>) =>
      changeSelection(state, payload),
    barLoopingSet: (state, { payload }: PayloadAction<boolean>) =>
      updateDocument(state, () => ({ isBarLooping: payload })),
    restoreNoticeDismissed: (state) => updateDocument(state, () => ({ hasRestoreNotice: false })),
  },
  extraReducers: (builder) => {
    // Other tabs must play the rhythm itself, not the preview of one of its patterns.
    builder.addCase(tabActivated, (state) => changeSelection(state, { patternId: 'groove' }));
    // Without unsaved changes, the open rhythm follows a save or deletion in another browser tab.
    builder.addCase(recordsReloaded, (state, { payload: changes }) => {
      const { document } = original(state)!;
      if (!document || document.rhythm !== document.baseline) return state;
      for (const { collection, id, value } of changes) {
        if (collection !== 'rhythms' || id !== document.rhythm.id) continue;
        return value ? createOpenState(value, value) : CLOSED_STATE;
      }
      return state;
    });
  },
});

export const {
  documentOpened,
  documentClosed,
  documentSaved,
  rhythmEdited,
  editUndone,
  editRedone,
  selectionChanged,
  barLoopingSet,
  restoreNoticeDismissed,
} = editorSlice.actions;

function createOpenState(rhythm: Rhythm, baseline: Rhythm | null): EditorState {
  const document = {
    rhythm,
    baseline,
    selection: INITIAL_SELECTION,
    undoStack: [],
    redoStack: [],
    isBarLooping: true,
    hasRestoreNotice: rhythm !== baseline,
  };
  return { document, draft: rhythm };
}

function updateDocument(
  state: EditorState,
  getChanges: (document: EditorDocument) => Partial<EditorDocument>,
): EditorState {
  // Rhythms are compared by identity, which Immer's proxies would hide.
  const previous = original(state)!.document;
  if (!previous) return state;
  const document = { ...previous, ...getChanges(previous) };
  return {
    document,
    draft: createPreviewRhythm(document.rhythm, document.selection, document.isBarLooping),
  };
}

function changeSelection(state: EditorState, changes: Partial<EditorSelection>): EditorState {
  return updateDocument(state, (document) =>
    reconcileSelection(document, { ...document, selection: { ...document.selection, ...changes } }),
  );
}

type StackName = 'undoStack' | 'redoStack';

function restoreSnapshot(state: EditorState, source: StackName, target: StackName): EditorState {
  return updateDocument(state, (document) => {
    const snapshot = document[source].at(-1);
    if (!snapshot) return {};
    const { rhythm, selection } = document;
    return {
      ...snapshot,
      [source]: document[source].slice(0, -1),
      [target]: [...document[target], { rhythm, selection }],
      undoGroupId: undefined,
    };
  });
}
