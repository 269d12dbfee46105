import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useCurrentUser, useSession} from '../../../entities/session';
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
  const signOut = useMutation({mutationFn: useSession().signOut});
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
        busy={signOut.isPending}
        onPress={signOut.mutate}
      />
    </Column>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  container: {marginTop: 'auto', paddingTop: spacing.md},
}));
