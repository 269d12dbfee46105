import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../../shared/navigation';
import {IconButton} from '../../../shared/ui';
import {useNotifications} from '../hooks/useNotifications';

export function NotificationBell() {
  const {t} = useTranslation('notifications');
  const navigation = useAppNavigation();
  const {data: items = []} = useNotifications();
  const unreadCount = items.filter(item => !item.read).length;
  return (
    <IconButton
      icon="bell-outline"
      variant="surface"
      label={
        unreadCount > 0 ? t('bellUnread', {count: unreadCount}) : t('title')
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
