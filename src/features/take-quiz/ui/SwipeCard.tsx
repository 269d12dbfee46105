import {useEffect, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {makeStyles} from '../../../shared/ui';
import {getCommitDistance, resolveSwipe} from '../lib/swipe';
import {SwipeStamp} from './SwipeStamp';

const ACTIVATION_DISTANCE = 8;
const TILT_DEGREES_AT_COMMIT = 6;
const ENTRANCE = {duration: 180, reduceMotion: ReduceMotion.Never};
const ENTRANCE_SCALE = 0.05;
const RETURN_SPRING = {duration: 300, dampingRatio: 0.8};

interface Props {
  isAnswered: boolean;
  onAnswer: (given: boolean) => void;
  children: ReactNode;
}

/** The draggable card. A drag changes only shared values, so it causes no render. */
export function SwipeCard({isAnswered, onAnswer, children}: Props) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const cardWidth = useSharedValue(useWindowDimensions().width);
  const offsetX = useSharedValue(0);
  const entrance = useSharedValue(0);
  const dragProgress = useDerivedValue(
    () => offsetX.get() / getCommitDistance(cardWidth.get()),
  );

  useEffect(() => {
    entrance.set(withTiming(1, ENTRANCE));
  }, [entrance]);

  const pan = usePanGesture({
    testID: 'quiz-card-pan',
    enabled: !isAnswered,
    // Vertical movement is left to the scroll view of a long statement.
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({translationX}) => {
      offsetX.set(translationX);
    },
    onDeactivate: ({translationX, velocityX, canceled}) => {
      const given = resolveSwipe(translationX, velocityX, cardWidth.get());
      offsetX.set(withSpring(0, RETURN_SPRING));
      if (given !== null && !canceled) {
        scheduleOnRN(onAnswer, given);
      }
    },
  });

  const motionStyle = useAnimatedStyle(() => {
    const motion = isMotionReduced ? 0 : 1;
    return {
      opacity: entrance.get(),
      transform: [
        {translateX: offsetX.get()},
        {rotate: `${motion * dragProgress.get() * TILT_DEGREES_AT_COMMIT}deg`},
        {scale: 1 - motion * (1 - entrance.get()) * ENTRANCE_SCALE},
      ],
    };
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        testID="quiz-card"
        onLayout={event => cardWidth.set(event.nativeEvent.layout.width)}
        style={[styles.card, motionStyle]}>
        {children}
        {!isAnswered && (
          <>
            <SwipeStamp answer dragProgress={dragProgress} />
            <SwipeStamp answer={false} dragProgress={dragProgress} />
          </>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({colors, radii, shadows}) => ({
  card: {
    flex: 1,
    borderRadius: radii.large,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
