import type {
  LocalNotification,
  NotificationData,
  NotificationPermission,
  Notifications,
} from '../../../src/shared/services';

const PERMISSION_KEY = 'preview:notificationPermission';

function readPermission(): NotificationPermission {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied'
    ? permission
    : 'undetermined';
}

/**
 * Draws each notification as a button at the top of the page. The permission
 * is kept in `localStorage`, where it can be set to `denied`.
 */
export function createBrowserNotifications(): Notifications {
  const tapListeners = new Set<(data: NotificationData) => void>();
  const timers = new Map<string, number>();

  async function show({title, body, data}: LocalNotification) {
    const toast = document.createElement('button');
    toast.className = 'preview-notification';
    toast.textContent = `${title}\n${body}`;
    toast.style.cssText =
      'position:fixed;inset:8px 8px auto;padding:12px 16px;border:0;' +
      'border-radius:16px;background:#1f2937;color:#fff;font:14px system-ui;' +
      'text-align:left;white-space:pre-line;cursor:pointer';
    toast.onclick = () => {
      toast.remove();
      tapListeners.forEach(listener => listener(data));
    };
    document.body.append(toast);
    window.setTimeout(() => toast.remove(), 5_000);
  }

  async function cancel(id: string) {
    window.clearTimeout(timers.get(id));
    timers.delete(id);
  }

  return {
    getPermission: async () => readPermission(),
    async requestPermission() {
      if (readPermission() === 'undetermined') {
        localStorage.setItem(PERMISSION_KEY, 'granted');
      }
      return readPermission();
    },
    openSettings: async () => localStorage.setItem(PERMISSION_KEY, 'granted'),
    show,
    async schedule(notification, deliverAt) {
      await cancel(notification.id);
      const delayMs = deliverAt.getTime() - Date.now();
      timers.set(
        notification.id,
        window.setTimeout(() => show(notification), delayMs),
      );
    },
    cancel,
    async cancelAll() {
      await Promise.all([...timers.keys()].map(cancel));
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
