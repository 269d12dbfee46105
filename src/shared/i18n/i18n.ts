// Hermes has no Intl.PluralRules, which i18next needs at initialisation.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {en} from './locales/en';
import {es} from './locales/es';

export const languages = ['en', 'es'] as const;

export type Language = (typeof languages)[number];

type Catalog = typeof en;

/** Adds an `errors` namespace that merges every namespace's `errors` object. */
function mergeErrors(catalog: Catalog) {
  const errors: Record<string, string> = Object.assign(
    {},
    ...Object.values(catalog).map(namespace => namespace.errors),
  );
  return {...catalog, errors};
}

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: ReturnType<typeof mergeErrors>;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en: mergeErrors(en), es: mergeErrors(es)},
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: languages,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: {escapeValue: false},
});

export function getLanguage(): Language {
  return i18n.resolvedLanguage === 'es' ? 'es' : 'en';
}
