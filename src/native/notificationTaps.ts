import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type {NotificationData, Notifications} from '../shared/services';

/**
 * Merges the library's three sources of taps: foreground events, background
 * events and the notification that launched the app. A tap that arrives before
 * the app subscribes is kept until it does.
 */
export function listenForTaps(): Notifications['subscribeToTaps'] {
  let listener: ((data: NotificationData) => void) | null = null;
  let pendingTap: NotificationData | null = null;
  let lastTappedId: string | undefined;

  function reportTap({id, data}: Notification) {
    // A launch is reported both as an event and as the initial notification.
    if (id === lastTappedId) {
      return;
    }
    lastTappedId = id;
    // The library returns the `data` that `show` or `schedule` gave it.
    const tap = data as NotificationData;
    if (listener) {
      listener(tap);
    } else {
      pendingTap = tap;
    }
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS && detail.notification) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(initial => initial && reportTap(initial.notification));

  return newListener => {
    listener = newListener;
    if (pendingTap) {
      newListener(pendingTap);
      pendingTap = null;
    }
    return () => {
      listener = null;
    };
  };
}
