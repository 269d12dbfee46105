import {useEffect} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {makeStyles, useTheme, type ColorName} from '../theme';

const DURATION_MS = 1800;
const PARTICLE_COUNT = 28;
const PARTICLE_COLORS: ColorName[] = [
  'gradientStart',
  'successBar',
  'warningBar',
  'errorBar',
];
// Successive multiples of this angle spread evenly around a circle.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const FALL_DISTANCE = 140;

interface ParticleProps {
  index: number;
  progress: SharedValue<number>;
}

function Particle({index, progress}: ParticleProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {width} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const distance = (width / 2) * Math.sqrt((index + 4) / (PARTICLE_COUNT + 4));
  const offsetX = distance * Math.cos(index * GOLDEN_ANGLE);
  const offsetY = distance * Math.sin(index * GOLDEN_ANGLE);

  const animatedStyle = useAnimatedStyle(() => {
    const time = isMotionReduced ? 0.5 : progress.get();
    const spread = 1 - (1 - time) ** 4;
    return {
      opacity: interpolate(progress.get(), [0, 0.1, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        {translateX: offsetX * spread},
        {translateY: offsetY * spread + FALL_DISTANCE * time ** 2},
        {rotate: `${index * 40 + time * 540}deg`},
      ],
    };
  });
  const color = colors[PARTICLE_COLORS[index % PARTICLE_COLORS.length]];
  return (
    <Animated.View
      style={[styles.particle, {backgroundColor: color}, animatedStyle]}
    />
  );
}

/**
 * Plays one confetti burst over its parent on mount. With reduced motion the
 * particles fade in and out without moving.
 */
export function Celebration() {
  const styles = useStyles();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: DURATION_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);

  return (
    <View
      aria-hidden
      testID="celebration"
      style={[StyleSheet.absoluteFill, styles.overlay]}>
      {Array.from({length: PARTICLE_COUNT}, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  overlay: {pointerEvents: 'none', overflow: 'hidden', zIndex: 1},
  particle: {
    position: 'absolute',
    top: '25%',
    left: '50%',
    width: 8,
    height: 14,
    borderRadius: 2,
  },
}));
