import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useSetting } from '../storeHooks';
import { i18n } from '../text/i18n';
import { TranslatorContext, type Translator } from '../text/useTranslation';
import { resolveLanguage, type Language } from './resolveLanguage';

interface LanguageProviderProps {
  languageTags: string[];
  children: ReactNode;
}

/** Follows the `language` setting. `children` first render when that language's text has loaded. */
export function LanguageProvider({ languageTags, children }: LanguageProviderProps): ReactElement {
  const [setting] = useSetting('language');
  const language = resolveLanguage(setting, languageTags);
  const [translator, setTranslator] = useState(
    language === i18n.language ? createTranslator : null,
  );

  useEffect(() => {
    // A redundant change would render every screen again during start-up.
    if (language === translator?.requestedLanguage && language === i18n.language) return;
    void i18n.changeLanguage(language).then(() => setTranslator(createTranslator));
  }, [language, translator]);

  return <TranslatorContext value={translator}>{translator && children}</TranslatorContext>;
}

function createTranslator(): Translator {
  return {
    t: i18n.getFixedT(i18n.language),
    language: i18n.resolvedLanguage as Language,
    requestedLanguage: i18n.language as Language,
  };
}
