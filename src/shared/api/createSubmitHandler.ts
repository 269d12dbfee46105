import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {applyFieldErrors} from './applyFieldErrors';

/** Returns a handler that validates `form`, runs `action` and shows its failure. */
export function createSubmitHandler<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  action: (values: Values) => Promise<unknown>,
): () => void {
  const {isSubmitting} = form.formState;
  const submit = form.handleSubmit(values =>
    action(values).catch(error => applyFieldErrors(error, form)),
  );
  return () => {
    // The keyboard's submit key stays active while the button is busy.
    if (!isSubmitting) {
      void submit();
    }
  };
}
