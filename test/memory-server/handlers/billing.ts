import type {Handlers} from '../types';

export const billingHandlers: Handlers<'billing'> = {
  'GET /teams/{teamId}/entitlement': ({store, userId, path}) => {
    const team = store.getTeam(userId, path.teamId);
    return {pro: team.plan === 'pro', expiresAt: team.proExpiresAt};
  },
  'POST /teams/{teamId}/receipts': ({store, userId, path}) => {
    store.getTeam(userId, path.teamId).plan = 'pro';
    return {pro: true};
  },
};
