import {AccessibilityInfo} from 'react-native';
import type {ScreenReader} from '../shared/services';

export const screenReader: ScreenReader = {
  subscribe(listener) {
    AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      listener,
    );
    return () => subscription.remove();
  },

  announce: message => AccessibilityInfo.announceForAccessibility(message),
};
