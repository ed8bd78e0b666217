import type { TFunction } from 'i18next';
import type { Rhythm } from '../../music/rhythm';
import type { Part } from '../../music/song';
import type { SongLayout } from '../../music/songLayout';

const NO_BREAK_SPACE = '\u00a0';

/** For example "2:02". */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** For example "104 BPM · 56 bars · 2:09". */
export function describeSong(layout: SongLayout, bpm: number | undefined, t: TFunction): string {
  return joinFields([
    bpm ? t('songs.bpm', { bpm }) : '',
    t('common.bars', { count: layout.barCount }),
    formatDuration(layout.durationSeconds),
  ]);
}

/** For example "Verse · Batucada". A warning comes first, where a long label cannot hide it. */
export function getPartTitle(part: Part, rhythm: Rhythm | undefined, t: TFunction): string {
  return joinFields(rhythm ? [part.label, rhythm.name] : [t('common.missingRhythm'), part.label]);
}

/** For example "16 bars · Jam 20 · Fill every 8". A line breaks only between settings. */
export function describePart({ bars, jamLevel, fillEvery, tempo }: Part, t: TFunction): string {
  const settings = [
    t('songs.part.jam', { level: jamLevel }),
    fillEvery === 0 ? t('songs.part.noFills') : t('songs.part.fillEvery', { count: fillEvery }),
    tempo ? t('songs.bpm', { bpm: tempo }) : '',
  ];
  const unbreakableSettings = settings.map((text) => text.replaceAll(' ', NO_BREAK_SPACE));
  return joinFields([t('common.shortBars', { count: bars }), ...unbreakableSettings]);
}

function joinFields(fields: (string | undefined)[]): string {
  return fields.filter(Boolean).join(' · ');
}
