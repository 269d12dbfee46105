/** Semantic colour of a chip, banner, icon tile or avatar. */
export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'neutral';

/** Colours that are the same in the light and the dark theme. */
const fixedColors = {
  primaryFill: '#0066DB',
  successFill: '#047857',
  errorFill: '#C81E1E',
  onFill: '#FFFFFF',
  onFillDivider: 'rgba(255, 255, 255, 0.25)',
  gradientStart: '#0072F0',
  gradientEnd: '#0051B3',
  successBar: '#10B981',
  warningBar: '#F59E0B',
  errorBar: '#EF4444',
  qrForeground: '#111827',
  qrBackground: '#FFFFFF',
  gold: '#FCD34D',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#F3F4F6',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  divider: '#E5E7EB',
  outline: '#8A93A2',
  text: '#111827',
  textSecondary: '#5B6472',
  primary: '#0066DB',
  primaryContainer: '#E5F0FF',
  success: '#047857',
  successContainer: '#D9F7E9',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  error: '#C81E1E',
  errorContainer: '#FEE2E2',
  neutral: '#5B6472',
  neutralContainer: '#E5E7EB',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0B1220',
  surface: '#1A2333',
  surfaceRaised: '#43516A',
  divider: '#2B3648',
  outline: '#66748B',
  text: '#F3F4F6',
  textSecondary: '#A3ADBD',
  primary: '#6CB2FF',
  primaryContainer: '#15305A',
  success: '#4ADEA5',
  successContainer: '#0D3B2E',
  warning: '#FCD34D',
  warningContainer: '#43320E',
  error: '#FCA5A5',
  errorContainer: '#4A1A1F',
  neutral: '#A3ADBD',
  neutralContainer: '#2B3648',
};
