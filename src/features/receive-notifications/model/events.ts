import type {Schemas} from '../../../shared/api';
import type {LocalNotification} from '../../../shared/services';

export type Notification = Schemas['Notification'];

/** What a stored notification, a push and a local notification have in common. */
export type NotificationEvent = Pick<
  Notification,
  'teamId' | 'eventKey' | 'kind' | 'targetId'
>;

/** An event key is unique only within its team. */
export function getEventId({teamId, eventKey}: NotificationEvent): string {
  return `${teamId}:${eventKey}`;
}

export function toLocalNotification(
  event: NotificationEvent & {title: string; body: string},
): LocalNotification {
  const {teamId, eventKey, kind, targetId, title, body} = event;
  return {
    id: getEventId(event),
    title,
    body,
    data: {teamId, eventKey, kind, ...(targetId && {targetId})},
  };
}
