import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { STOPPED_STATUS } from '../../music/transport/status';
import type { PlayerStatus } from '../../playback/player';

export type TabName = 'grooves' | 'songs' | 'pads' | 'editor' | 'settings';

interface TransportSliceState {
  status: Omit<PlayerStatus, 'bpm'>;
  activeTab: TabName;
  /** The tab whose selection Play starts: the one opened or selected on last. */
  playTab: TabName;
  selectedPadIndex: number | null;
  selectedSongId: string | null;
  fillNextChange: boolean;
}

const initialState: TransportSliceState = {
  status: { ...STOPPED_STATUS, isStarting: false, isFollowing: false },
  activeTab: 'grooves',
  playTab: 'grooves',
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
      // Settings has no selection of its own.
      if (payload !== 'settings') state.playTab = payload;
    },
    playTabSet(state, { payload }: PayloadAction<TabName>) {
      state.playTab = payload;
    },
    padSelected(state, { payload }: PayloadAction<number>) {
      state.selectedPadIndex = payload;
    },
    songSelected(state, { payload }: PayloadAction<string | null>) {
      state.selectedSongId = payload;
      if (payload !== null) state.playTab = 'songs';
    },
    fillNextChangeSet(state, { payload }: PayloadAction<boolean>) {
      state.fillNextChange = payload;
    },
  },
});

export const {
  statusChanged,
  tabActivated,
  playTabSet,
  padSelected,
  songSelected,
  fillNextChangeSet,
} = transportSlice.actions;
