import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useActiveTeam} from '../../../entities/team';
import {invalidateTeamResources, useApi} from '../../../shared/api';
import {useSnackbar} from '../../../shared/ui';

/** Runs `action` on a document. A failure is shown in a snackbar. */
export function useDocumentAction(
  documentId: string,
  action: 'generate' | 'retry' | 'keep',
) {
  const api = useApi();
  const queryClient = useQueryClient();
  const teamId = useActiveTeam().id;
  const {showError} = useSnackbar();
  return useMutation({
    mutationFn: () =>
      api.post(`/teams/{teamId}/documents/{documentId}/${action}`, {
        path: {teamId, documentId},
      }),
    onError: showError,
    onSettled: () => invalidateTeamResources(queryClient, teamId, 'documents'),
  });
}

export function useDeleteDocument(documentId: string, onDeleted: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  const teamId = useActiveTeam().id;
  const {showError} = useSnackbar();
  return useMutation({
    mutationFn: () =>
      api.delete('/teams/{teamId}/documents/{documentId}', {
        path: {teamId, documentId},
      }),
    onSuccess: onDeleted,
    onError: showError,
    onSettled: () =>
      invalidateTeamResources(queryClient, teamId, 'documents', 'content'),
  });
}
