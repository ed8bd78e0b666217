// PLACEHOLDER
import { createSlice } from '@reduxjs/toolkit';

export const audioRoutingSlice = createSlice({
  name: 'audioRouting',
  initialState: {},
  reducers: {},
});
