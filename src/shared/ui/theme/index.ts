export type {ColorName, Tone} from './colors';
export {toNavigationTheme, toPaperTheme} from './libraryThemes';
export {makeStyles} from './makeStyles';
export type {Theme} from './theme';
export {ThemeProvider, useTheme, type ThemePreference} from './ThemeProvider';
export type {TextVariant} from './typography';
