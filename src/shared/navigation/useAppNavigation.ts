import {useNavigation} from '@react-navigation/native';
import type {RootStackNavigation} from './routes';

/**
 * Returns the navigation object typed with the root stack's routes. A tab is
 * opened with `popTo('Tabs', {screen})`.
 */
export function useAppNavigation(): RootStackNavigation {
  return useNavigation<RootStackNavigation>();
}
