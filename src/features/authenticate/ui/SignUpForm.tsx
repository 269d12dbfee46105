import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../../entities/session';
import {createSubmitHandler, limits, useApi} from '../../../shared/api';
import {
  Column,
  FormTextField,
  SubmitButton,
  useDiscardGuard,
} from '../../../shared/ui';
import {EmailField, NewPasswordField} from './fields';

export function SignUpForm() {
  const {t} = useTranslation('auth');
  const api = useApi();
  const {signIn} = useSession();
  const form = useForm({
    defaultValues: {displayName: '', email: '', password: ''},
  });
  const {control} = form;
  const submit = createSubmitHandler(form, async body =>
    signIn(await api.post('/auth/signup', {body})),
  );
  useDiscardGuard(form.formState.isDirty);

  return (
    <Column gap="lg">
      <FormTextField
        required
        control={control}
        name="displayName"
        label={t('fields.displayName')}
        hint={t('fields.displayNameHint')}
        icon="account-outline"
        limits={limits.SignUpRequest.displayName}
        autoCapitalize="words"
        autoComplete="name"
        submitBehavior="submit"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('fields.password')}
        onSubmitEditing={submit}
      />
      <SubmitButton
        control={control}
        label={t('signUp.submit')}
        onPress={submit}
      />
    </Column>
  );
}
