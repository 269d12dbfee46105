import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {buildTeamKey, useApi} from '../../../shared/api';
import {useActiveTeam} from '../../team';

/** The standings of the open cycle. */
export function useLeaderboard() {
  const api = useApi();
  const teamId = useActiveTeam().id;
  return useQuery({
    queryKey: buildTeamKey(teamId, 'progress', 'leaderboard'),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/leaderboard', {path: {teamId}, signal}),
  });
}

export function useCycleLeaderboard(cycleId: string) {
  const api = useApi();
  const teamId = useActiveTeam().id;
  return useQuery({
    queryKey: buildTeamKey(teamId, 'progress', 'leaderboard', cycleId),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/cycles/{cycleId}/leaderboard', {
        path: {teamId, cycleId},
        signal,
      }),
  });
}

/** The closed cycles with their winners, newest first. */
export function usePastCycles() {
  const api = useApi();
  const teamId = useActiveTeam().id;
  return useInfiniteQuery({
    queryKey: buildTeamKey(teamId, 'progress', 'pastCycles'),
    queryFn: ({pageParam, signal}) =>
      api.get('/teams/{teamId}/cycles', {
        path: {teamId},
        query: {beforeIndex: pageParam},
        signal,
      }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: page => page.nextBeforeIndex,
    select: ({pages}) => pages.flatMap(page => page.items),
  });
}
