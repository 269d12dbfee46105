export {navigationRef} from './navigationRef';
export {openContentTab} from './openContentTab';
export type {
  RootStackParamList,
  StackScreenProps,
  TabParamList,
  TabScreenProps,
} from './routes';
export {useAppNavigation} from './useAppNavigation';
