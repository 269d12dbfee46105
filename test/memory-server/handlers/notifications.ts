import type {Schemas} from '../../../src/shared/api';
import {createId} from '../createId';
import type {Handlers} from '../types';

type Notification = Schemas['Notification'];

export function createNotificationRecords() {
  const notifications: Notification[] = [];
  return {
    notifications,

    addNotification(
      team: Schemas['Team'],
      overrides: Partial<Notification> = {},
    ) {
      const notification: Notification = {
        id: createId('notification'),
        teamId: team.id,
        teamName: team.name,
        kind: 'quiz_due',
        eventKey: createId('event'),
        title: `New quizzes at ${team.name}`,
        body: 'One quiz is waiting.',
        pushStatus: 'sent',
        read: false,
        createdAt: '2027-01-04T15:00:00Z',
        ...overrides,
      };
      notifications.unshift(notification);
      return notification;
    },
  };
}

export const notificationsHandlers: Handlers<'notifications'> = {
  'GET /me/notifications': ({store}) => ({items: store.notifications}),
  'POST /me/notifications/read': ({store, body}) => {
    store.notifications
      .filter(({id}) => body.ids.includes(id))
      .forEach(notification => (notification.read = true));
  },
  'PUT /me/push-token': () => {},
};
