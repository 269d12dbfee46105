import {useEffect, useEffectEvent} from 'react';
import {useTeamSelection} from '../../../entities/team';
import {useIsOnline} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {useRedeemReceipt} from './useEntitlement';

/** Passes Billing's current receipt, such as a renewal, to the server when an admin opens a team. */
export function useEntitlementSync(): void {
  const {createBilling} = useServices();
  const {activeTeam} = useTeamSelection();
  const isOnline = useIsOnline();
  const redeemReceipt = useRedeemReceipt();
  const adminTeamId = activeTeam?.role === 'admin' ? activeTeam.id : null;

  const syncEntitlement = useEffectEvent(async (teamId: string) => {
    const result = await createBilling({
      teamId,
      requestActivationCode: async () => null,
    }).getEntitlement();
    if (result) {
      await redeemReceipt(teamId, result.receipt);
    }
  });

  useEffect(() => {
    if (adminTeamId && isOnline) {
      // After a failure the stored entitlement stays in force until it expires.
      syncEntitlement(adminTeamId).catch(() => {});
    }
  }, [adminTeamId, isOnline]);
}
