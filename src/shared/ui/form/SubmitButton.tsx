import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {Button} from '../controls/Button';
import {FormError} from './FormError';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  label: string;
  onPress: () => void;
}

/** A form's main button, busy while it submits, below the form's own error. */
export function SubmitButton<Values extends FieldValues>({
  control,
  ...buttonProps
}: Props<Values>) {
  const {isSubmitting} = useFormState({control});
  return (
    <>
      <FormError control={control} />
      <Button {...buttonProps} busy={isSubmitting} />
    </>
  );
}
