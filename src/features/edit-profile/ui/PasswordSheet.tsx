import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCurrentUser, useSetPassword} from '../../../entities/session';
import {createSubmitHandler} from '../../../shared/api';
import {
  FormTextField,
  Sheet,
  SubmitButton,
  Text,
  useDismissGuard,
  useSnackbar,
} from '../../../shared/ui';
import {NewPasswordField} from '../../authenticate';

interface Props {
  title: string;
  onClose(): void;
}

export function PasswordSheet({title, onClose}: Props) {
  const {t} = useTranslation(['profile', 'auth']);
  const user = useCurrentUser();
  const setPassword = useSetPassword();
  const {showMessage} = useSnackbar();
  const form = useForm({defaultValues: {currentPassword: '', password: ''}});
  const {control} = form;
  const requestDismiss = useDismissGuard(form.formState.isDirty, onClose);
  const submit = createSubmitHandler(form, async body => {
    await setPassword(body);
    onClose();
    showMessage(t('auth:password.saved'));
  });

  return (
    <Sheet visible title={title} onDismiss={requestDismiss}>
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
    </Sheet>
  );
}
