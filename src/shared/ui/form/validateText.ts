import {translateError} from '../../i18n';
import {countCharacters} from '../../lib';

export interface TextLimits {
  minLength?: number;
  maxLength?: number;
}

/** Returns the error sentence for `value`, or undefined when it is valid. */
export function validateText(
  value: string,
  isRequired: boolean,
  {minLength = 0, maxLength = Infinity}: TextLimits = {},
): string | undefined {
  if (value.trim() === '') {
    return isRequired ? translateError('required') : undefined;
  }
  const characterCount = countCharacters(value);
  if (characterCount < minLength) {
    return translateError('too_short', minLength);
  }
  if (characterCount > maxLength) {
    return translateError('too_long', maxLength);
  }
  return undefined;
}
