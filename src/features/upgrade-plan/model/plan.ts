import type {Team} from '../../../entities/team';

/** Checks the expiry too, because a cached team can outlive its plan. */
export function hasPro({plan, proExpiresAt}: Team): boolean {
  return (
    plan === 'pro' && (!proExpiresAt || Date.now() < Date.parse(proExpiresAt))
  );
}
