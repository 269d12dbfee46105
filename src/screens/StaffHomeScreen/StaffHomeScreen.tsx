import {useTranslation} from 'react-i18next';
import {useHome} from '../../entities/home';
import {useCurrentUser} from '../../entities/session';
import {TeamHeader} from '../../entities/team';
import {NotificationBell} from '../../features/receive-notifications';
import {getFirstName} from '../../shared/lib';
import {QueryView, Screen, Skeleton} from '../../shared/ui';
import {HomeList} from './components/HomeList';

export function StaffHomeScreen() {
  const {t} = useTranslation('home');
  const {displayName} = useCurrentUser();
  const query = useHome();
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
        showBanner={false}
        skeleton={<Skeleton heights={[200, 68, 68, 68]} />}>
        {home => <HomeList home={home} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
