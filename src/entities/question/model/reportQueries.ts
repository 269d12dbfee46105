import {useInfiniteQuery} from '@tanstack/react-query';
import {buildTeamKey, useApi} from '../../../shared/api';
import {offsetPaging, useContentMutation} from '../../content';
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
    ...offsetPaging,
  });
}

export function useDismissReport() {
  return useContentMutation((reportId: string, api, teamId) =>
    api.post('/teams/{teamId}/question-reports/{reportId}/dismiss', {
      path: {teamId, reportId},
    }),
  );
}
