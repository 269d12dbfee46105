import {useEffect, useMemo} from 'react';
import {useSession, useSignOutHandler} from '../../../entities/session';
import type {Schemas} from '../../../shared/api';
import {useServices} from '../../../shared/services';
import {toLocalNotification} from '../model/events';
import {NotificationDispatcher} from '../model/NotificationDispatcher';
import {useCycleReminders} from './useCycleReminders';
import {usePermission} from './usePermission';
import {usePushRegistration} from './usePushRegistration';

/** Keeps the phone's notifications in step with the session, and returns the push handler. */
export function useNotificationReceiver() {
  const {notifications} = useServices();
  const {cache} = useSession();
  const {permission} = usePermission();
  const reminders = useCycleReminders();
  const dispatcher = useMemo(
    () => new NotificationDispatcher(notifications, cache),
    [notifications, cache],
  );

  usePushRegistration();
  useSignOutHandler(() => dispatcher.close());

  useEffect(() => {
    if (reminders && permission === 'granted') {
      void dispatcher.replaceSchedule(
        reminders.map(reminder => ({
          notification: toLocalNotification(reminder),
          deliverAt: new Date(reminder.deliverAt),
        })),
      );
    }
  }, [dispatcher, permission, reminders]);

  return async function showPush(teamId: string, push: Schemas['Push']) {
    // Without the permission, NotificationBanner shows the stored notification.
    if (permission === 'granted') {
      await dispatcher.show(toLocalNotification({...push, teamId}));
    }
  };
}
