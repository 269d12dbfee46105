import {createContext} from 'react';
import {useRequiredContext} from '../../../shared/lib';

export interface SignInLink {
  email: string;
  code: string;
}

/** Links that opened the app and have not reached their screen yet. */
interface PendingLinks {
  inviteCode: string | null;
  signInLink: SignInLink | null;
  setInviteCode(code: string | null): void;
  setSignInLink(link: SignInLink | null): void;
}

export const PendingLinksContext = createContext<PendingLinks | null>(null);

export function usePendingLinks(): PendingLinks {
  return useRequiredContext(PendingLinksContext);
}
