import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { STOPPED_STATUS } from '../../music/transport/status';
import type { PlayerStatus } from '../../playback/player';

export type TabName = 'grooves' | 'songs' | 'pads' | 'editor' | 'settings';

interface TransportSliceState {
  status: Omit<PlayerStatus, 'bpm'>;
  /** Decides what Play starts. */
  activeTab: TabName;
  selectedPadIndex: number | null;
  selectedSongId: string | null;
  fillNextChange: boolean;
}

const initialState: TransportSliceState = {
  status: { ...STOPPED_STATUS, isStarting: false },
  activeTab: 'grooves',
  selectedPadIndex: null,
  selectedSongId: null,
  fillNextChange: false,
};

export const transportSlice = createSlice({
  name: 'transport',
  initialState,
  reducers: {
    statusChanged(state, { payload }: PayloadAction<TransportSliceState['status']>) {
      state.status = payload;
    },
    tabActivated(state, { payload }: PayloadAction<TabName>) {
      state.activeTab = payload;
    },
    padSelected(state, { payload }: PayloadAction<number>) {
      state.selectedPadIndex = payload;
    },
    songSelected(state, { payload }: PayloadAction<string | null>) {
      state.selectedSongId = payload;
    },
    fillNextChangeSet(state, { payload }: PayloadAction<boolean>) {
      state.fillNextChange = payload;
    },
  },
});

export const { statusChanged, tabActivated, padSelected, songSelected, fillNextChangeSet } =
  transportSlice.actions;
