import {useQuery} from '@tanstack/react-query';
import {buildTeamKey, useApi} from '../../../shared/api';
import {useActiveTeam} from '../../team';
import {hasRunningJob} from '../model/document';

// Covers a dropped socket, which would otherwise leave "Processing" on screen.
const POLL_INTERVAL_MS = 5000;

export function useDocuments() {
  const api = useApi();
  const teamId = useActiveTeam().id;
  return useQuery({
    queryKey: buildTeamKey(teamId, 'documents', 'list'),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/documents', {path: {teamId}, signal}),
    // The question counts change with content, which has its own live event.
    refetchOnMount: 'always',
    refetchInterval: ({state}) =>
      state.data?.items.some(hasRunningJob) ? POLL_INTERVAL_MS : false,
  });
}
