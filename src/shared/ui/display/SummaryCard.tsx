import {useId, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {makeStyles, useTheme} from '../theme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The gradient card for a screen's headline figure. Text on it is `onFill`. */
export function SummaryCard({children, style}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <View style={[styles.card, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {/* A native shape with a percentage size is not redrawn when the card grows. */}
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.gradientStart} />
              <Stop offset="1" stopColor={colors.gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({colors, radii, spacing}) => ({
  card: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.large,
    backgroundColor: colors.primaryFill,
    overflow: 'hidden',
  },
}));
