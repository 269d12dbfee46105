import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {makeStyles, useTheme, type ColorName} from '../theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_DURATION_MS = 700;

interface Props {
  /** Filled share of the ring, from 0 to 1. */
  fraction: number;
  size?: number;
  strokeWidth?: number;
  color?: ColorName;
  trackColor?: ColorName;
  /** Centred content, which states the figure for screen readers. */
  children?: ReactNode;
}

/** The default colours suit a SummaryCard. */
export function ProgressRing({
  fraction,
  size = 92,
  strokeWidth = 10,
  color = 'onFill',
  trackColor = 'onFillDivider',
  children,
}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(Math.min(fraction, 1), {duration: FILL_DURATION_MS}),
    );
  }, [fraction, progress]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));
  const circle = {cx: size / 2, cy: size / 2, r: radius, strokeWidth};

  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size} fill="none">
          <Circle {...circle} stroke={colors[trackColor]} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  ring: {alignItems: 'center', justifyContent: 'center'},
  drawing: {position: 'absolute', transform: [{rotate: '-90deg'}]},
}));
