import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCurrentUser, useUpdateProfile} from '../../../entities/session';
import {createSubmitHandler, limits} from '../../../shared/api';
import {
  FormTextField,
  Sheet,
  SubmitButton,
  useDismissGuard,
  useSnackbar,
} from '../../../shared/ui';

export function NameSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation(['profile', 'auth', 'common']);
  const {displayName} = useCurrentUser();
  const {mutateAsync: updateProfile} = useUpdateProfile();
  const {showMessage} = useSnackbar();
  const form = useForm({defaultValues: {displayName}});
  const requestDismiss = useDismissGuard(form.formState.isDirty, onClose);
  const submit = createSubmitHandler(form, async values => {
    await updateProfile(values);
    onClose();
    showMessage(t('name.saved'));
  });

  return (
    <Sheet visible title={t('name.change')} onDismiss={requestDismiss}>
      <FormTextField
        required
        control={form.control}
        name="displayName"
        label={t('auth:fields.displayName')}
        hint={t('auth:fields.displayNameHint')}
        icon="account-outline"
        limits={limits.UpdateProfileRequest.displayName}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <SubmitButton
        control={form.control}
        label={t('common:actions.save')}
        onPress={submit}
      />
    </Sheet>
  );
}
