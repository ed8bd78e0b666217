import { nanoid } from '@reduxjs/toolkit';
import type { SharedMusic } from '../../formats/sharedMusic';
import type { Rhythm } from '../../music/rhythm';
import { setCurrentRhythm } from '../rhythms/rhythmCommands';
import type { Command } from '../rootReducer';
import { changeSetting } from '../settings/settingsCommands';
import { storeAllOrRevert } from '../storage/storageCommands';
import { playPreview, stopPreview } from '../transfer/previewCommands';
import type { Preview } from '../transfer/transferSlice';
import { applyRhythmTempo } from '../transport/transportCommands';
import { selectIsPlaying } from '../transport/transportSelectors';
import { planMusicMerge, replaceRhythmIds } from './mergeMusic';

export type SaveResult = { status: 'saved' | 'present'; name: string } | { status: 'storageFull' };

function listSharedRhythms(music: SharedMusic): Rhythm[] {
  return music.kind === 'rhythm' ? [music.rhythm] : music.rhythms;
}

/** Gives the music new ids, so that playback cannot resolve them to stored records. */
export function createPreview(music: SharedMusic): Preview {
  const rhythms = listSharedRhythms(music);
  const previewIds = new Map(rhythms.map(({ id }) => [id, nanoid()]));
  const getPreviewId = (id: string): string => previewIds.get(id) ?? id;
  const previewRhythms = rhythms.map((rhythm) => ({ ...rhythm, id: getPreviewId(rhythm.id) }));
  return {
    rhythms: Object.fromEntries(previewRhythms.map((rhythm) => [rhythm.id, rhythm])),
    song:
      music.kind === 'song'
        ? { ...replaceRhythmIds(music.song, getPreviewId), id: nanoid() }
        : null,
  };
}

export function playSharedMusic(preview: Preview): Command {
  return (dispatch) => {
    const [rhythm] = Object.values(preview.rhythms);
    if (rhythm && !preview.song) dispatch(applyRhythmTempo(rhythm));
    dispatch(playPreview(preview));
  };
}

/** Adds the music without overwriting anything. While stopped, a rhythm also becomes current. */
export function saveSharedMusic(music: SharedMusic): Command<SaveResult> {
  return (dispatch, getState) => {
    dispatch(stopPreview());
    // The User bank lists the latest rhythm first, and the sender's star is not the receiver's.
    const localFields = { updatedAt: new Date().toISOString(), favourite: false };
    const rhythms = listSharedRhythms(music).map((rhythm) => ({ ...rhythm, ...localFields }));
    const songs = music.kind === 'song' ? [music.song] : [];
    const merge = dispatch(planMusicMerge({ rhythms, songs, drafts: [] }, 'keepBoth'));
    if (!dispatch(storeAllOrRevert(merge.changes))) return { status: 'storageFull' };

    const status = merge.changes.length > 0 ? 'saved' : 'present';
    if (music.kind === 'song') return { status, name: merge.songs[0]!.item.name };
    const rhythm = merge.rhythms[0]!.item;
    if (!selectIsPlaying(getState())) {
      dispatch(changeSetting('bankId', 'user'));
      dispatch(setCurrentRhythm(rhythm));
    }
    return { status, name: rhythm.name };
  };
}
