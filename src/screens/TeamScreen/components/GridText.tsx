import type {ComponentProps} from 'react';
import {Text} from '../../../shared/ui';
import {MAX_GRID_FONT_SCALE} from './gridLayout';

export function GridText(textProps: ComponentProps<typeof Text>) {
  return (
    <Text
      variant="smallStrong"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      {...textProps}
    />
  );
}
