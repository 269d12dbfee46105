export {InviteScreen} from './InviteScreen';
