import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {StringStorage} from '../shared/services';

/** The keychain holds one password per service, so each key is a service. */
export const keychainStorage: StringStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // A token refresh can finish after the screen locks. Backups exclude it.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the key ${key}`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({service: key});
  },
};
