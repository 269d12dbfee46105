import {createContext} from 'react';
import {useActiveTeam} from '../../../entities/team';
import {useRequiredContext} from '../../../shared/lib';
import {hasPro} from '../model/plan';

export const ShowUpgradeSheetContext = createContext<(() => void) | null>(null);

export function useProGate() {
  const isPro = hasPro(useActiveTeam());
  const showUpgradeSheet = useRequiredContext(ShowUpgradeSheetContext);

  /** Runs `action` on Pro, and otherwise opens the upgrade sheet. */
  function requirePro(action: () => unknown) {
    if (isPro) {
      action();
    } else {
      showUpgradeSheet();
    }
  }

  return {isPro, requirePro, showUpgradeSheet};
}
