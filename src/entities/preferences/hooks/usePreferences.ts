import {createContext} from 'react';
import {useRequiredContext} from '../../../shared/lib';
import type {ThemePreference} from '../../../shared/ui';
import type {LanguagePreference} from '../model/language';

interface Preferences {
  theme: ThemePreference;
  language: LanguagePreference;
  setTheme(theme: ThemePreference): void;
  setLanguage(language: LanguagePreference): void;
}

export const PreferencesContext = createContext<Preferences | null>(null);

export function usePreferences(): Preferences {
  return useRequiredContext(PreferencesContext);
}
