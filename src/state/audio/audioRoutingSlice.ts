import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AudioRoutingStatus } from '../../ports/audioRouting';

interface AudioRoutingState {
  /** Null only until `connectAudioServices` has run. */
  status: AudioRoutingStatus | null;
}

const initialState: AudioRoutingState = { status: null };

export const audioRoutingSlice = createSlice({
  name: 'audioRouting',
  initialState,
  reducers: {
    routingStatusChanged(state, { payload }: PayloadAction<AudioRoutingStatus>) {
      state.status = payload;
    },
  },
});

export const { routingStatusChanged } = audioRoutingSlice.actions;
