import {createContext} from 'react';
import {useRequiredContext} from '../../../shared/lib';
import type {NotificationEvent} from '../model/events';

export const OpenNotificationContext = createContext<
  ((event: NotificationEvent) => void) | null
>(null);

/** Returns a function that opens an event's team and screen, and marks it read. */
export function useOpenNotification() {
  return useRequiredContext(OpenNotificationContext);
}
