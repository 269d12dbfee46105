import type {AxiosAdapter} from 'axios';
import {useEffect, useState, useSyncExternalStore, type ReactNode} from 'react';
import {ApiContext, QueryProvider} from '../../../shared/api';
import {useServices} from '../../../shared/services';
import {SessionContext} from '../hooks/useSession';
import {SessionStore} from '../model/SessionStore';

interface Props {
  httpAdapter?: AxiosAdapter;
  children: ReactNode;
}

/**
 * Provides the session, its API client and its query cache. `children` remount
 * when the user changes, so no state passes from one user to the next.
 */
export function SessionProvider({httpAdapter, children}: Props) {
  const services = useServices();
  const [store] = useState(
    () =>
      new SessionStore(services, {
        baseUrl: services.apiUrl,
        adapter: httpAdapter,
      }),
  );
  const state = useSyncExternalStore(store.subscribe, store.getState);

  useEffect(() => {
    void store.restore();
  }, [store]);

  if (!state) {
    return null;
  }
  return (
    <SessionContext value={{store, state}}>
      <ApiContext value={state.api}>
        <QueryProvider key={state.user?.id} storage={state.cache}>
          {children}
        </QueryProvider>
      </ApiContext>
    </SessionContext>
  );
}
