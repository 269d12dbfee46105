import {useTranslation} from 'react-i18next';
import {useHome} from '../../entities/home';
import {useCurrentUser} from '../../entities/session';
import {TeamHeader} from '../../entities/team';
import {NotificationBell} from '../../features/receive-notifications';
import {getFirstName, useIsOnline} from '../../shared/lib';
import {QueryView, Screen, Skeleton} from '../../shared/ui';
import {HomeList} from './components/HomeList';

export function StaffHomeScreen() {
  const {t} = useTranslation('home');
  const {displayName} = useCurrentUser();
  const query = useHome();
  const isOnline = useIsOnline();
  const header = (
    <TeamHeader
      title={t('greeting', {name: getFirstName(displayName)})}
      actions={<NotificationBell />}
    />
  );
  return (
    <Screen scroll={false} header={header}>
      <QueryView
        query={query}
        // SyncBanners has its own offline message, which counts the queued results.
        showBanner={isOnline}
        skeleton={<Skeleton heights={[200, 68, 68, 68]} />}>
        {home => <HomeList home={home} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
