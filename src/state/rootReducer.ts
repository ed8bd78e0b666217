import {
  combineSlices,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Player } from '../playback/player';
import type { Services } from '../ports/services';
import { audioRoutingSlice } from './audio/audioRoutingSlice';
import { editorSlice } from './editor/editorSlice';
import { linkSlice } from './link/linkSlice';
import { midiSlice } from './midi/midiSlice';
import { noticesSlice } from './notices/noticesSlice';
import { offlineSlice } from './offline/offlineSlice';
import { recordsSlice } from './storage/recordsSlice';
import type { RecordWriter } from './storage/recordWriter';
import { transferSlice } from './transfer/transferSlice';
import { transportSlice } from './transport/transportSlice';

export const rootReducer = combineSlices(
  recordsSlice,
  transportSlice,
  editorSlice,
  noticesSlice,
  midiSlice,
  linkSlice,
  audioRoutingSlice,
  transferSlice,
  offlineSlice,
);

export interface CommandDependencies {
  player: Player;
  recordWriter: RecordWriter;
  services: Services;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, CommandDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** A user action. Touch, keys and MIDI dispatch the same commands. */
export type Command<Result = void> = ThunkAction<
  Result,
  RootState,
  CommandDependencies,
  UnknownAction
>;
