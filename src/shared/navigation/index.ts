export {navigationRef} from './navigationRef';
export type {
  RootStackParamList,
  StackScreenProps,
  TabParamList,
  TabScreenProps,
} from './routes';
export {useAppNavigation} from './useAppNavigation';
