import {useEffect, useState} from 'react';
import {Animated, useAnimatedValue} from 'react-native';

const FADE_DURATION_MS = 180;

/** Animates `opacity` to follow `visible`; `isMounted` outlasts the fade-out. */
export function useFade(visible: boolean) {
  const opacity = useAnimatedValue(0);
  const [wasVisible, setWasVisible] = useState(false);
  if (visible && !wasVisible) {
    setWasVisible(true);
  }
  useEffect(() => {
    if (!wasVisible) {
      return undefined;
    }
    const animation = Animated.timing(opacity, {
      toValue: visible ? 1 : 0,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start(
      ({finished}) => finished && !visible && setWasVisible(false),
    );
    return () => animation.stop();
  }, [visible, wasVisible, opacity]);
  return {opacity, isMounted: wasVisible};
}
