import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Bar } from '../music/transport/bar';
import type { BarTiming, Playhead, PlayheadPosition } from '../playback/playhead';

type PlayheadSource = Pick<Playhead, 'subscribe' | 'getPosition'>;

export const STOPPED_PLAYHEAD: PlayheadSource = {
  subscribe: () => () => {},
  getPosition: () => null,
};

export const PlayheadContext = createContext(STOPPED_PLAYHEAD);

/**
 * Renders the caller again when the selected value changes, so call it in a leaf component.
 * Returns null while nothing is playing.
 */
export function usePlayhead<Value extends string | number | boolean | Bar | BarTiming | null>(
  selectValue: (position: PlayheadPosition) => Value,
): Value | null {
  const playhead = useContext(PlayheadContext);
  return useSyncExternalStore(playhead.subscribe, () => {
    const position = playhead.getPosition();
    return position && selectValue(position);
  });
}
