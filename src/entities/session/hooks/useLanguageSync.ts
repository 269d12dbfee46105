import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {getLanguage} from '../../../shared/i18n';
import {useIsOnline} from '../../../shared/lib';
import {useCurrentUser} from './useSession';
import {useUpdateProfile} from './useUpdateProfile';

/** Saves the app's language to the account, and refetches translated data. */
export function useLanguageSync(): void {
  useTranslation();
  const language = getLanguage();
  const accountLanguage = useCurrentUser().language;
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const {mutateAsync: updateProfile} = useUpdateProfile();

  useEffect(() => {
    if (isOnline && language !== accountLanguage) {
      updateProfile({language}).then(
        () => queryClient.invalidateQueries(),
        // The next reconnect or start tries again.
        () => {},
      );
    }
  }, [isOnline, language, accountLanguage, updateProfile, queryClient]);
}
