import type {KeyValueStorage, StringStorage} from '../../../shared/services';

/** Builds the key of an entry that survives sign-out until the account is deleted. */
export function buildUserStorageKey(userId: string, name: string): string {
  return `users/${userId}/${name}`;
}

export async function removeByPrefix(storage: KeyValueStorage, prefix: string) {
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys
      .filter(key => key.startsWith(prefix))
      .map(key => storage.removeItem(key)),
  );
}

/** Storage that lasts for one session. */
export class SessionCache implements StringStorage {
  private readonly prefix: string;
  private isDestroyed = false;

  constructor(private readonly storage: KeyValueStorage, userId: string) {
    this.prefix = buildUserStorageKey(userId, 'cache/');
  }

  getItem(key: string) {
    return this.storage.getItem(this.prefix + key);
  }

  async setItem(key: string, value: string) {
    if (!this.isDestroyed) {
      await this.storage.setItem(this.prefix + key, value);
    }
  }

  removeItem(key: string) {
    return this.storage.removeItem(this.prefix + key);
  }

  /** Removes every entry. A throttled write that arrives later is dropped. */
  destroy() {
    this.isDestroyed = true;
    return removeByPrefix(this.storage, this.prefix);
  }
}
