import {View} from 'react-native';
import {Icon, type IconName} from '../primitives/Icon';
import {Text} from '../primitives/Text';
import {Touchable} from '../primitives/Touchable';
import {makeStyles, useTheme, type ColorName} from '../theme';

const VARIANTS = {
  plain: {fill: 'transparent', icon: 'text'},
  surface: {fill: 'surface', icon: 'text'},
  tonal: {fill: 'primaryContainer', icon: 'primary'},
  primary: {fill: 'primaryFill', icon: 'onFill'},
} satisfies Record<string, Record<'fill' | 'icon', ColorName>>;

const MAX_BADGE_COUNT = 9;

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** Visual only: state the count in `label` too. */
  badgeCount?: number;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANTS[variant].icon,
  badgeCount = 0,
  ...pressableProps
}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, {backgroundColor: colors[VARIANTS[variant].fill]}]}
      {...pressableProps}>
      <Icon name={icon} color={color} />
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="captionStrong" color="onFill" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors, radii, sizes, spacing}) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.errorFill,
  },
}));
