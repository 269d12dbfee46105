import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useServices} from '../../../shared/services';

const PERMISSION_KEY = ['notificationPermission'];

export function usePermission() {
  const {notifications} = useServices();
  const queryClient = useQueryClient();
  const {data: permission} = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    // Reread on every return to the foreground, such as from the system settings.
    staleTime: 0,
    meta: {persistence: 'none'},
  });

  /** Shows the system prompt or, once that was denied, the system settings. */
  async function enableNotifications() {
    await (permission === 'denied'
      ? notifications.openSettings()
      : notifications.requestPermission());
    await queryClient.invalidateQueries({queryKey: PERMISSION_KEY});
  }

  return {permission, enableNotifications};
}
