import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {useActiveTeam} from '../../../entities/team';
import {buildTeamKey, useApi, type Schemas} from '../../../shared/api';

export type Message = Schemas['AssistantMessage'];
export type Status = Schemas['AssistantStatus'];

const EXHAUSTED_QUOTA_POLL_MS = 60_000;

// Both belong to `documents`: an upload or a deletion changes their data.
const buildStatusKey = (teamId: string) =>
  buildTeamKey(teamId, 'documents', 'assistantStatus');
const buildMessagesKey = (teamId: string) =>
  buildTeamKey(teamId, 'documents', 'assistantMessages');

export function useAssistantStatus() {
  const api = useApi();
  const {id: teamId} = useActiveTeam();
  return useQuery({
    queryKey: buildStatusKey(teamId),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/assistant', {path: {teamId}, signal}),
    refetchInterval: query =>
      query.state.data?.remainingCount === 0 && EXHAUSTED_QUOTA_POLL_MS,
  });
}

/** Lists the user's messages, newest first. */
export function useMessages() {
  const api = useApi();
  const {id: teamId} = useActiveTeam();
  return useInfiniteQuery({
    queryKey: buildMessagesKey(teamId),
    queryFn: ({pageParam, signal}) =>
      api.get('/teams/{teamId}/assistant/messages', {
        path: {teamId},
        query: {cursor: pageParam},
        signal,
      }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
  });
}

type History = InfiniteData<Schemas['AssistantMessagePage']>;

/** A refetch that finished during the request may already hold `message`. */
function prependMessage(history: History, message: Message): History {
  const [newestPage, ...olderPages] = history.pages;
  const items = [
    message,
    ...newestPage.items.filter(({id}) => id !== message.id),
  ];
  return {...history, pages: [{...newestPage, items}, ...olderPages]};
}

export function useAskQuestion() {
  const api = useApi();
  const queryClient = useQueryClient();
  const {id: teamId} = useActiveTeam();
  const queryKey = buildMessagesKey(teamId);
  return useMutation({
    mutationFn: (question: string) =>
      api.post('/teams/{teamId}/assistant/messages', {
        path: {teamId},
        body: {question},
      }),
    onSuccess: async message => {
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueryData<History>(
        queryKey,
        history => history && prependMessage(history, message),
      );
    },
    // The server may have answered although its response was lost.
    onError: () => {
      void queryClient.invalidateQueries({queryKey});
    },
    onSettled: () => {
      void queryClient.invalidateQueries({queryKey: buildStatusKey(teamId)});
    },
  });
}
