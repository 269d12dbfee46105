import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import {translateError} from '../i18n';
import {ApiError} from './ApiError';

/**
 * Shows the field errors of `error` beside the fields of `form`. When none
 * matches a field, it sets `errors.root` instead and returns false.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  const fieldErrors = (error instanceof ApiError ? error.fields : []).filter(
    ({field}) => form.getValues(field as Path<Values>) !== undefined,
  );
  fieldErrors.forEach(({field, code}, index) =>
    form.setError(
      field as Path<Values>,
      {type: code, message: translateError(code)},
      {shouldFocus: index === 0},
    ),
  );
  if (fieldErrors.length === 0) {
    form.setError('root', {message: translateError(error)});
  }
  return fieldErrors.length > 0;
}
