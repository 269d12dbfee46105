import {createContext} from 'react';
import {useRequiredContext} from '../../../shared/lib';
import type {Team} from '../model/types';
import type {TabsRequest} from './useTabsRequest';

interface TeamSelection {
  activeTeam: Team | null;
  /** Equals `activeTeam`, and keeps its value when that becomes null. */
  lastActiveTeam: Team | null;
  /** True when the user is no longer a member of the selected team. */
  hasLostAccess: boolean;
  selectTeam(teamId: string | null): void;
  requestTabs(request: TabsRequest): void;
}

export const TeamSelectionContext = createContext<TeamSelection | null>(null);

export function useTeamSelection(): TeamSelection {
  return useRequiredContext(TeamSelectionContext);
}

/**
 * Returns the selected team, and throws before any is selected. A closed team is
 * still returned, because an open sheet unmounts one render after its screen.
 */
export function useActiveTeam(): Team {
  const {lastActiveTeam} = useTeamSelection();
  if (!lastActiveTeam) {
    throw new Error('useActiveTeam requires a selected team');
  }
  return lastActiveTeam;
}
