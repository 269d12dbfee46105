import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCurrentUser, useSession} from '../../../entities/session';
import {createSubmitHandler, useApi} from '../../../shared/api';
import {translateError} from '../../../shared/i18n';
import {
  Banner,
  Button,
  SubmitButton,
  Text,
  useSnackbar,
} from '../../../shared/ui';
import {CodeField} from '../../authenticate';

export function ConfirmEmailForm({onDone}: {onDone(): void}) {
  const {t} = useTranslation(['profile', 'auth']);
  const api = useApi();
  const {email} = useCurrentUser();
  const {updateUser} = useSession();
  const {showMessage} = useSnackbar();
  const resend = useMutation({
    mutationFn: () => api.post('/me/email-confirmation'),
  });
  const form = useForm({defaultValues: {code: ''}});
  const submit = createSubmitHandler(form, async ({code}) => {
    const body = {code: code.trim()};
    await updateUser(await api.post('/me/email-confirmation/redeem', {body}));
    onDone();
    showMessage(t('email.confirmed'));
  });

  return (
    <>
      <Text color="textSecondary">{t('email.sheetMessage', {email})}</Text>
      {resend.isSuccess && (
        <Banner tone="success" message={t('auth:code.resent')} />
      )}
      {resend.isError && (
        <Banner tone="error" message={translateError(resend.error)} />
      )}
      <CodeField control={form.control} name="code" onSubmitEditing={submit} />
      <SubmitButton
        control={form.control}
        label={t('email.submit')}
        onPress={submit}
      />
      <Button
        variant="text"
        label={t('email.resend')}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
    </>
  );
}
