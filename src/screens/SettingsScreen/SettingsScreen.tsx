import {useTranslation} from 'react-i18next';
import {TeamHeader, useActiveTeam, useTeams} from '../../entities/team';
import {DeleteTeamRow, LeaveTeamRow} from '../../features/manage-team';
import {ListGroup, QueryView, Screen} from '../../shared/ui';
import {PeopleSection} from './components/PeopleSection';
import {TeamSection} from './components/TeamSection';
import {TrainingSection} from './components/TrainingSection';

export function SettingsScreen() {
  const {t} = useTranslation();
  const query = useTeams();
  const team = useActiveTeam();
  return (
    <Screen
      header={<TeamHeader title={t('tabs.settings')} />}
      onRefresh={query.refetch}>
      <QueryView query={query}>
        {() => (
          <>
            <PeopleSection />
            <TrainingSection />
            <TeamSection />
            <ListGroup>
              <LeaveTeamRow team={team} />
              <DeleteTeamRow team={team} />
            </ListGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
