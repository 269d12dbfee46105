import {createContext, useSyncExternalStore} from 'react';
import {useRequiredContext} from '../../../shared/lib';
import type {AttemptStore} from '../model/AttemptStore';
import type {LocalAttempt} from '../model/localAttempt';

export const AttemptStoreContext = createContext<AttemptStore | null>(null);
AttemptStoreContext.displayName = 'AttemptStoreContext';

export function useAttemptStore(): AttemptStore {
  return useRequiredContext(AttemptStoreContext);
}

/** Returns the signed-in user's attempts on this phone, oldest first. */
export function useLocalAttempts(): LocalAttempt[] {
  const store = useAttemptStore();
  return useSyncExternalStore(store.subscribe, store.getAttempts);
}
