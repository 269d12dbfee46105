import {useLayoutEffect, type ReactNode} from 'react';
import {i18n} from '../../../shared/i18n';
import {useServices} from '../../../shared/services';
import {useStoredValue} from '../../../shared/lib';
import type {ThemePreference} from '../../../shared/ui';
import {PreferencesContext} from '../hooks/usePreferences';
import {matchLanguage, type LanguagePreference} from '../model/language';

/** Provides the device's theme and language preferences and applies the language. */
export function PreferencesProvider({children}: {children: ReactNode}) {
  const {keyValueStorage, locale} = useServices();
  const [storedTheme, setTheme] = useStoredValue<ThemePreference>(
    keyValueStorage,
    'theme',
  );
  const [storedLanguage, setLanguage] = useStoredValue<LanguagePreference>(
    keyValueStorage,
    'language',
  );
  const theme = storedTheme ?? 'system';
  const language = storedLanguage ?? 'system';

  useLayoutEffect(() => {
    void i18n.changeLanguage(
      language === 'system'
        ? matchLanguage(locale.getLanguageTags())
        : language,
    );
  }, [language, locale]);

  if (storedTheme === undefined || storedLanguage === undefined) {
    return null;
  }
  return (
    <PreferencesContext value={{theme, language, setTheme, setLanguage}}>
      {children}
    </PreferencesContext>
  );
}
