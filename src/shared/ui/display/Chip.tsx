import {View} from 'react-native';
import {Icon, type IconName} from '../primitives/Icon';
import {Text} from '../primitives/Text';
import {makeStyles, useTheme, type Tone} from '../theme';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A non-interactive status label. Wrap it in a Row to keep its own width. */
export function Chip({label, tone = 'neutral', icon}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={[styles.chip, {backgroundColor: colors[`${tone}Container`]}]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({radii, spacing}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: {flexShrink: 1},
}));
