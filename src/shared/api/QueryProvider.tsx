import {useIsRestoring} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useState, type ReactNode} from 'react';
import type {StringStorage} from '../services';
import {createQueryClient} from './queryClient';
import {createPersistOptions} from './queryPersistence';

interface Props {
  /** Read on mount only. Remount the provider to change it. */
  storage: StringStorage;
  children: ReactNode;
}

function RestoreGate({children}: {children: ReactNode}) {
  return useIsRestoring() ? null : children;
}

/** Renders `children` once the cache is restored. Restored data counts as stale. */
export function QueryProvider({storage, children}: Props) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(storage));
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => queryClient.invalidateQueries({refetchType: 'none'})}>
      <RestoreGate>{children}</RestoreGate>
    </PersistQueryClientProvider>
  );
}
