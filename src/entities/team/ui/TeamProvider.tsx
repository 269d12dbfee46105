import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {removeOtherTeams} from '../../../shared/api';
import {useStoredValue} from '../../../shared/lib';
import {Screen, Skeleton} from '../../../shared/ui';
import {useSession} from '../../session';
import {TeamSelectionContext} from '../hooks/useActiveTeam';
import {useTabsRequest} from '../hooks/useTabsRequest';
import {useTeams} from '../hooks/useTeams';

/** Remembers the selected team, which is active while the user is a member. */
export function TeamProvider({children}: {children: ReactNode}) {
  const queryClient = useQueryClient();
  const {cache} = useSession();
  const [teamId, selectTeam] = useStoredValue<string>(cache, 'activeTeamId');
  const {data: teams, isLoading, isFetched} = useTeams();
  const activeTeam = teams?.find(team => team.id === teamId) ?? null;
  const [lastActiveTeam, setLastActiveTeam] = useState(activeTeam);
  if (activeTeam && activeTeam !== lastActiveTeam) {
    setLastActiveTeam(activeTeam);
  }
  const hasLostAccess = Boolean(teamId && teams && !activeTeam);
  const requestTabs = useTabsRequest(activeTeam?.id);
  const selection = useMemo(
    () => ({
      activeTeam,
      lastActiveTeam,
      hasLostAccess,
      selectTeam,
      requestTabs,
    }),
    [activeTeam, lastActiveTeam, hasLostAccess, selectTeam, requestTabs],
  );

  useEffect(() => {
    if (teams) {
      removeOtherTeams(
        queryClient,
        teams.map(team => team.id),
      );
    }
  }, [queryClient, teams]);

  if (teamId === undefined) {
    return null;
  }
  // Without a cached list, the remembered team is unknown until the list loads.
  if (teamId && isLoading && !isFetched) {
    return (
      <Screen>
        <Skeleton />
      </Screen>
    );
  }
  return (
    <TeamSelectionContext value={selection}>{children}</TeamSelectionContext>
  );
}
