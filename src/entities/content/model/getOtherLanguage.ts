import type {Language} from '../../../shared/i18n';

/** Returns the language that content written in `language` is translated into. */
export function getOtherLanguage(language: Language): Language {
  return language === 'en' ? 'es' : 'en';
}
