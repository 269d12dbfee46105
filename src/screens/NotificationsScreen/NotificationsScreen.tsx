import {useTranslation} from 'react-i18next';
import {
  NotificationRow,
  PermissionBanner,
  useMarkRead,
  useNotifications,
} from '../../features/receive-notifications';
import {
  EmptyState,
  IconButton,
  List,
  QueryView,
  Screen,
  Skeleton,
  StackHeader,
} from '../../shared/ui';

export function NotificationsScreen() {
  const {t} = useTranslation('notifications');
  const query = useNotifications();
  const markRead = useMarkRead();
  const unreadIds = (query.data ?? [])
    .filter(item => !item.read)
    .map(item => item.id);

  const markAllButton = unreadIds.length > 0 && (
    <IconButton
      icon="check-all"
      variant="tonal"
      label={t('markAllRead')}
      disabled={markRead.isPending}
      onPress={() => markRead.mutate(unreadIds)}
    />
  );

  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t('title')} actions={markAllButton} />}>
      <QueryView query={query} skeleton={<Skeleton heights={[88, 88, 88]} />}>
        {items => (
          <List
            grouped
            data={items}
            keyExtractor={item => item.id}
            renderItem={({item}) => <NotificationRow item={item} />}
            onRefresh={query.refetch}
            ListHeaderComponent={<PermissionBanner />}
            ListEmptyComponent={
              <EmptyState
                icon="bell-outline"
                title={t('empty.title')}
                message={t('empty.message')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
