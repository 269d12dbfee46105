import type {StyleProp, ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {Icon, type IconName} from '../primitives/Icon';
import {Text} from '../primitives/Text';
import {Touchable} from '../primitives/Touchable';
import {makeStyles, useTheme, type ColorName} from '../theme';

const VARIANTS = {
  primary: {fill: 'primaryFill', border: 'transparent', text: 'onFill'},
  secondary: {fill: 'surface', border: 'divider', text: 'primary'},
  tonal: {fill: 'primaryContainer', border: 'transparent', text: 'primary'},
  text: {fill: 'transparent', border: 'transparent', text: 'primary'},
  danger: {fill: 'errorFill', border: 'transparent', text: 'onFill'},
  dangerSecondary: {fill: 'surface', border: 'divider', text: 'error'},
  dangerText: {fill: 'transparent', border: 'transparent', text: 'error'},
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** The 44-point size with 14-point text, for rows and links. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  busy = false,
  disabled = false,
  style,
  ...pressableProps
}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {fill, border, text} = VARIANTS[variant];
  const iconSize = compact ? 18 : 22;
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      // The press event and the result are dropped, so `onPress` can be async or take optional parameters.
      onPress={() => {
        onPress();
      }}
      style={[
        styles.button,
        !compact && styles.regular,
        compact && fill === 'transparent' && styles.link,
        busy && styles.busy,
        {backgroundColor: colors[fill], borderColor: colors[border]},
        style,
      ]}
      {...pressableProps}>
      {busy ? (
        <ActivityIndicator aria-hidden size={iconSize} color={colors[text]} />
      ) : (
        icon && <Icon name={icon} size={iconSize} color={text} />
      )}
      <Text
        variant={compact ? 'smallStrong' : 'bodyStrong'}
        color={text}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({radii, sizes, spacing}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  regular: {minHeight: sizes.control, paddingHorizontal: spacing.lg},
  link: {gap: spacing.xs, paddingHorizontal: 0},
  busy: {opacity: 1},
  label: {flexShrink: 1},
}));
