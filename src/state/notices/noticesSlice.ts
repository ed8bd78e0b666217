import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PlayerError } from '../../playback/player';

export type Notice =
  | PlayerError
  | { type: 'saveFailed' | 'storageBlocked' | 'audioBlocked' }
  | { type: 'damagedRecords' | 'newerRecords'; count: number };

/** Messages shown above the transport bar, at most one of each type. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as Notice[],
  reducers: {
    noticeRaised(notices, { payload }: PayloadAction<Notice>) {
      if (!notices.some(({ type }) => type === payload.type)) notices.push(payload);
    },
    noticeCleared(notices, { payload }: PayloadAction<Notice['type']>) {
      const index = notices.findIndex(({ type }) => type === payload);
      if (index !== -1) notices.splice(index, 1);
    },
  },
});

export const { noticeRaised, noticeCleared } = noticesSlice.actions;
