export {useRefreshProfile} from './hooks/useRefreshProfile';
export {AccountRows} from './ui/AccountRows';
export {NotificationToggles} from './ui/NotificationToggles';
export {PreferenceRows} from './ui/PreferenceRows';
