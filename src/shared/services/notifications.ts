import type {Unsubscribe} from './subscription';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A notification replaces a displayed or scheduled one with the same ID. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the system settings in which a denied permission is granted. */
  openSettings(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** `deliverAt` must be in the future. */
  schedule(notification: LocalNotification, deliverAt: Date): Promise<void>;
  /** Cancels a scheduled notification; a displayed one stays. */
  cancel(id: string): Promise<void>;
  /** Removes every displayed and scheduled notification. */
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe;
}
