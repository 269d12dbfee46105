import {useTranslation} from 'react-i18next';
import {
  Column,
  Logo,
  makeStyles,
  Row,
  Text,
  useIsShortWindow,
} from '../../../shared/ui';

export function Brand() {
  const styles = useStyles();
  const {t} = useTranslation(['auth', 'common']);
  const isShortWindow = useIsShortWindow();
  const appName = (
    <Text role="heading" variant={isShortWindow ? 'title' : 'display'}>
      {t('common:appName')}
    </Text>
  );

  if (isShortWindow) {
    return (
      <Row gap="md">
        <Logo size={48} />
        {appName}
      </Row>
    );
  }
  return (
    <Column gap="lg">
      <Logo />
      <Column gap="xs">
        {appName}
        <Text color="textSecondary" style={styles.tagline}>
          {t('signIn.tagline')}
        </Text>
      </Column>
    </Column>
  );
}

const useStyles = makeStyles(({typography}) => ({
  tagline: {...typography.section, fontWeight: '400'},
}));
