import {createContext} from 'react';
import {useRequiredContext} from '../../../shared/lib';
import type {Team} from '../model/types';

interface TeamSelection {
  activeTeam: Team | null;
  /** True when the user is no longer a member of the selected team. */
  hasLostAccess: boolean;
  selectTeam(teamId: string | null): void;
}

export const TeamSelectionContext = createContext<TeamSelection | null>(null);

export function useTeamSelection(): TeamSelection {
  return useRequiredContext(TeamSelectionContext);
}

/** Returns the selected team, and throws when there is none. */
export function useActiveTeam(): Team {
  const {activeTeam} = useTeamSelection();
  if (!activeTeam) {
    throw new Error('useActiveTeam requires a selected team');
  }
  return activeTeam;
}
