import {useQueries, type UseQueryResult} from '@tanstack/react-query';
import {useCurrentUser} from '../../../entities/session';
import {useTeams} from '../../../entities/team';
import {buildTeamKey, useApi, type Schemas} from '../../../shared/api';

type TeamReminder = Schemas['CycleReminder'] & {teamId: string};

function combineTeams(results: UseQueryResult<TeamReminder[]>[]) {
  return results.every(({data}) => data)
    ? results.flatMap(({data = []}) => data)
    : null;
}

/**
 * Returns the upcoming due notices and reminders of every team in which the
 * user is staff, or `null` until all are known. The server has applied rests,
 * the goal, quiet hours and the user's toggles.
 */
export function useCycleReminders(): TeamReminder[] | null {
  const api = useApi();
  const {language, notifications: toggles} = useCurrentUser();
  const {data: teams} = useTeams();
  const reminders = useQueries({
    queries: (teams ?? [])
      .filter(team => team.role === 'staff')
      .map(({id: teamId}) => ({
        queryKey: buildTeamKey(
          teamId,
          'progress',
          'reminders',
          language,
          toggles,
        ),
        async queryFn() {
          const list = await api.get('/teams/{teamId}/cycle-reminders', {
            path: {teamId},
          });
          return list.reminders.map(reminder => ({...reminder, teamId}));
        },
        meta: {persistence: 'none' as const},
      })),
    combine: combineTeams,
  });
  return teams ? reminders : null;
}
