import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../../entities/session';
import {useSignOut} from '../../../features/end-session';
import {useAppNavigation} from '../../../shared/navigation';
import {
  Avatar,
  Button,
  Column,
  ListGroup,
  ListRow,
  makeStyles,
} from '../../../shared/ui';

export function AccountActions() {
  const styles = useStyles();
  const {t} = useTranslation('teams');
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const {signOut, isSigningOut} = useSignOut();
  return (
    <Column gap="xs" style={styles.container}>
      <ListGroup>
        <ListRow
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          subtitle={t('choice.profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      </ListGroup>
      <Button
        compact
        variant="text"
        icon="logout"
        label={t('choice.signOut')}
        busy={isSigningOut}
        onPress={signOut}
      />
    </Column>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  container: {marginTop: 'auto', paddingTop: spacing.md},
}));
