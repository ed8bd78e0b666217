import { createSlice } from '@reduxjs/toolkit';
import type { Rhythm } from '../../music/rhythm';

interface EditorState {
  /** The rhythm open in the editor. Playback uses it in place of the saved one. */
  draft: Rhythm | null;
}

const initialState: EditorState = { draft: null };

export const editorSlice = createSlice({ name: 'editor', initialState, reducers: {} });
