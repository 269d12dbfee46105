import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {buildTeamKey, useApi} from '../../../shared/api';
import {useActiveTeam} from '../../team';

/** Loads the map of `memberId`, or of the signed-in user when it is omitted. */
export function useKnowledgeMap(memberId?: string) {
  const api = useApi();
  const teamId = useActiveTeam().id;
  return useQuery({
    queryKey: buildTeamKey(teamId, 'knowledge', 'map', {memberId}),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/map', {
        path: {teamId},
        query: {memberId},
        signal,
      }),
  });
}

export function useTopicQuestions(topicId: string, memberId?: string) {
  const api = useApi();
  const teamId = useActiveTeam().id;
  return useInfiniteQuery({
    queryKey: buildTeamKey(teamId, 'knowledge', 'topic', {topicId, memberId}),
    queryFn: ({pageParam, signal}) =>
      api.get('/teams/{teamId}/map/topics/{topicId}', {
        path: {teamId, topicId},
        query: {memberId, offset: pageParam},
        signal,
      }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
  });
}

export function useTeamMap() {
  const api = useApi();
  const teamId = useActiveTeam().id;
  return useQuery({
    queryKey: buildTeamKey(teamId, 'knowledge', 'teamMap'),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/team-map', {path: {teamId}, signal}),
  });
}
