import {useInfiniteQuery} from '@tanstack/react-query';
import {buildTeamKey, useApi} from '../../../shared/api';
import {mergePages, useContentMutation} from '../../content';
import {useActiveTeam} from '../../team';

export function useQuestionReports() {
  const api = useApi();
  const {id: teamId} = useActiveTeam();
  return useInfiniteQuery({
    queryKey: buildTeamKey(teamId, 'content', 'reports'),
    queryFn: ({pageParam: offset, signal}) =>
      api.get('/teams/{teamId}/question-reports', {
        path: {teamId},
        query: {offset},
        signal,
      }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: mergePages,
  });
}

export function useDismissReport() {
  return useContentMutation((reportId: string, api, teamId) =>
    api.post('/teams/{teamId}/question-reports/{reportId}/dismiss', {
      path: {teamId, reportId},
    }),
  );
}
