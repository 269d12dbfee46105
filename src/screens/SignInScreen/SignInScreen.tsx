import {useTranslation} from 'react-i18next';
import {useSession} from '../../entities/session';
import {SignInForm} from '../../features/authenticate';
import {PendingInviteBanner} from '../../features/open-link';
import type {StackScreenProps} from '../../shared/navigation';
import {
  Banner,
  Button,
  Column,
  makeStyles,
  Row,
  Screen,
  Text,
} from '../../shared/ui';
import {Brand} from './components/Brand';

export function SignInScreen({navigation}: StackScreenProps<'SignIn'>) {
  const styles = useStyles();
  const {t} = useTranslation('auth');
  const {hasExpired} = useSession();
  return (
    <Screen>
      <Column gap="xxl" justify="center" style={styles.main}>
        <Brand />
        {hasExpired && (
          <Banner tone="warning" message={t('signIn.sessionEnded')} />
        )}
        <PendingInviteBanner />
        <SignInForm />
      </Column>
      <Row wrap gap="xs" justify="center">
        <Text variant="small" color="textSecondary">
          {t('signIn.newHere')}
        </Text>
        <Button
          compact
          variant="text"
          label={t('signIn.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </Row>
    </Screen>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  main: {flexGrow: 1, paddingTop: spacing.xxl},
}));
