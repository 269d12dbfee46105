import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {teamListKey} from '../../../shared/api';
import {useAppNavigation, type TabParamList} from '../../../shared/navigation';
import type {Team} from '../model/types';
import {useTeamSelection} from './useActiveTeam';

type Tab = keyof TabParamList;

/** Returns a function that selects `team` and replaces the stack with its tabs. */
export function useOpenTeam() {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const {activeTeam, selectTeam} = useTeamSelection();
  const [target, setTarget] = useState<{teamId: string; tab?: Tab}>();
  const activeTeamId = activeTeam?.id;

  // The Tabs route exists only after the selection has rendered.
  useEffect(() => {
    if (target && target.teamId === activeTeamId) {
      const params = target.tab && {screen: target.tab};
      navigation.reset({routes: [{name: 'Tabs', params}]});
    }
  }, [target, activeTeamId, navigation]);

  return function openTeam(team: Team, tab?: Tab) {
    const teams = queryClient.getQueryData<Team[]>(teamListKey);
    if (!teams?.some(({id}) => id === team.id)) {
      queryClient.setQueryData(teamListKey, [...(teams ?? []), team]);
      void queryClient.invalidateQueries({queryKey: teamListKey});
    }
    selectTeam(team.id);
    setTarget({teamId: team.id, tab});
  };
}
