import {View} from 'react-native';
import {makeStyles, useTheme, type ColorName} from '../theme';

interface Segment {
  /** Share of the track, from 0 to 1. */
  fraction: number;
  color: ColorName;
}

interface StackedProps {
  segments: Segment[];
  trackColor?: ColorName;
  /** Omit when adjacent text states the same figures; the bar is then decorative. */
  label?: string;
}

export function StackedBar({
  segments,
  trackColor = 'divider',
  label,
}: StackedProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const total = segments.reduce((sum, {fraction}) => sum + fraction, 0);
  const accessibilityProps = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(Math.min(total, 1) * 100),
      } as const)
    : {'aria-hidden': true};
  return (
    <View
      style={[styles.track, {backgroundColor: colors[trackColor]}]}
      {...accessibilityProps}>
      {segments
        .filter(({fraction}) => fraction > 0)
        .map(({fraction, color}) => (
          <View
            key={color}
            style={{
              width: `${fraction * 100}%`,
              backgroundColor: colors[color],
            }}
          />
        ))}
    </View>
  );
}

interface Props extends Omit<StackedProps, 'segments'> {
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({fraction, color = 'primary', ...barProps}: Props) {
  return <StackedBar segments={[{fraction, color}]} {...barProps} />;
}

const useStyles = makeStyles(({radii}) => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
}));
