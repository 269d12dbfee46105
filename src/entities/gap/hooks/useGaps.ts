import {useInfiniteQuery} from '@tanstack/react-query';
import {buildTeamKey, useApi, type Schemas} from '../../../shared/api';
import {useActiveTeam} from '../../team';

export type Gap = Schemas['Gap'];

/** Lists the active team's gaps that have `status`, newest first. */
export function useGaps(status: Gap['status']) {
  const api = useApi();
  const {id: teamId} = useActiveTeam();
  return useInfiniteQuery({
    queryKey: buildTeamKey(teamId, 'gaps', status),
    queryFn: ({pageParam, signal}) =>
      api.get('/teams/{teamId}/gaps', {
        path: {teamId},
        query: {status, cursor: pageParam},
        signal,
      }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
  });
}
