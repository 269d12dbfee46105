import {useEffect, useState, type ReactNode} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {useServices} from '../../../shared/services';
import {buildUserStorageKey} from '../../session';
import {AttemptStoreContext} from '../hooks/useAttemptStore';
import {AttemptStore} from '../model/AttemptStore';

interface Props {
  userId: string;
  children: ReactNode;
}

/** Renders `children` once the attempts of `userId` are restored. */
export function AttemptStoreProvider({userId, children}: Props) {
  const {keyValueStorage} = useServices();
  const {showBoundary} = useErrorBoundary();
  const [store, setStore] = useState<AttemptStore>();

  useEffect(() => {
    const storageKey = buildUserStorageKey(userId, 'attempts');
    const restored = new AttemptStore(keyValueStorage, storageKey);
    restored.restore().then(() => setStore(restored), showBoundary);
  }, [keyValueStorage, showBoundary, userId]);

  return store ? (
    <AttemptStoreContext value={store}>{children}</AttemptStoreContext>
  ) : null;
}
