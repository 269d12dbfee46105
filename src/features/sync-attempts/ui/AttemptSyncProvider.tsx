import type {ReactNode} from 'react';
import {AttemptStoreProvider} from '../../../entities/attempt';
import {useAttemptSync} from '../hooks/useAttemptSync';

function AttemptSender() {
  useAttemptSync();
  return null;
}

interface Props {
  userId: string;
  children: ReactNode;
}

/** Provides the attempts of `userId` and sends the queued ones. */
export function AttemptSyncProvider({userId, children}: Props) {
  return (
    <AttemptStoreProvider key={userId} userId={userId}>
      <AttemptSender />
      {children}
    </AttemptStoreProvider>
  );
}
