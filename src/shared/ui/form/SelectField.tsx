import {useState} from 'react';
import {OptionSheet, type Option} from '../overlay/OptionSheet';
import {Icon} from '../primitives/Icon';
import {Text} from '../primitives/Text';
import {Touchable} from '../primitives/Touchable';
import {makeStyles} from '../theme';
import {FieldFrame} from './FieldFrame';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Shown while `value` matches no option. */
  placeholder?: string;
  error?: string;
  hint?: string;
}

/** A field that shows the selected option and opens the others in a sheet. */
export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder = '',
  ...frameProps
}: Props<Value>) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);
  const text = selected?.label ?? placeholder;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[styles.box, Boolean(frameProps.error) && styles.invalid]}>
        <Text color={selected ? 'text' : 'textSecondary'} style={styles.value}>
          {text}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        onDismiss={() => setIsOpen(false)}
        title={frameProps.label}
        options={options}
        value={value}
        onSelect={onChange}
      />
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
