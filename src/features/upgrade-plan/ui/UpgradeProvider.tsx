import {useCallback, useState, type ReactNode} from 'react';
import {useTeamSelection} from '../../../entities/team';
import {ShowUpgradeSheetContext} from '../hooks/useProGate';
import {UpgradeSheet} from './UpgradeSheet';

/** Hosts the one upgrade sheet that every Pro gate opens. */
export function UpgradeProvider({children}: {children: ReactNode}) {
  const {activeTeam} = useTeamSelection();
  const activeTeamId = activeTeam?.id;
  // Holding the team's ID closes the sheet when another team becomes active.
  const [openTeamId, setOpenTeamId] = useState<string>();
  const showUpgradeSheet = useCallback(
    () => setOpenTeamId(activeTeamId),
    [activeTeamId],
  );
  return (
    <ShowUpgradeSheetContext value={showUpgradeSheet}>
      {children}
      {activeTeam && (
        <UpgradeSheet
          team={activeTeam}
          visible={openTeamId === activeTeam.id}
          onDismiss={() => setOpenTeamId(undefined)}
        />
      )}
    </ShowUpgradeSheetContext>
  );
}
