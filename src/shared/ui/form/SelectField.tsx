import {Icon} from '../primitives/Icon';
import {Text} from '../primitives/Text';
import {Touchable} from '../primitives/Touchable';
import {makeStyles} from '../theme';
import {FieldFrame} from './FieldFrame';

interface Props {
  label: string;
  /** The selected option's label. */
  value: string | undefined;
  placeholder?: string;
  error?: string;
  hint?: string;
  onPress: () => void;
}

/** A field that opens a picker, usually an OptionSheet. */
export function SelectField({
  value,
  placeholder = '',
  onPress,
  ...frameProps
}: Props) {
  const styles = useStyles();
  const text = value || placeholder;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        onPress={() => onPress()}
        style={[styles.box, Boolean(frameProps.error) && styles.invalid]}>
        <Text color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {text}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({colors, radii, sizes, spacing}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalid: {borderColor: colors.error},
  value: {flex: 1},
}));
