import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {isQueued, useLocalAttempts} from '../../../entities/attempt';
import {useSession} from '../../../entities/session';
import {useConfirm} from '../../../shared/ui';

/** Signs out, after a confirmation when attempts are still queued. */
export function useSignOut() {
  const {t} = useTranslation('profile');
  const confirm = useConfirm();
  const unsentCount = useLocalAttempts().filter(isQueued).length;
  const {mutate, isPending} = useMutation({mutationFn: useSession().signOut});

  async function signOut() {
    const isConfirmed =
      unsentCount === 0 ||
      (await confirm({
        title: t('signOut.unsentTitle'),
        message: t('signOut.unsentMessage', {count: unsentCount}),
        confirmLabel: t('signOut.confirm'),
        destructive: true,
      }));
    if (isConfirmed) {
      mutate();
    }
  }

  return {signOut, isSigningOut: isPending};
}
