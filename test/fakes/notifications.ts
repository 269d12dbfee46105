import type {
  LocalNotification,
  NotificationData,
  NotificationPermission,
  Notifications,
} from '../../src/shared/services';

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'granted';
  /** The user's answer to the system's permission prompt. */
  promptResult: NotificationPermission = 'granted';
  shown: LocalNotification[] = [];
  readonly scheduled = new Map<string, LocalNotification & {deliverAt: Date}>();
  private readonly tapListeners = new Set<(data: NotificationData) => void>();

  getPermission = async () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  };

  openSettings = jest.fn(async () => {});

  show = async (notification: LocalNotification) => {
    this.shown.push(notification);
  };

  schedule = async (notification: LocalNotification, deliverAt: Date) => {
    this.scheduled.set(notification.id, {...notification, deliverAt});
  };

  cancel = async (id: string) => {
    this.scheduled.delete(id);
  };

  cancelAll = async () => {
    this.shown = [];
    this.scheduled.clear();
  };

  subscribeToTaps = (listener: (data: NotificationData) => void) => {
    this.tapListeners.add(listener);
    return () => {
      this.tapListeners.delete(listener);
    };
  };

  tap(data: NotificationData) {
    this.tapListeners.forEach(listener => listener(data));
  }
}
