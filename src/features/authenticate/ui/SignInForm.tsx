import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../../entities/session';
import {createSubmitHandler, useApi} from '../../../shared/api';
import {useAppNavigation} from '../../../shared/navigation';
import {
  Button,
  Column,
  FormTextField,
  Row,
  SubmitButton,
} from '../../../shared/ui';
import {EmailField} from './fields';

export function SignInForm() {
  const {t} = useTranslation('auth');
  const navigation = useAppNavigation();
  const api = useApi();
  const {signIn} = useSession();
  const form = useForm({defaultValues: {email: '', password: ''}});
  const {control} = form;
  const submit = createSubmitHandler(form, async body =>
    signIn(await api.post('/auth/login', {body})),
  );
  const openCodeScreen = (name: 'MagicLink' | 'ResetPassword') =>
    navigation.navigate(name, {email: form.getValues('email')});

  return (
    <Column>
      <EmailField
        control={control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Column gap="none">
        <FormTextField
          required
          secureTextEntry
          control={control}
          name="password"
          label={t('fields.password')}
          icon="lock-outline"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <Row justify="flex-end">
          <Button
            compact
            variant="text"
            label={t('signIn.forgotPassword')}
            onPress={() => openCodeScreen('ResetPassword')}
          />
        </Row>
      </Column>
      <SubmitButton
        control={control}
        label={t('signIn.submit')}
        onPress={submit}
      />
      <Button
        variant="secondary"
        icon="email-fast-outline"
        label={t('signIn.requestLink')}
        onPress={() => openCodeScreen('MagicLink')}
      />
    </Column>
  );
}
