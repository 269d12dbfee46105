import {useLanguageSync, useSession} from '../entities/session';
import {TeamProvider, useLostAccessRedirect} from '../entities/team';
import {PasswordOfferSheet} from '../features/authenticate';
import {useLiveUpdates} from '../features/live-updates';
import {useLinkNavigation} from '../features/open-link';
import {useNotificationReceiver} from '../features/receive-notifications';
import {AttemptSyncProvider} from '../features/sync-attempts';
import {useEntitlementSync} from '../features/upgrade-plan';
import {RootNavigator} from './navigation';

function LinkNavigation() {
  useLinkNavigation();
  return null;
}

/** Background work and app-wide sheets of a signed-in user, with or without a team. */
function SignedInTasks() {
  useLanguageSync();
  useLostAccessRedirect();
  useEntitlementSync();
  const showPush = useNotificationReceiver();
  useLiveUpdates(showPush);
  return <PasswordOfferSheet />;
}

export function SessionContent() {
  const {user} = useSession();
  const navigator = (
    <RootNavigator>
      <LinkNavigation />
      {user && <SignedInTasks />}
    </RootNavigator>
  );
  return user ? (
    <TeamProvider>
      <AttemptSyncProvider userId={user.id}>{navigator}</AttemptSyncProvider>
    </TeamProvider>
  ) : (
    navigator
  );
}
