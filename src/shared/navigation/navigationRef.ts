import {createNavigationContainerRef} from '@react-navigation/native';
import type {RootStackParamList} from './routes';

/** Navigates from outside a screen, as links and notification taps do. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
