import { findBuiltInRhythm } from '../../src/library/rhythms/catalog';
import { createRhythm, createSong } from '../support/builders';

/** Each has the maximum of 40 characters. */
export const RHYTHM_NAME = 'Maracatu Nação da Madrugada em Olinda II';
export const SONG_NAME = 'Quando a Mangueira Desce o Morro a Tocar';
export const PART_LABEL = 'Segunda estrofe com modulação para maior';

const { tracks, fills, intro, ending } = findBuiltInRhythm('batucada')!;
export const RHYTHM = createRhythm({ name: RHYTHM_NAME, tempo: 132, tracks, fills, intro, ending });

export const SONG = createSong(
  [
    { label: PART_LABEL, bars: 64, jamLevel: 100, fillEvery: 16, tempo: 128 },
    { rhythmId: 'baiao', bars: 16, jamLevel: 20, fillEvery: 8 },
    { rhythmId: 'deleted', bars: 4 },
    ...Array(3).fill({ rhythmId: 'partido-alto', bars: 64 }),
  ],
  { name: SONG_NAME, tempo: 104 },
);

export const LIBRARY = {
  [`rhythms/${RHYTHM.id}`]: RHYTHM,
  [`songs/${SONG.id}`]: SONG,
  'songs/song-b': createSong([], { id: 'song-b', name: 'Song B', order: 1 }),
  'pads/0': RHYTHM.id,
  'pads/1': 'baiao',
  'pads/2': 'partido-alto',
  'pads/3': 'deleted',
  'pads/4': 'batucada',
  'pads/7': RHYTHM.id,
};

/** Makes the practice status appear on every tab. */
export const PRACTICE_SETTINGS = {
  'settings/mixStrips': { zabumba: { levelDb: -24, pan: null, isMuted: true } },
  'settings/trainerOn': true,
  'settings/silentBarsOn': true,
  'settings/clickOn': true,
};
