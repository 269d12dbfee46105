import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {Text} from '../primitives/Text';
import {makeStyles, useTheme} from '../theme';

const ENTER_OFFSET = 120;
const DISMISS_DISTANCE = 80;

interface Props {
  title: string;
  hideTitle?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** A Sheet's surface. Dragging its header down calls `onDismiss`. */
export function SheetPanel({title, hideTitle, onDismiss, children}: Props) {
  const styles = useStyles();
  const {spacing} = useTheme();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTER_OFFSET);

  useEffect(() => offset.set(withTiming(0)), [offset]);

  const dragGesture = usePanGesture({
    onUpdate: event => offset.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
      offset.set(withTiming(0));
    },
  });
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[
        styles.panel,
        {paddingBottom: insets.bottom + spacing.sm},
        offsetStyle,
      ]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          {!hideTitle && (
            <Text role="heading" variant="headline">
              {title}
            </Text>
          )}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = makeStyles(({colors, radii, sizes, spacing}) => ({
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
    backgroundColor: colors.surface,
  },
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
}));
