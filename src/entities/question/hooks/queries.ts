import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import {buildTeamKey, useApi, type Schemas} from '../../../shared/api';
import {useIsOnline} from '../../../shared/lib';
import {mergePages, useContentMutation} from '../../content';
import {useActiveTeam} from '../../team';
import type {Question, QuestionFilter} from '../model/types';
import {useDebouncedValue} from './useDebouncedValue';

export const MAX_SEARCH_LENGTH = 100;
const SEARCH_DELAY_MS = 250;

/** Lists questions, newest first. The last result stays while the filter changes. */
export function useQuestions(filter: QuestionFilter = {}) {
  const api = useApi();
  const {id: teamId} = useActiveTeam();
  const search = useDebouncedValue(
    filter.search?.trim() || undefined,
    SEARCH_DELAY_MS,
  );
  const isOnline = useIsOnline();
  const query = {...filter, search};
  return useInfiniteQuery({
    queryKey: buildTeamKey(teamId, 'content', 'questions', query),
    queryFn: ({pageParam: offset, signal}) =>
      api.get('/teams/{teamId}/questions', {
        path: {teamId},
        query: {...query, offset},
        signal,
      }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: mergePages,
    // Offline, no new result arrives, so the previous one would pass for it.
    placeholderData: isOnline ? keepPreviousData : undefined,
    meta: search ? {persistence: 'none'} : undefined,
  });
}

export function useQuestion(questionId: string) {
  const api = useApi();
  const {id: teamId} = useActiveTeam();
  return useQuery({
    queryKey: buildTeamKey(teamId, 'content', 'question', questionId),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/questions/{questionId}', {
        path: {teamId, questionId},
        signal,
      }),
    // An editor must not start from a cached copy that a later save has replaced.
    gcTime: 0,
    meta: {persistence: 'none'},
  });
}

interface SaveVariables {
  /** Omitted to create a question. */
  questionId?: string;
  body: Schemas['QuestionRequest'];
}

export function useSaveQuestion() {
  return useContentMutation(({questionId, body}: SaveVariables, api, teamId) =>
    questionId === undefined
      ? api.post('/teams/{teamId}/questions', {path: {teamId}, body})
      : api.put('/teams/{teamId}/questions/{questionId}', {
          path: {teamId, questionId},
          body,
        }),
  );
}

interface StatusVariables {
  questionId: string;
  status: Question['status'];
}

export function useSetQuestionStatus() {
  return useContentMutation(
    ({questionId, status}: StatusVariables, api, teamId) =>
      api.put('/teams/{teamId}/questions/{questionId}/status', {
        path: {teamId, questionId},
        body: {status},
      }),
  );
}
