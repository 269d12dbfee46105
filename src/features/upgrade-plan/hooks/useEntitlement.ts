import {useQuery, useQueryClient} from '@tanstack/react-query';
import {
  buildTeamKey,
  invalidateTeamResources,
  useApi,
} from '../../../shared/api';

export function useEntitlement(teamId: string) {
  const api = useApi();
  return useQuery({
    queryKey: buildTeamKey(teamId, 'team', 'entitlement'),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/entitlement', {path: {teamId}, signal}),
  });
}

/** Returns an idempotent function that has the server verify and store a receipt. */
export function useRedeemReceipt() {
  const api = useApi();
  const queryClient = useQueryClient();
  return async function redeemReceipt(teamId: string, receipt: string) {
    await api.post('/teams/{teamId}/receipts', {
      path: {teamId},
      body: {receipt},
    });
    await invalidateTeamResources(queryClient, teamId, 'team');
  };
}
