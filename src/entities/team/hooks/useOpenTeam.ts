import {useQueryClient} from '@tanstack/react-query';
import {teamListKey} from '../../../shared/api';
import type {TabParamList} from '../../../shared/navigation';
import type {Team} from '../model/types';
import {useTeamSelection} from './useActiveTeam';

/** Returns a function that selects `team` and replaces the stack with its tabs. */
export function useOpenTeam() {
  const queryClient = useQueryClient();
  const {selectTeam, requestTabs} = useTeamSelection();

  return function openTeam(team: Team, tab?: keyof TabParamList) {
    const teams = queryClient.getQueryData<Team[]>(teamListKey);
    if (!teams?.some(({id}) => id === team.id)) {
      queryClient.setQueryData(teamListKey, [...(teams ?? []), team]);
      void queryClient.invalidateQueries({queryKey: teamListKey});
    }
    selectTeam(team.id);
    requestTabs({teamId: team.id, tab});
  };
}
