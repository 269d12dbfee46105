import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {buildTeamKey, useApi, type Schemas} from '../../../shared/api';
import {mergePages, useContentMutation} from '../../content';
import {useActiveTeam} from '../../team';

export type Quiz = Schemas['Quiz'];

/** Lists active quizzes, then drafts, then archived ones. */
export function useQuizzes() {
  const api = useApi();
  const {id: teamId} = useActiveTeam();
  return useInfiniteQuery({
    queryKey: buildTeamKey(teamId, 'content', 'quizzes'),
    queryFn: ({pageParam: offset, signal}) =>
      api.get('/teams/{teamId}/quizzes', {
        path: {teamId},
        query: {offset},
        signal,
      }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: mergePages,
  });
}

export function useQuiz(quizId: string) {
  const api = useApi();
  const {id: teamId} = useActiveTeam();
  return useQuery({
    queryKey: buildTeamKey(teamId, 'content', 'quiz', quizId),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/quizzes/{quizId}', {
        path: {teamId, quizId},
        signal,
      }),
    // An editor must not start from a cached copy that a later save has replaced.
    gcTime: 0,
    meta: {persistence: 'none'},
  });
}

interface SaveVariables {
  /** Omitted to create a quiz. */
  quizId?: string;
  body: Schemas['QuizRequest'];
}

export function useSaveQuiz() {
  return useContentMutation(({quizId, body}: SaveVariables, api, teamId) =>
    quizId === undefined
      ? api.post('/teams/{teamId}/quizzes', {path: {teamId}, body})
      : api.put('/teams/{teamId}/quizzes/{quizId}', {
          path: {teamId, quizId},
          body,
        }),
  );
}
