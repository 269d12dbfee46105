import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCurrentUser, useSession} from '../../../entities/session';
import {createSubmitHandler, useApi} from '../../../shared/api';
import {
  Button,
  Sheet,
  SubmitButton,
  Text,
  useSnackbar,
} from '../../../shared/ui';
import {NewPasswordField} from './fields';

/** Offers a new password after a magic link has revoked the earlier one. */
export function PasswordOfferSheet() {
  const {t} = useTranslation('auth');
  const api = useApi();
  const user = useCurrentUser();
  const {isPasswordRevoked = false, updateUser} = useSession();
  const {showMessage} = useSnackbar();
  const [isVisible, setIsVisible] = useState(isPasswordRevoked);
  const form = useForm({defaultValues: {password: ''}});
  const submit = createSubmitHandler(form, async body => {
    await api.put('/me/password', {body});
    await updateUser({...user, hasPassword: true});
    setIsVisible(false);
    showMessage(t('password.saved'));
  });

  return (
    <Sheet
      visible={isVisible}
      title={t('password.offerTitle')}
      onDismiss={() => setIsVisible(false)}>
      <Text color="textSecondary">{t('password.offerMessage')}</Text>
      <NewPasswordField
        control={form.control}
        name="password"
        onSubmitEditing={submit}
      />
      <SubmitButton
        control={form.control}
        label={t('password.save')}
        onPress={submit}
      />
      <Button
        variant="text"
        label={t('password.skip')}
        onPress={() => setIsVisible(false)}
      />
    </Sheet>
  );
}
