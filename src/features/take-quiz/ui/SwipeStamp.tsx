import {useTranslation} from 'react-i18next';
import Animated, {
  clamp,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import {makeStyles, Text} from '../../../shared/ui';

interface Props {
  answer: boolean;
  /** The drag as a share of the commit distance: -1 is False and 1 is True. */
  dragProgress: DerivedValue<number>;
}

export function SwipeStamp({answer, dragProgress}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const direction = answer ? 1 : -1;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(dragProgress.get() * direction, 0, 1),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.stamp, answer ? styles.true : styles.false, fadeStyle]}>
      <Text
        variant="title"
        color={answer ? 'success' : 'error'}
        style={styles.label}>
        {t(answer ? 'true' : 'false')}
      </Text>
    </Animated.View>
  );
}

const useStyles = makeStyles(({colors, radii, spacing}) => ({
  stamp: {
    position: 'absolute',
    top: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 4,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  true: {
    left: spacing.xxl,
    borderColor: colors.success,
    transform: [{rotate: '-12deg'}],
  },
  false: {
    right: spacing.xxl,
    borderColor: colors.error,
    transform: [{rotate: '12deg'}],
  },
  label: {fontWeight: '900', letterSpacing: 1, textTransform: 'uppercase'},
}));
