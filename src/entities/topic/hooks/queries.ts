import {useQuery} from '@tanstack/react-query';
import {buildTeamKey, useApi, type Schemas} from '../../../shared/api';
import {useContentMutation} from '../../content';
import {useActiveTeam} from '../../team';

export type Topic = Schemas['Topic'];

export function useTopics() {
  const api = useApi();
  const {id: teamId} = useActiveTeam();
  return useQuery({
    queryKey: buildTeamKey(teamId, 'content', 'topics'),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/topics', {path: {teamId}, signal}),
    select: ({items}) => items,
  });
}

interface TopicVariables<Body> {
  topicId: string;
  body: Body;
}

export function useRenameTopic() {
  return useContentMutation(
    ({topicId, body}: TopicVariables<Schemas['TopicRequest']>, api, teamId) =>
      api.put('/teams/{teamId}/topics/{topicId}', {
        path: {teamId, topicId},
        body,
      }),
  );
}

export function useMergeTopic() {
  return useContentMutation(
    (
      {topicId, body}: TopicVariables<Schemas['MergeTopicRequest']>,
      api,
      teamId,
    ) =>
      api.post('/teams/{teamId}/topics/{topicId}/merge', {
        path: {teamId, topicId},
        body,
      }),
  );
}
