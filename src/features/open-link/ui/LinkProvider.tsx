import {useEffect, useState, type ReactNode} from 'react';
import {Linking} from 'react-native';
import {useStoredValue} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {PendingLinksContext, type SignInLink} from '../hooks/usePendingLinks';
import {parseLink} from '../model/parseLink';

/**
 * Receives links. It sits above the session and stores the invite code, so an
 * invite survives sign-up and a restart.
 */
export function LinkProvider({children}: {children: ReactNode}) {
  const {keyValueStorage} = useServices();
  const [signInLink, setSignInLink] = useState<SignInLink | null>(null);
  const [inviteCode = null, setInviteCode] = useStoredValue<string>(
    keyValueStorage,
    'pendingInviteCode',
  );

  useEffect(() => {
    function receiveUrl(url: string | null | undefined) {
      const link = url ? parseLink(url) : null;
      if (link?.type === 'invite') {
        setInviteCode(link.code);
      } else if (link?.type === 'signIn') {
        setSignInLink({email: link.email, code: link.code});
      }
    }
    void Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', ({url}) =>
      receiveUrl(url),
    );
    return () => subscription.remove();
  }, [setInviteCode]);

  return (
    <PendingLinksContext
      value={{inviteCode, signInLink, setInviteCode, setSignInLink}}>
      {children}
    </PendingLinksContext>
  );
}
