export {useInviteActions} from './hooks/useInviteActions';
export {InviteCard} from './ui/InviteCard';
