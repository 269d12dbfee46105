export {usePreferences} from './hooks/usePreferences';
export type {LanguagePreference} from './model/language';
export {PreferencesProvider} from './ui/PreferencesProvider';
