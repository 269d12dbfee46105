import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCurrentUser, useSetPassword} from '../../../entities/session';
import {createSubmitHandler} from '../../../shared/api';
import {
  FormTextField,
  SubmitButton,
  Text,
  useSnackbar,
} from '../../../shared/ui';
import {NewPasswordField} from '../../authenticate';

export function PasswordForm({onDone}: {onDone(): void}) {
  const {t} = useTranslation(['profile', 'auth']);
  const user = useCurrentUser();
  const setPassword = useSetPassword();
  const {showMessage} = useSnackbar();
  const form = useForm({defaultValues: {currentPassword: '', password: ''}});
  const {control} = form;
  const submit = createSubmitHandler(form, async body => {
    await setPassword(body);
    onDone();
    showMessage(t('auth:password.saved'));
  });

  return (
    <>
      <Text color="textSecondary">{t('password.message')}</Text>
      {user.hasPassword && (
        <FormTextField
          required
          secureTextEntry
          control={control}
          name="currentPassword"
          label={t('password.current')}
          icon="lock-outline"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <NewPasswordField
        control={control}
        name="password"
        onSubmitEditing={submit}
      />
      <SubmitButton
        control={control}
        label={t('auth:password.save')}
        onPress={submit}
      />
    </>
  );
}
