import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/**
 * Handles the back button while `isEnabled`. The newest subscription runs first,
 * so a new `onPress` must not subscribe again.
 */
export function useAndroidBackButton(isEnabled: boolean, onPress: () => void) {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handlePress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
