import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../../entities/session';
import {navigationRef} from '../../../shared/navigation';
import {useConfirm} from '../../../shared/ui';
import {usePendingLinks, type SignInLink} from './usePendingLinks';

/** Opens the screen of each pending link as soon as the session allows it. */
export function useLinkNavigation(): void {
  const {t} = useTranslation('auth');
  const confirm = useConfirm();
  const {user, signOut} = useSession();
  const {inviteCode, signInLink, setInviteCode, setSignInLink} =
    usePendingLinks();

  useEffect(() => {
    if (user && inviteCode) {
      navigationRef.navigate('JoinTeam', {code: inviteCode});
      setInviteCode(null);
    }
  }, [user, inviteCode, setInviteCode]);

  const openSignInLink = useEffectEvent(async (link: SignInLink) => {
    if (!user) {
      navigationRef.navigate('MagicLink', link);
    } else if (
      user.email !== link.email &&
      (await confirm({
        title: t('switchAccount.title'),
        message: t('switchAccount.message', {email: link.email}),
        confirmLabel: t('switchAccount.confirm'),
      }))
    ) {
      // The link stays pending and opens once the session has ended.
      return signOut();
    }
    setSignInLink(null);
  });

  useEffect(() => {
    if (signInLink) {
      void openSignInLink(signInLink);
    }
  }, [signInLink]);
}
