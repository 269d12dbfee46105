import {Mutex} from 'async-mutex';
import type {
  LocalNotification,
  Notifications,
  StringStorage,
} from '../../../shared/services';

const STORAGE_KEY = 'notificationDeliveries';
const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export interface Reminder {
  notification: LocalNotification;
  deliverAt: Date;
}

/** Epoch milliseconds by notification ID: past once shown, future while scheduled. */
type DeliveryTimes = Map<string, number>;

/**
 * Shows each event once, whether its push or its scheduled local notification
 * comes first. The delivery times are stored, so this holds across restarts.
 */
export class NotificationDispatcher {
  private readonly mutex = new Mutex();
  private isClosed = false;

  constructor(
    private readonly notifications: Notifications,
    private readonly storage: StringStorage,
  ) {}

  show(notification: LocalNotification) {
    return this.updateDeliveryTimes(async (times, now) => {
      if ((times.get(notification.id) ?? Infinity) > now) {
        await this.notifications.cancel(notification.id);
        await this.notifications.show(notification);
        times.set(notification.id, now);
      }
    });
  }

  /** Schedules `reminders` and cancels every other scheduled notification. */
  replaceSchedule(reminders: Reminder[]) {
    return this.updateDeliveryTimes(async (times, now) => {
      for (const [id, time] of [...times]) {
        if (time > now) {
          await this.notifications.cancel(id);
          times.delete(id);
        }
      }
      for (const {notification, deliverAt} of reminders) {
        if (deliverAt.getTime() > Date.now() && !times.has(notification.id)) {
          await this.notifications.schedule(notification, deliverAt);
          times.set(notification.id, deliverAt.getTime());
        }
      }
    });
  }

  /** Removes every notification from the phone and ignores later calls. */
  close() {
    this.isClosed = true;
    return this.mutex.runExclusive(() => this.notifications.cancelAll());
  }

  private updateDeliveryTimes(
    update: (times: DeliveryTimes, now: number) => Promise<void>,
  ) {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) {
        return;
      }
      const stored: [string, number][] = JSON.parse(
        (await this.storage.getItem(STORAGE_KEY)) ?? '[]',
      );
      const now = Date.now();
      const times = new Map(
        stored.filter(([, time]) => now - time < RETENTION_MS),
      );
      await update(times, now);
      await this.storage.setItem(STORAGE_KEY, JSON.stringify([...times]));
    });
  }
}
