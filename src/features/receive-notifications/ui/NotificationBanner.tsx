import {useTranslation} from 'react-i18next';
import {useSession} from '../../../entities/session';
import {useActiveTeam} from '../../../entities/team';
import {useStoredValue} from '../../../shared/lib';
import {Banner} from '../../../shared/ui';
import {useMarkRead, useNotifications} from '../hooks/useNotifications';
import {useOpenNotification} from '../hooks/useOpenNotification';
import {usePermission} from '../hooks/usePermission';
import {getDestination, HOME} from '../model/destination';
import {PermissionBanner} from './PermissionBanner';

/** Shows the newest unread notification that could not appear as a push. */
function UndeliveredBanner({canShowPushes}: {canShowPushes: boolean}) {
  const {t} = useTranslation('notifications');
  const {data: items = []} = useNotifications();
  const team = useActiveTeam();
  const markRead = useMarkRead();
  const openNotification = useOpenNotification();
  const item = items.find(
    ({read, pushStatus}) =>
      !read &&
      (canShowPushes ? pushStatus === 'failed' : pushStatus !== 'muted'),
  );
  if (!item) {
    return null;
  }
  const leadsToThisScreen =
    item.teamId === team.id && getDestination(item, team.role) === HOME;
  const openAction = {label: t('open'), onPress: () => openNotification(item)};
  return (
    <Banner
      icon="bell-outline"
      title={item.title}
      message={item.body}
      action={leadsToThisScreen ? undefined : openAction}
      onDismiss={() => markRead.mutate([item.id])}
    />
  );
}

/** Home's banner: first the offer to turn notifications on, then undelivered ones. */
export function NotificationBanner() {
  const {cache} = useSession();
  const team = useActiveTeam();
  const {permission} = usePermission();
  const [offerState, setOfferState] = useStoredValue<'dismissed'>(
    cache,
    'notificationOffer',
  );
  if (permission === undefined || offerState === undefined) {
    return null;
  }
  // An admin has nothing to be notified of until someone joins.
  const isOfferRelevant = team.role === 'staff' || team.memberCount > 1;
  if (permission === 'undetermined' && isOfferRelevant && !offerState) {
    return <PermissionBanner onDismiss={() => setOfferState('dismissed')} />;
  }
  return <UndeliveredBanner canShowPushes={permission === 'granted'} />;
}
