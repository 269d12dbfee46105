import {useMutation, useQueryClient} from '@tanstack/react-query';
import {invalidateTeamResources, useApi} from '../../../shared/api';
import {useActiveTeam} from '../../team';

/** Resolves a gap, optionally linking the document that now covers it. */
export function useResolveGap() {
  const api = useApi();
  const queryClient = useQueryClient();
  const {id: teamId} = useActiveTeam();
  return useMutation({
    mutationFn: ({gapId, documentId}: {gapId: string; documentId?: string}) =>
      api.post('/teams/{teamId}/gaps/{gapId}/resolve', {
        path: {teamId, gapId},
        body: {documentId},
      }),
    onSuccess: () =>
      invalidateTeamResources(queryClient, teamId, 'gaps', 'progress'),
  });
}
