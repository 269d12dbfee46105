import type {notifications as english} from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notificaciones',
  bellUnread: 'Notificaciones, {{count}} sin leer',
  unread: 'Nueva',
  markAllRead: 'Marcar todas como leídas',
  open: 'Abrir',
  empty: {
    title: 'Estás al día',
    message:
      'Aquí verás los quizzes nuevos, los recordatorios y los ganadores.',
  },
  permission: {
    offer: {
      staff: 'Recibe un aviso cuando tengas un quiz.',
      admin: 'Entérate cuando tu equipo te necesite.',
    },
    turnOn: 'Activar',
    denied:
      'Las notificaciones están desactivadas en este teléfono y solo aparecen en la app.',
    openSettings: 'Abrir ajustes',
  },
  errors: {},
};
