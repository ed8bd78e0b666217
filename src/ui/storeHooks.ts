import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from '../state/rootReducer';
import { changeSetting } from '../state/settings/settingsCommands';
import type { Settings } from '../state/settings/settingsSchema';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.records.settings[name]);
  return [value, (nextValue) => dispatch(changeSetting(name, nextValue))];
}
