import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSetting } from '../storeHooks';
import { i18n } from '../text/i18n';
import { resolveLanguage } from './resolveLanguage';

interface LanguageProviderProps {
  languageTags: string[];
  children: ReactNode;
}

/** Follows the `language` setting. `children` first render when that language's text has loaded. */
export function LanguageProvider({ languageTags, children }: LanguageProviderProps): ReactElement {
  const [setting] = useSetting('language');
  const language = resolveLanguage(setting, languageTags);
  const requestedLanguage = useRef(i18n.language);
  const [hasText, setHasText] = useState(language === i18n.language);

  useEffect(() => {
    // A redundant change would render every screen again during start-up.
    if (language === requestedLanguage.current) return;
    requestedLanguage.current = language;
    void i18n.changeLanguage(language).then(() => setHasText(true));
  }, [language]);

  return <I18nextProvider i18n={i18n}>{hasText && children}</I18nextProvider>;
}
