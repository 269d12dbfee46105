import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  buildTeamKey,
  invalidateTeamResources,
  useApi,
  type Schemas,
} from '../../../shared/api';
import {useActiveTeam} from '../../team';

/** The settings with the state of the open cycle, which attempts change. */
export function useCycleSettings() {
  const api = useApi();
  const teamId = useActiveTeam().id;
  return useQuery({
    queryKey: buildTeamKey(teamId, 'progress', 'cycleSettings'),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/cycle-settings', {path: {teamId}, signal}),
  });
}

export function useAutoPilotPreview(query: {
  activePerCycle: number;
  restInterval?: number;
}) {
  const api = useApi();
  const teamId = useActiveTeam().id;
  return useQuery({
    queryKey: buildTeamKey(teamId, 'progress', 'autoPilotPreview', query),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/auto-pilot/preview', {
        path: {teamId},
        query,
        signal,
      }),
    placeholderData: keepPreviousData,
    meta: {persistence: 'none'},
  });
}

function useSettingsMutation<Body>(
  save: (teamId: string, body: Body) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  const teamId = useActiveTeam().id;
  return useMutation({
    mutationFn: (body: Body) => save(teamId, body),
    onSuccess: () =>
      invalidateTeamResources(
        queryClient,
        teamId,
        'team',
        'progress',
        'knowledge',
      ),
  });
}

export function useSaveCycleRules() {
  const api = useApi();
  return useSettingsMutation((teamId, body: Schemas['CycleRules']) =>
    api.put('/teams/{teamId}/cycle-rules', {path: {teamId}, body}),
  );
}

export function useSaveAutoPilot() {
  const api = useApi();
  return useSettingsMutation((teamId, body: Schemas['AutoPilotSettings']) =>
    api.put('/teams/{teamId}/auto-pilot', {path: {teamId}, body}),
  );
}
