import {useTranslation} from 'react-i18next';
import {useTeams, useTeamSelection} from '../../entities/team';
import type {StackScreenProps} from '../../shared/navigation';
import {
  Banner,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  Skeleton,
  StackHeader,
} from '../../shared/ui';
import {AccountActions} from './components/AccountActions';
import {TeamList} from './components/TeamList';

export function TeamChoiceScreen({navigation}: StackScreenProps<'TeamChoice'>) {
  const {t} = useTranslation('teams');
  const query = useTeams();
  const {hasLostAccess, selectTeam} = useTeamSelection();
  return (
    <Screen
      header={<StackHeader title={t('choice.title')} />}
      onRefresh={query.refetch}>
      {hasLostAccess && (
        <Banner
          message={t('choice.lostAccess')}
          onDismiss={() => selectTeam(null)}
        />
      )}
      <QueryView query={query} skeleton={<Skeleton heights={[68, 68]} />}>
        {teams => <TeamList teams={teams} />}
      </QueryView>
      <ListGroup>
        <ListRow
          icon="ticket-confirmation-outline"
          tone="success"
          title={t('choice.join')}
          subtitle={t('choice.joinHint')}
          onPress={() => navigation.navigate('JoinTeam')}
        />
        <ListRow
          icon="store-plus-outline"
          title={t('create.title')}
          subtitle={t('choice.createHint')}
          onPress={() => navigation.navigate('CreateTeam')}
        />
      </ListGroup>
      <AccountActions />
    </Screen>
  );
}
