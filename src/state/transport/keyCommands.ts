import { pressPad } from '../pads/padCommands';
import { PAD_INDICES } from '../pads/padSelectors';
import type { Command } from '../rootReducer';
import {
  requestEnding,
  requestFill,
  startOrEnd,
  startWithIntro,
  togglePlayback,
} from './transportCommands';
import { selectIsPlaying } from './transportSelectors';

const KEY_COMMANDS = new Map<string, Command>([
  [' ', togglePlayback()],
  ['f', requestFill()],
  ['i', startWithIntro()],
  ['e', requestEnding()],
  ...PAD_INDICES.map((padIndex): [string, Command] => [String(padIndex + 1), pressPad(padIndex)]),
]);

const leftPedalCommand = startOrEnd();
const rightPedalCommand = startOrFill();

/** Page-turner pedals send one of these pairs. On other tabs the keys keep scrolling lists. */
const PEDAL_COMMANDS = new Map<string, Command>([
  ['PageUp', leftPedalCommand],
  ['PageDown', rightPedalCommand],
  ['ArrowLeft', leftPedalCommand],
  ['ArrowRight', rightPedalCommand],
  ['ArrowUp', leftPedalCommand],
  ['ArrowDown', rightPedalCommand],
]);

/** Returns true if `key` is a shortcut. */
export function handleKey(key: string): Command<boolean> {
  return (dispatch, getState) => {
    const pedalCommand =
      getState().transport.activeTab === 'pads' ? PEDAL_COMMANDS.get(key) : undefined;
    const command = pedalCommand ?? KEY_COMMANDS.get(key.toLowerCase());
    if (command) dispatch(command);
    return command !== undefined;
  };
}

function startOrFill(): Command {
  return (dispatch, getState) =>
    dispatch(selectIsPlaying(getState()) ? requestFill() : togglePlayback());
}
