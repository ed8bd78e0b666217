import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Player } from '../playback/player';
import { editorSlice } from './editor/editorSlice';
import { noticesSlice } from './notices/noticesSlice';
import { recordsSlice } from './storage/recordsSlice';
import type { RecordWriter } from './storage/recordWriter';
import { transportSlice } from './transport/transportSlice';

export const rootReducer = combineSlices(recordsSlice, transportSlice, editorSlice, noticesSlice);

export interface CommandDependencies {
  player: Player;
  recordWriter: RecordWriter;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, CommandDependencies, UnknownAction>;

/** A user action. Touch and keys dispatch the same commands. */
export type Command<Result = void> = ThunkAction<
  Result,
  RootState,
  CommandDependencies,
  UnknownAction
>;
