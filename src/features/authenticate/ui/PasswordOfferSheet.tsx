import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSession, useSetPassword} from '../../../entities/session';
import {createSubmitHandler} from '../../../shared/api';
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
  const setPassword = useSetPassword();
  const {isPasswordRevoked = false} = useSession();
  const {showMessage} = useSnackbar();
  const [isVisible, setIsVisible] = useState(isPasswordRevoked);
  const form = useForm({defaultValues: {password: ''}});
  const submit = createSubmitHandler(form, async body => {
    await setPassword(body);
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
