import type {Member} from './accounts';
import {devServer} from './devServer';

/** `grant` and `lapse` change the plan at once; the others decide later purchases. */
export async function setBillingOutcome(
  {team}: Member,
  outcome: 'grant' | 'lapse' | 'refuse' | 'unreachable' | 'code',
) {
  await devServer.put(`/billing/${team.id}`, {outcome});
}

export function grantPro(member: Member) {
  return setBillingOutcome(member, 'grant');
}
