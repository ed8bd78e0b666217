import { findBuiltInRhythm } from '../../library/rhythms/catalog';
import type { Rhythm } from '../../music/rhythm';
import type { Song } from '../../music/song';
import { assignOrders } from '../../music/songOrdering';
import type { Command } from '../rootReducer';
import { selectOrderedSongs } from '../songs/songSelectors';
import { getRhythmKey, getSongKey, isDraftSaved } from '../storage/contentKeys';
import { getRecordKey } from '../storage/recordFormat';
import type { Collection, RecordChange } from '../storage/recordsSlice';
import { mergeItems, needsWrite, type ConflictPolicy, type MergedItem } from './mergeItems';

export interface ImportedMusic {
  rhythms: Rhythm[];
  drafts: Rhythm[];
  songs: Song[];
}

export interface MusicMerge {
  rhythms: MergedItem<Rhythm>[];
  drafts: MergedItem<Rhythm>[];
  songs: MergedItem<Song>[];
  /** Maps a rhythm id in the imported data to its id on this device. */
  resolveRhythmId(importedId: string): string;
  /** Rhythms come first, so that an interrupted write leaves no dangling reference. */
  changes: RecordChange[];
}

/** Computes how `music` joins the stored records, without changing them. */
export function planMusicMerge(music: ImportedMusic, policy: ConflictPolicy): Command<MusicMerge> {
  return (_dispatch, getState, { services }) => {
    const state = getState();
    const { records, editor } = state;
    // Includes the records of a newer release, which are in storage but not in the state.
    const storageKeys = new Set(services.storage.getAllKeys());
    const isStored = (collection: Collection, id: string): boolean =>
      storageKeys.has(getRecordKey(collection, id));

    const rhythms = mergeItems(music.rhythms, {
      storedItems: records.rhythms,
      policy,
      getContentKey: getRhythmKey,
      isIdReserved: (id) => isStored('rhythms', id) || findBuiltInRhythm(id) !== undefined,
    });
    const rhythmIds = new Map(rhythms.map(({ importedId, item }) => [importedId, item.id]));
    const resolveRhythmId = (id: string): string => rhythmIds.get(id) ?? id;

    // Saving a draft overwrites the rhythm with its id, so it may join only the version that it edits.
    const editedIds = new Set(
      rhythms.filter(({ outcome }) => outcome !== 'skipped').map(({ item }) => item.id),
    );
    const unsavedDrafts = music.drafts
      .map((draft) => ({ ...draft, id: resolveRhythmId(draft.id) }))
      .filter((draft) => !isDraftSaved(draft, records.rhythms[draft.id]));
    const drafts = mergeItems(unsavedDrafts, {
      storedItems: records.drafts,
      policy: 'keepBoth',
      getContentKey: getRhythmKey,
      isIdReserved: (id) =>
        id === editor.draft?.id ||
        findBuiltInRhythm(id) !== undefined ||
        (isStored('rhythms', id) && !editedIds.has(id)),
    });

    const orderedSongs = music.songs
      .map((song) => replaceRhythmIds(song, resolveRhythmId))
      .sort((a, b) => a.order - b.order);
    const songs = mergeItems(orderedSongs, {
      storedItems: records.songs,
      policy,
      getContentKey: getSongKey,
      isIdReserved: (id) => isStored('songs', id),
    });

    const changes = [
      ...listRhythmChanges('rhythms', rhythms),
      ...listRhythmChanges('drafts', drafts),
      ...listSongChanges(songs, records.songs, selectOrderedSongs(state).at(-1)),
    ];
    return { rhythms, drafts, songs, resolveRhythmId, changes };
  };
}

export function replaceRhythmIds(song: Song, getId: (rhythmId: string) => string): Song {
  return {
    ...song,
    parts: song.parts.map((part) => ({ ...part, rhythmId: getId(part.rhythmId) })),
  };
}

function listRhythmChanges(
  collection: 'rhythms' | 'drafts',
  rhythms: MergedItem<Rhythm>[],
): RecordChange[] {
  return rhythms.filter(needsWrite).map(({ item }) => ({ collection, id: item.id, value: item }));
}

/** A replaced song keeps its position, and new songs go to the end of the list. */
function listSongChanges(
  songs: MergedItem<Song>[],
  storedSongs: Record<string, Song>,
  lastStoredSong: Song | undefined,
): RecordChange[] {
  let lastSong = lastStoredSong;
  return songs.filter(needsWrite).map(({ item }) => {
    const { id } = item;
    const replacedSong = storedSongs[id];
    if (replacedSong)
      return { collection: 'songs', id, value: { ...item, order: replacedSong.order } };
    lastSong = assignOrders(lastSong ? [lastSong] : [], item, 1)[0]!;
    return { collection: 'songs', id, value: lastSong };
  });
}
