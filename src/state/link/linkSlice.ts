// PLACEHOLDER
import { createSlice } from '@reduxjs/toolkit';

export const linkSlice = createSlice({ name: 'link', initialState: {}, reducers: {} });
