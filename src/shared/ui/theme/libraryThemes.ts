import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';
import {darkColors, lightColors} from './colors';
import type {Theme} from './theme';

export function toPaperTheme({isDark, colors}: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const inverseColors = isDark ? lightColors : darkColors;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.primary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.neutralContainer,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.error,
      errorContainer: colors.errorContainer,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.primary,
      backdrop: colors.backdrop,
    },
  };
}

export function toNavigationTheme({isDark, colors}: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.errorFill,
    },
  };
}
