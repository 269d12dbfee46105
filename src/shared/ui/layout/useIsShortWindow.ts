import {useWindowDimensions} from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** True on small phones, where decoration gives way to the screen's controls. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
