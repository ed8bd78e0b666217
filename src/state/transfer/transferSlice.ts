import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Rhythm } from '../../music/rhythm';
import type { Song } from '../../music/song';

export type TransferSubject = { type: 'rhythm'; rhythm: Rhythm } | { type: 'song'; song: Song };

export interface TransferSheet {
  type: 'export' | 'share';
  subject: TransferSubject;
}

/** Music that can be played before it is saved. Its ids must differ from all stored ones. */
export interface Preview {
  rhythms: Record<string, Rhythm>;
  song: Song | null;
}

interface TransferState {
  sheet: TransferSheet | null;
  preview: Preview | null;
}

const initialState: TransferState = { sheet: null, preview: null };

/** Music on its way into or out of the app. */
export const transferSlice = createSlice({
  name: 'transfer',
  initialState,
  reducers: {
    transferSheetSet(state, { payload }: PayloadAction<TransferSheet | null>) {
      state.sheet = payload;
    },
    previewSet(state, { payload }: PayloadAction<Preview | null>) {
      state.preview = payload;
    },
  },
});

export const { transferSheetSet, previewSet } = transferSlice.actions;
