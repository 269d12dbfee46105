export {AttemptSyncProvider} from './ui/AttemptSyncProvider';
export {SyncBanners} from './ui/SyncBanners';
