import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OfflineStatus } from '../../ports/offlineCache';

interface OfflineSliceState {
  /** Null where the app is installed with its samples, as on a phone. */
  status: OfflineStatus | null;
  /** `refused` means that another window has the app open. */
  updateStep: 'idle' | 'activating' | 'refused' | 'activated';
}

const INITIAL_STATUS: OfflineStatus = { state: 'checking', percent: 0, isPersistent: false };
const initialState: OfflineSliceState = { status: null, updateStep: 'idle' };

export const offlineSlice = createSlice({
  name: 'offline',
  initialState,
  reducers: {
    offlineStatusChanged(state, { payload }: PayloadAction<Partial<OfflineStatus>>) {
      state.status = { ...(state.status ?? INITIAL_STATUS), ...payload };
    },
    updateStepChanged(state, { payload }: PayloadAction<OfflineSliceState['updateStep']>) {
      state.updateStep = payload;
    },
  },
});

export const { offlineStatusChanged, updateStepChanged } = offlineSlice.actions;
