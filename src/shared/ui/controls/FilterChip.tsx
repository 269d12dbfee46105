import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Icon, type IconName} from '../primitives/Icon';
import {Text} from '../primitives/Text';
import {Touchable} from '../primitives/Touchable';
import {makeStyles} from '../theme';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** Marks a chip that opens a picker instead of toggling. */
  dropdown?: boolean;
}

export function FilterChip({label, selected, onPress, icon, dropdown}: Props) {
  const styles = useStyles();
  const color = selected ? 'onFill' : 'text';
  return (
    <Touchable
      role={dropdown ? 'button' : 'checkbox'}
      aria-checked={dropdown ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="smallStrong"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {dropdown && <Icon name="chevron-down" size={18} color={color} />}
      </View>
    </Touchable>
  );
}

/** A line of FilterChips that scrolls to the edges of a Screen. */
export function FilterBar({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({colors, radii, spacing}) => ({
  target: {justifyContent: 'center', maxWidth: 280},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primaryFill,
    backgroundColor: colors.primaryFill,
  },
  label: {flexShrink: 1},
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  barContent: {gap: spacing.sm, paddingHorizontal: spacing.lg},
}));
