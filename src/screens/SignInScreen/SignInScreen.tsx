import {useTranslation} from 'react-i18next';
import {useSession} from '../../entities/session';
import {SignInForm} from '../../features/authenticate';
import {PendingInviteBanner} from '../../features/open-link';
import type {StackScreenProps} from '../../shared/navigation';
import {
  Banner,
  Button,
  Column,
  Logo,
  makeStyles,
  Row,
  Screen,
  Text,
} from '../../shared/ui';

export function SignInScreen({navigation}: StackScreenProps<'SignIn'>) {
  const styles = useStyles();
  const {t} = useTranslation(['auth', 'common']);
  const {hasExpired} = useSession();
  return (
    <Screen>
      <Column gap="xxl" justify="center" style={styles.main}>
        <Column gap="lg">
          <Logo />
          <Column gap="xs">
            <Text role="heading" variant="display">
              {t('common:appName')}
            </Text>
            <Text color="textSecondary" style={styles.tagline}>
              {t('signIn.tagline')}
            </Text>
          </Column>
        </Column>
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

const useStyles = makeStyles(({spacing, typography}) => ({
  main: {flexGrow: 1, paddingTop: spacing.xxl},
  tagline: {...typography.section, fontWeight: '400'},
}));
