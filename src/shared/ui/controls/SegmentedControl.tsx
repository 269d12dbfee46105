import {View} from 'react-native';
import {Text} from '../primitives/Text';
import {Touchable} from '../primitives/Touchable';
import {makeStyles} from '../theme';

interface Props<Value> {
  options: readonly {value: Value; label: string}[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** With a label the control is a radio group for a form value; without, a tab list. */
  label?: string;
}

export function SegmentedControl<Value extends string | number | boolean>({
  options,
  value,
  onChange,
  label,
}: Props<Value>) {
  const styles = useStyles();
  const isRadioGroup = label !== undefined;
  return (
    <View
      role={isRadioGroup ? 'radiogroup' : 'tablist'}
      aria-label={label}
      style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role={isRadioGroup ? 'radio' : 'tab'}
            aria-checked={isRadioGroup ? isSelected : undefined}
            aria-selected={isRadioGroup ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="smallStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.4}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const THUMB_INSET = 3;

const useStyles = makeStyles(({colors, radii, shadows, spacing}) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: THUMB_INSET,
    borderRadius: radii.control,
    backgroundColor: colors.neutralContainer,
  },
  segment: {flexGrow: 1, flexShrink: 1, paddingVertical: THUMB_INSET},
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - THUMB_INSET,
  },
  selectedThumb: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.card,
  },
}));
