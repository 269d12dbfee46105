import type {QueryClient} from '@tanstack/react-query';

/** The groups of team data that the server's change events name. */
export type LiveResource =
  | 'team'
  | 'content'
  | 'progress'
  | 'knowledge'
  | 'documents'
  | 'gaps'
  | 'notifications';

export function buildTeamKey(
  teamId: string,
  resource: LiveResource,
  ...details: unknown[]
) {
  return ['teams', teamId, resource, ...details] as const;
}

/** Builds the key of data that belongs to the user and to no single team. */
export function buildUserKey(...details: unknown[]) {
  return ['user', ...details] as const;
}

export const teamListKey = buildUserKey('teams');
export const notificationListKey = buildUserKey('notifications');

/** Refetches `resources`. Two of them include a list that spans the user's teams. */
export async function invalidateTeamResources(
  queryClient: QueryClient,
  teamId: string,
  ...resources: LiveResource[]
): Promise<void> {
  const queryKeys = [
    ...resources.map(resource => buildTeamKey(teamId, resource)),
    ...(resources.includes('team') ? [teamListKey] : []),
    ...(resources.includes('notifications') ? [notificationListKey] : []),
  ];
  await Promise.all(
    queryKeys.map(queryKey => queryClient.invalidateQueries({queryKey})),
  );
}

/** Removes the cached data of every team that is not in `teamIds`. */
export function removeOtherTeams(queryClient: QueryClient, teamIds: string[]) {
  queryClient.removeQueries({
    queryKey: ['teams'],
    predicate: ({queryKey}) => !teamIds.some(id => id === queryKey[1]),
  });
}
