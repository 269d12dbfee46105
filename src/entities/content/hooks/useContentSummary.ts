import {useQuery} from '@tanstack/react-query';
import {buildTeamKey, useApi} from '../../../shared/api';
import {useActiveTeam} from '../../team';

export function useContentSummary() {
  const api = useApi();
  const {id: teamId} = useActiveTeam();
  return useQuery({
    queryKey: buildTeamKey(teamId, 'content', 'summary'),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/content-summary', {path: {teamId}, signal}),
  });
}
