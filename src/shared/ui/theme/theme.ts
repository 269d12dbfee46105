import {darkColors, lightColors} from './colors';
import {typography} from './typography';

const tokens = {
  typography,
  spacing: {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32},
  radii: {control: 12, card: 16, large: 24, pill: 999},
  sizes: {touchTarget: 44, control: 52, maxContentWidth: 720},
  opacity: {pressed: 0.6, disabled: 0.45},
  shadows: {
    card: '0 1px 2px rgba(17, 24, 39, 0.06)',
    raised: '0 8px 24px rgba(17, 24, 39, 0.14)',
  },
};

export const lightTheme = {...tokens, isDark: false, colors: lightColors};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {...tokens, isDark: true, colors: darkColors};
