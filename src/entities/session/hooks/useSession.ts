import {createContext, useEffect, useEffectEvent} from 'react';
import {useRequiredContext} from '../../../shared/lib';
import type {SessionStore} from '../model/SessionStore';
import type {SessionState, SignOutHandler, User} from '../model/types';

export const SessionContext = createContext<{
  store: SessionStore;
  state: SessionState;
} | null>(null);

function useSessionContext() {
  return useRequiredContext(SessionContext);
}

export function useSession() {
  const {store, state} = useSessionContext();
  const {signIn, signOut, deleteAccount, updateUser} = store;
  return {...state, signIn, signOut, deleteAccount, updateUser};
}

/** Returns the signed-in user, and throws when nobody is signed in. */
export function useCurrentUser(): User {
  const {user} = useSessionContext().state;
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return user;
}

/**
 * Runs `handler` whenever the session ends. Its API calls succeed only on a
 * voluntary sign-out, and its failure does not stop the sign-out.
 */
export function useSignOutHandler(handler: SignOutHandler): void {
  const {store} = useSessionContext();
  const handleSignOut = useEffectEvent(handler);
  useEffect(() => store.addSignOutHandler(() => handleSignOut()), [store]);
}
