export {NotificationsScreen} from './NotificationsScreen';
