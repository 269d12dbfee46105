import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {notificationListKey, useApi} from '../../../shared/api';
import {useSnackbar} from '../../../shared/ui';
import type {Notification} from '../model/events';

/** Lists the user's newest notifications from all their teams, newest first. */
export function useNotifications() {
  const api = useApi();
  return useQuery({
    queryKey: notificationListKey,
    queryFn: async ({signal}) =>
      (await api.get('/me/notifications', {signal})).items,
  });
}

export function useMarkRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  const {showError} = useSnackbar();
  return useMutation({
    mutationFn: (ids: string[]) =>
      api.post('/me/notifications/read', {body: {ids}}),
    onSuccess: (_result, ids) =>
      queryClient.setQueryData<Notification[]>(notificationListKey, items =>
        items?.map(item =>
          ids.includes(item.id) ? {...item, read: true} : item,
        ),
      ),
    onError: showError,
  });
}
