import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {makeStyles} from '../theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role, a minimum height and pressed feedback. */
export function Touchable({style, disabled, ...pressableProps}: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = makeStyles(({opacity, sizes}) => ({
  target: {minHeight: sizes.touchTarget},
  pressed: {opacity: opacity.pressed},
  disabled: {opacity: opacity.disabled},
}));
