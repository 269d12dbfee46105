import {Linking} from 'react-native';
import notifee, {
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../shared/services';
import {listenForTaps} from './notificationTaps';

const PERMISSIONS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

function toPermission(settings: NotificationSettings) {
  return PERMISSIONS[settings.authorizationStatus];
}

function addPlatformOptions(notification: LocalNotification): Notification {
  return {
    ...notification,
    // MainApplication.kt creates the channel; the icon is in res/drawable.
    android: {channelId: 'training', smallIcon: 'ic_notification'},
    ios: {sound: 'default'},
  };
}

export function createNotifications(): Notifications {
  return {
    getPermission: () => notifee.getNotificationSettings().then(toPermission),
    requestPermission: () => notifee.requestPermission().then(toPermission),
    openSettings: () => Linking.openSettings(),

    async show(notification) {
      await notifee.displayNotification(addPlatformOptions(notification));
    },

    async schedule(notification, deliverAt) {
      await notifee.createTriggerNotification(
        addPlatformOptions(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: deliverAt.getTime(),
          // WorkManager needs no exact-alarm permission.
          alarmManager: false,
        },
      );
    },

    cancel: id => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToTaps: listenForTaps(),
  };
}
