import {useInfiniteQuery} from '@tanstack/react-query';
import {buildTeamKey, useApi} from '../../../shared/api';
import {useActiveTeam} from '../../team';

export type MistakeScope =
  | {kind: 'own' | 'team'}
  | {kind: 'member'; memberId: string};

export function useMistakes(scope: MistakeScope) {
  const api = useApi();
  const teamId = useActiveTeam().id;
  return useInfiniteQuery({
    queryKey: buildTeamKey(teamId, 'knowledge', 'mistakes', scope),
    queryFn: ({pageParam: offset, signal}) => {
      const path = {teamId};
      const memberId = scope.kind === 'member' ? scope.memberId : undefined;
      return scope.kind === 'team'
        ? api.get('/teams/{teamId}/team-mistakes', {
            path,
            query: {offset},
            signal,
          })
        : api.get('/teams/{teamId}/mistakes', {
            path,
            query: {memberId, offset},
            signal,
          });
    },
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
  });
}
