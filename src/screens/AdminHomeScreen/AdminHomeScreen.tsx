import {useCycleText} from '../../entities/cycle';
import {useOverview} from '../../entities/overview';
import {TeamHeader, useActiveTeam} from '../../entities/team';
import {NotificationBell} from '../../features/receive-notifications';
import {List, QueryView, Screen, Skeleton} from '../../shared/ui';
import {OverviewSections} from './components/OverviewSections';
import {PersonRow} from './components/PersonRow';
import {ProfileButton} from './components/ProfileButton';

export function AdminHomeScreen() {
  const team = useActiveTeam();
  const {formatPeriod} = useCycleText();
  const query = useOverview();
  return (
    <Screen
      scroll={false}
      header={
        <TeamHeader
          title={formatPeriod(query.data?.cycleLength ?? team.cycleLength)}
          actions={
            <>
              <NotificationBell />
              <ProfileButton />
            </>
          }
        />
      }>
      <QueryView
        query={query}
        skeleton={<Skeleton heights={[176, 204, 132]} />}>
        {overview => (
          <List
            grouped
            data={[
              ...overview.members.filter(member => member.isBehind),
              ...overview.members.filter(member => !member.isBehind),
            ]}
            keyExtractor={member => member.id}
            renderItem={({item}) => <PersonRow member={item} />}
            onRefresh={query.refetch}
            ListHeaderComponent={<OverviewSections overview={overview} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
