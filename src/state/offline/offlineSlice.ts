// PLACEHOLDER
import { createSlice } from '@reduxjs/toolkit';

export const offlineSlice = createSlice({ name: 'offline', initialState: {}, reducers: {} });
