// PLACEHOLDER
import { createSlice } from '@reduxjs/toolkit';

export const sharingSlice = createSlice({ name: 'sharing', initialState: {}, reducers: {} });
