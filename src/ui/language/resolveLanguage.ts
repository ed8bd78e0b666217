import type { Settings } from '../../state/settings/settingsSchema';

export type Language = Exclude<Settings['language'], 'device'>;

/** For `device`, returns the first of `languageTags` that has a translation, or else English. */
export function resolveLanguage(setting: Settings['language'], languageTags: string[]): Language {
  if (setting !== 'device') return setting;
  const languageCodes = languageTags.map((tag) => tag.toLowerCase().split('-')[0]);
  return languageCodes.find((code) => code === 'en' || code === 'pt') ?? 'en';
}
