export {useSignOut} from './hooks/useSignOut';
export {DeleteAccountRow} from './ui/DeleteAccountRow';
