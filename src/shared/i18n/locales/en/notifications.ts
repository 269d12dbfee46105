export const notifications = {
  title: 'Notifications',
  bellUnread: 'Notifications, {{count}} unread',
  unread: 'New',
  markAllRead: 'Mark all as read',
  open: 'Open',
  empty: {
    title: "You're all caught up",
    message: 'New quizzes, reminders and winners will show up here.',
  },
  permission: {
    offer: {
      staff: 'Get a reminder when a quiz is due.',
      admin: 'Hear when your team needs you.',
    },
    turnOn: 'Turn on',
    denied:
      'Notifications are off on this phone, so they only show in the app.',
    openSettings: 'Open settings',
  },
  errors: {},
};
