import type { Command } from '../rootReducer';
import { clearStep } from './editCommands';
import { selectionChanged } from './editorSlice';

const ARROW_OFFSETS = new Map([
  ['ArrowLeft', { rows: 0, steps: -1 }],
  ['ArrowRight', { rows: 0, steps: 1 }],
  ['ArrowUp', { rows: -1, steps: 0 }],
  ['ArrowDown', { rows: 1, steps: 0 }],
  ['Home', { rows: 0, steps: -Infinity }],
  ['End', { rows: 0, steps: Infinity }],
]);

/** Moves from or clears a step of the grid or the wheel. Returns true if `key` has an action. */
export function handleStepKey(key: string, rowIndex: number, stepIndex: number): Command<boolean> {
  return (dispatch) => {
    const offset = ARROW_OFFSETS.get(key);
    if (offset)
      dispatch(
        selectionChanged({ rowIndex: rowIndex + offset.rows, stepIndex: stepIndex + offset.steps }),
      );
    else if (key === 'Delete' || key === 'Backspace') dispatch(clearStep(rowIndex, stepIndex));
    else return false;
    return true;
  };
}
