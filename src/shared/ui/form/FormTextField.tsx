import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {translateError} from '../../i18n';
import {TextField, type TextFieldProps} from './TextField';
import {validateText, type TextLimits} from './validateText';

interface Props<Values extends FieldValues>
  extends Omit<
    TextFieldProps,
    'value' | 'onChangeText' | 'onBlur' | 'error' | 'counterLimit' | 'ref'
  > {
  control: Control<Values>;
  name: FieldPath<Values>;
  required?: boolean;
  limits?: TextLimits;
  /** Shows a counter against `limits.maxLength`. */
  counter?: boolean;
  /** Runs after `required` and `limits` pass; returns an error sentence. */
  validate?: (value: string) => string | undefined;
}

/** A TextField bound to a string field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  required = false,
  limits,
  counter,
  validate,
  ...fieldProps
}: Props<Values>) {
  const {field, fieldState} = useController({
    control,
    name,
    rules: {
      validate: (value: string = '') =>
        validateText(value, required, limits) ?? validate?.(value),
    },
  });
  const {error} = fieldState;
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error && (error.message || translateError(error.type))}
      counterLimit={counter ? limits?.maxLength : undefined}
    />
  );
}
