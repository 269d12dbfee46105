import {useTranslation} from 'react-i18next';
import {Banner} from '../../../shared/ui';
import {usePendingLinks} from '../hooks/usePendingLinks';

/** Tells a signed-out user that their invite is kept until they sign in. */
export function PendingInviteBanner() {
  const {t} = useTranslation('auth');
  const {inviteCode, setInviteCode} = usePendingLinks();
  if (!inviteCode) {
    return null;
  }
  return (
    <Banner
      icon="account-multiple-plus-outline"
      message={t('pendingInvite')}
      onDismiss={() => setInviteCode(null)}
    />
  );
}
