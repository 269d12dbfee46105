import {useState, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import {countCharacters} from '../../lib';
import {IconButton} from '../controls/IconButton';
import {Icon, type IconName} from '../primitives/Icon';
import {Text} from '../primitives/Text';
import {makeStyles, useTheme} from '../theme';
import {FieldFrame} from './FieldFrame';

export interface TextFieldProps extends Omit<TextInputProps, 'value'> {
  label: string;
  value: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  icon?: IconName;
  error?: string;
  hint?: string;
  /** Shows a character counter. Input beyond the limit is kept, not truncated. */
  counterLimit?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

function Counter({value, limit}: {value: string; limit: number}) {
  const count = countCharacters(value);
  return (
    <Text variant="caption" color={count > limit ? 'error' : 'textSecondary'}>
      {`${count}/${limit}`}
    </Text>
  );
}

export function TextField({
  label,
  hideLabel,
  icon,
  error,
  hint,
  counterLimit,
  trailing,
  secureTextEntry,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame
      label={hideLabel ? undefined : label}
      error={error}
      hint={hint}
      counter={
        counterLimit ? (
          <Counter value={inputProps.value} limit={counterLimit} />
        ) : null
      }>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {icon && <Icon name={icon} size={22} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          // iOS scrolls a multiline field above the keyboard only if it does not scroll itself.
          scrollEnabled={inputProps.multiline ? false : undefined}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'field.hidePassword' : 'field.showPassword')}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({colors, radii, sizes, spacing, typography}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}`},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 96, textAlignVertical: 'top'},
}));
