import {useTranslation} from 'react-i18next';
import {SignUpForm} from '../../features/authenticate';
import {FormIntro, Screen, StackHeader} from '../../shared/ui';

export function SignUpScreen() {
  const {t} = useTranslation('auth');
  return (
    <Screen header={<StackHeader />}>
      <FormIntro
        icon="account-plus-outline"
        title={t('signUp.title')}
        message={t('signUp.message')}
      />
      <SignUpForm />
    </Screen>
  );
}
