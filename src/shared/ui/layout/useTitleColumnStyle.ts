import {useWindowDimensions, type ViewStyle} from 'react-native';
import {MAX_FONT_SCALE} from '../primitives/Text';

/**
 * Sizes the title column of a wrapping Row. `minWidth` grows with the font
 * scale, so the content beside the title moves below it before a word breaks.
 */
export function useTitleColumnStyle(
  minWidth: number,
  maxFontScale = MAX_FONT_SCALE,
): ViewStyle {
  const {fontScale} = useWindowDimensions();
  return {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: minWidth * Math.min(fontScale, maxFontScale),
  };
}
