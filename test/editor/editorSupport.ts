import { editRhythm } from '../../src/state/editor/documentCommands';
import { tabActivated } from '../../src/state/transport/transportSlice';
import { createRhythm } from '../support/builders';
import { createTestApp, MemoryStorage } from '../support/testApp';

/** The app on the Editor tab, with `rhythm` saved and open. */
export function openEditor(rhythm = createRhythm(), records: Record<string, unknown> = {}) {
  const app = createTestApp(new MemoryStorage({ [`rhythms/${rhythm.id}`]: rhythm, ...records }));
  const { dispatch, getState } = app.store;
  dispatch(tabActivated('editor'));
  dispatch(editRhythm(rhythm));
  return { ...app, dispatch, getState, getDocument: () => getState().editor.document! };
}
