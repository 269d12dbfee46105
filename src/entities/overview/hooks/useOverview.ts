import {useQuery} from '@tanstack/react-query';
import {buildTeamKey, useApi} from '../../../shared/api';
import {useActiveTeam} from '../../team';

export function useOverview() {
  const api = useApi();
  const teamId = useActiveTeam().id;
  return useQuery({
    queryKey: buildTeamKey(teamId, 'progress', 'overview'),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/overview', {path: {teamId}, signal}),
  });
}

export function useMemberHistory(memberId: string) {
  const api = useApi();
  const teamId = useActiveTeam().id;
  return useQuery({
    queryKey: buildTeamKey(teamId, 'progress', 'history', memberId),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/members/{memberId}/history', {
        path: {teamId, memberId},
        signal,
      }),
  });
}
