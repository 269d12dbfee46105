import {useWindowDimensions} from 'react-native';

/** The screen area, in square points, that one character of large card text needs. */
const AREA_PER_CHARACTER = 2400;

/** Reports whether a card needs smaller type to fit `characterCount` characters. */
export function useIsTextLong(characterCount: number): boolean {
  const {width, height, fontScale} = useWindowDimensions();
  return characterCount * AREA_PER_CHARACTER * fontScale ** 2 > width * height;
}
