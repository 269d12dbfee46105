import {useQuery} from '@tanstack/react-query';
import {buildTeamKey, useApi} from '../../../shared/api';
import {useActiveTeam} from '../../team';

/** Lists the drafts of one document, or all of the team's drafts. */
export function useDrafts(documentId?: string) {
  const api = useApi();
  const teamId = useActiveTeam().id;
  return useQuery({
    queryKey: buildTeamKey(teamId, 'content', 'drafts', {documentId}),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/drafts', {
        path: {teamId},
        query: {documentId},
        signal,
      }),
    refetchOnMount: 'always',
  });
}
