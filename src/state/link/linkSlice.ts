import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface LinkSliceState {
  /** False in a browser, which cannot send the multicast packets that Link needs. */
  isSupported: boolean;
  /** The local-network permission. It is unknown while Link is off, and until the system answers. */
  access: 'unknown' | 'granted' | 'denied';
  peerCount: number;
}

const initialState: LinkSliceState = { isSupported: false, access: 'unknown', peerCount: 0 };

export const linkSlice = createSlice({
  name: 'link',
  initialState,
  reducers: {
    linkSupportFound(state) {
      state.isSupported = true;
    },
    networkAccessChanged(state, { payload }: PayloadAction<LinkSliceState['access']>) {
      state.access = payload;
    },
    peerCountChanged(state, { payload }: PayloadAction<number>) {
      state.peerCount = payload;
    },
  },
});

export const { linkSupportFound, networkAccessChanged, peerCountChanged } = linkSlice.actions;
