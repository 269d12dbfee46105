// Hermes lacks `crypto.getRandomValues` (used by uuid) and `Intl.PluralRules`
// (used by i18next). Entry points import this module before any other.
import 'react-native-get-random-values';
import 'intl-pluralrules';
