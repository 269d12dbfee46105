import type {Schemas} from '../src/shared/api/operations';

type Entry = [key: string, value: string];

/** Returns what signing in, then choosing `teamId`, leaves in storage. */
export function buildSessionEntries(
  {refreshToken, user}: Pick<Schemas['Session'], 'refreshToken' | 'user'>,
  teamId?: string,
) {
  const secure: Entry[] = [['refreshToken', refreshToken]];
  const keyValue: Entry[] = [['user', JSON.stringify(user)]];
  if (teamId) {
    keyValue.push([`users/${user.id}/cache/activeTeamId`, teamId]);
  }
  return {secure, keyValue};
}
