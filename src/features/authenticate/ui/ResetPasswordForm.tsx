import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../../entities/session';
import {createSubmitHandler, useApi} from '../../../shared/api';
import {Column, SubmitButton, useSnackbar} from '../../../shared/ui';
import {CodeField, NewPasswordField} from './fields';

export function ResetPasswordForm({email}: {email: string}) {
  const {t} = useTranslation('auth');
  const api = useApi();
  const {signIn} = useSession();
  const {showMessage} = useSnackbar();
  const form = useForm({defaultValues: {code: '', password: ''}});
  const {control} = form;
  const submit = createSubmitHandler(form, async ({code, password}) => {
    const body = {email, code: code.trim(), password};
    await signIn(await api.post('/auth/password-reset', {body}));
    showMessage(t('password.saved'));
  });

  return (
    <Column gap="lg">
      <CodeField
        control={control}
        name="code"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        onSubmitEditing={submit}
      />
      <SubmitButton
        control={control}
        label={t('password.save')}
        onPress={submit}
      />
    </Column>
  );
}
