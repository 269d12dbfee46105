import {
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import {darkTheme, lightTheme, type Theme} from './theme';
import {useTheme} from './ThemeProvider';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/**
 * Returns a hook that yields the style sheet of the active theme. Both sheets
 * are built once, so style references are stable across renders.
 */
export function makeStyles<Styles extends NamedStyles>(
  buildStyles: (theme: Theme) => Styles,
) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
