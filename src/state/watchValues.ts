import type { AppStore, RootState } from './rootReducer';

/**
 * Calls `onChange` now, and again whenever an element of `listValues(state)` changes. It runs during
 * the dispatch, before any screen renders.
 */
export function watchValues(
  store: AppStore,
  listValues: (state: RootState) => unknown[],
  onChange: (state: RootState) => void,
): void {
  let previous = listValues(store.getState());
  store.subscribe(() => {
    const values = listValues(store.getState());
    const isUnchanged =
      values.length === previous.length &&
      values.every((value, index) => value === previous[index]);
    previous = values;
    if (!isUnchanged) onChange(store.getState());
  });
  onChange(store.getState());
}
