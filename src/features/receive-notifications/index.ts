export {useNotificationReceiver} from './hooks/useNotificationReceiver';
export {useMarkRead, useNotifications} from './hooks/useNotifications';
export {NotificationBanner} from './ui/NotificationBanner';
export {NotificationBell} from './ui/NotificationBell';
export {NotificationRouter} from './ui/NotificationRouter';
export {NotificationRow} from './ui/NotificationRow';
export {PermissionBanner} from './ui/PermissionBanner';
