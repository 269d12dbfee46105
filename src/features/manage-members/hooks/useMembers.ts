import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useActiveTeam} from '../../../entities/team';
import {
  buildTeamKey,
  invalidateTeamResources,
  useApi,
  type ApiClient,
  type Schemas,
} from '../../../shared/api';

export type Member = Schemas['Member'];

export function buildMembersQuery(api: ApiClient, teamId: string) {
  return queryOptions({
    queryKey: buildTeamKey(teamId, 'team', 'members'),
    queryFn: async ({signal}) =>
      (await api.get('/teams/{teamId}/members', {path: {teamId}, signal}))
        .items,
  });
}

export function useMembers() {
  return useQuery(buildMembersQuery(useApi(), useActiveTeam().id));
}

function useMemberMutation<Change>(
  save: (teamId: string, change: Change) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  const teamId = useActiveTeam().id;
  return useMutation({
    mutationFn: (change: Change) => save(teamId, change),
    onSuccess() {
      // Not awaited: after a self-demotion or a removal, some of these refetches are refused.
      void invalidateTeamResources(
        queryClient,
        teamId,
        'progress',
        'knowledge',
      );
      return invalidateTeamResources(queryClient, teamId, 'team');
    },
  });
}

export function useSetMemberRole() {
  const api = useApi();
  return useMemberMutation(
    (teamId, {memberId, role}: {memberId: string; role: Member['role']}) =>
      api.put('/teams/{teamId}/members/{memberId}/role', {
        path: {teamId, memberId},
        body: {role},
      }),
  );
}

export function useRemoveMember() {
  const api = useApi();
  return useMemberMutation(
    (
      teamId,
      {memberId, ...query}: {memberId: string; regenerateInviteCode: boolean},
    ) =>
      api.delete('/teams/{teamId}/members/{memberId}', {
        path: {teamId, memberId},
        query,
      }),
  );
}
