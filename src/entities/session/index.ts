export {useLanguageSync} from './hooks/useLanguageSync';
export {
  useCurrentUser,
  useSession,
  useSignOutHandler,
} from './hooks/useSession';
export {useSetPassword} from './hooks/useSetPassword';
export {useUpdateProfile} from './hooks/useUpdateProfile';
export type {User} from './model/types';
export {buildUserStorageKey} from './model/userStorage';
export {SessionProvider} from './ui/SessionProvider';
