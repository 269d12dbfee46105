import {Text as NativeText, type TextProps} from 'react-native';
import {useTheme, type ColorName, type TextVariant} from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const LARGE_FONT_SIZE = 28;
export const MAX_LARGE_FONT_SCALE = 1.4;
export const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: Props) {
  const {typography, colors} = useTheme();
  const font = typography[variant];
  return (
    <NativeText
      // Large type scales less, so that a long word still fits on one line.
      maxFontSizeMultiplier={
        font.fontSize >= LARGE_FONT_SIZE ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[font, {color: colors[color], textAlign: align}, style]}
      {...textProps}
    />
  );
}
