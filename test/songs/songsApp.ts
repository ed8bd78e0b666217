import { getOrderedParts, type Song } from '../../src/music/song';
import { selectOrderedSongs } from '../../src/state/songs/songSelectors';
import { createSongRecords } from '../support/builders';
import { createTestApp, MemoryStorage } from '../support/testApp';

/** A test app whose storage holds `songs` and `otherRecords`. */
export function createSongsApp(songs: Song[], otherRecords: Record<string, unknown> = {}) {
  const app = createTestApp(new MemoryStorage({ ...createSongRecords(...songs), ...otherRecords }));
  /** Reads the songs as the next launch would. */
  const loadSongs = () => selectOrderedSongs(createTestApp(app.storage).store.getState());
  const loadParts = () => getOrderedParts(loadSongs()[0]);
  return { ...app, loadSongs, loadParts };
}
