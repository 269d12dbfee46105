import type {Services} from '../../../shared/services';
import type {User} from './types';

const REFRESH_TOKEN_KEY = 'refreshToken';
const USER_KEY = 'user';

export type Storages = Pick<Services, 'secureStorage' | 'keyValueStorage'>;

export interface Credentials {
  refreshToken: string;
  user: User;
}

/** Requires both entries, because the iOS keychain outlives an uninstall. */
export async function readCredentials(
  storages: Storages,
): Promise<Credentials | null> {
  const [refreshToken, user] = await Promise.all([
    storages.secureStorage.getItem(REFRESH_TOKEN_KEY),
    storages.keyValueStorage.getItem(USER_KEY),
  ]);
  return refreshToken && user ? {refreshToken, user: JSON.parse(user)} : null;
}

export function saveRefreshToken(storages: Storages, refreshToken: string) {
  return storages.secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken);
}

export function saveUser(storages: Storages, user: User) {
  return storages.keyValueStorage.setItem(USER_KEY, JSON.stringify(user));
}

export function eraseCredentials(storages: Storages) {
  return Promise.all([
    storages.secureStorage.removeItem(REFRESH_TOKEN_KEY),
    storages.keyValueStorage.removeItem(USER_KEY),
  ]);
}
