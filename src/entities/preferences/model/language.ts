import {languages, type Language} from '../../../shared/i18n';

export type LanguagePreference = Language | 'system';

/** Returns the first supported language among BCP 47 `tags`, or English. */
export function matchLanguage(tags: string[]): Language {
  const matches = tags.flatMap(tag =>
    languages.filter(language => language === tag.split('-')[0]),
  );
  return matches[0] ?? 'en';
}
