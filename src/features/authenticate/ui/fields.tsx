import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {limits} from '../../../shared/api';
import {FormTextField} from '../../../shared/ui';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;
const CODE_PATTERN = /^\d{6}$/;

interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  returnKeyType?: 'next' | 'go';
  onSubmitEditing(): void;
}

export function EmailField<Values extends FieldValues>(
  props: FieldProps<Values>,
) {
  const {t} = useTranslation('auth');
  return (
    <FormTextField
      required
      label={t('fields.email')}
      icon="email-outline"
      limits={limits.SignUpRequest.email}
      validate={value =>
        EMAIL_PATTERN.test(value) ? undefined : t('errors.invalid_email')
      }
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      submitBehavior="submit"
      returnKeyType="next"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: FieldProps<Values> & {label?: string},
) {
  const {t} = useTranslation('auth');
  const passwordLimits = limits.SignUpRequest.password;
  return (
    <FormTextField
      required
      secureTextEntry
      label={t('fields.newPassword')}
      hint={t('fields.passwordHint', {minLength: passwordLimits.minLength})}
      icon="lock-outline"
      limits={passwordLimits}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}

/** The code that the server sends by e-mail. */
export function CodeField<Values extends FieldValues>(
  props: FieldProps<Values>,
) {
  const {t} = useTranslation('auth');
  return (
    <FormTextField
      required
      label={t('fields.code')}
      icon="key-outline"
      validate={value =>
        CODE_PATTERN.test(value.trim()) ? undefined : t('fields.codeFormat')
      }
      inputMode="numeric"
      autoComplete="one-time-code"
      returnKeyType="go"
      {...props}
    />
  );
}
