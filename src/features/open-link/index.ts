export {useLinkNavigation} from './hooks/useLinkNavigation';
export {LinkProvider} from './ui/LinkProvider';
export {PendingInviteBanner} from './ui/PendingInviteBanner';
