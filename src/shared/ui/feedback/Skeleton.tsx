import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {makeStyles} from '../theme';

const PULSE_DURATION_MS = 800;
const DEFAULT_HEIGHTS = [72, 72, 72, 72];

/** Pulsing placeholder cards, one per entry of `heights`. */
export function Skeleton({heights = DEFAULT_HEIGHTS}: {heights?: number[]}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);

  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Animated.View style={[styles.blocks, pulseStyle]}>
        {heights.map((height, index) => (
          <View key={index} style={[styles.block, {height}]} />
        ))}
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({colors, radii, spacing}) => ({
  blocks: {gap: spacing.md},
  block: {borderRadius: radii.card, backgroundColor: colors.neutralContainer},
}));
