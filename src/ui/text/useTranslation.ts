import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';
import type { Language } from '../language/resolveLanguage';

export interface Translator {
  t: TFunction;
  /** The language of `t`. It is English if the requested language has failed to load. */
  language: Language;
  requestedLanguage: Language;
}

export const TranslatorContext = createContext<Translator | null>(null);

/** A context read, because every step cell and list row calls it. */
export function useTranslation(): Translator {
  return useContext(TranslatorContext)!;
}
