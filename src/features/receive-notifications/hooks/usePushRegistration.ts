import {useEffect} from 'react';
import {v4 as createUuid} from 'uuid';
import {useApi} from '../../../shared/api';
import {useIsOnline} from '../../../shared/lib';
import {useServices, type KeyValueStorage} from '../../../shared/services';

const STORAGE_KEY = 'pushToken';

/** With no push vendor, the token is a random ID of this installation. */
async function loadPushToken(storage: KeyValueStorage) {
  const token = (await storage.getItem(STORAGE_KEY)) ?? createUuid();
  await storage.setItem(STORAGE_KEY, token);
  return token;
}

/** Registers the phone for the session. The server unregisters it when the session ends. */
export function usePushRegistration(): void {
  const api = useApi();
  const {keyValueStorage} = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) {
      loadPushToken(keyValueStorage)
        .then(token => api.put('/me/push-token', {body: {token}}))
        // The next launch or reconnection registers again.
        .catch(() => {});
    }
  }, [api, isOnline, keyValueStorage]);
}
