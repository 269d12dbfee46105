import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {Banner} from '../feedback/Banner';

/** Shows the error of a form that belongs to none of its fields. */
export function FormError<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}) {
  const message = useFormState({control}).errors.root?.message;
  return message ? <Banner tone="error" message={message} /> : null;
}
