import {useMutation, useQueryClient} from '@tanstack/react-query';
import {
  invalidateTeamResources,
  useApi,
  type ApiClient,
} from '../../../shared/api';
import {useActiveTeam} from '../../team';

/** A mutation of the active team's content that refetches whatever shows it. */
export function useContentMutation<Variables, Result>(
  sendRequest: (
    variables: Variables,
    api: ApiClient,
    teamId: string,
  ) => Promise<Result>,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  const {id: teamId} = useActiveTeam();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables, api, teamId),
    // Not awaited: a long list refetches page by page, and the save is done.
    onSuccess: () => {
      void invalidateTeamResources(
        queryClient,
        teamId,
        'content',
        'progress',
        'knowledge',
        'documents',
      );
    },
  });
}
