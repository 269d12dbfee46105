import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../theme';

/** The bitten disc with its check mark cut out, as in the launcher icon. */
const MARK_PATH =
  'M41 12.53A6.3 6.3 0 0 0 50 17.4A7.2 7.2 0 0 0 56 25.3A6.4 6.4 0 0 0 59.86 33.4A24 24 0 1 1 41 12.53ZM26.8 35.08L32.25 40.25L43.43 27.85A3.2 3.2 0 0 1 48.17 32.15L34.77 46.95A3.2 3.2 0 0 1 30.2 47.12L22.4 39.72A3.2 3.2 0 0 1 26.8 35.08Z';

export function Logo({size = 72}: {size?: number}) {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={18} fill={colors.primaryFill} />
      <Path d={MARK_PATH} fill={colors.onFill} fillRule="evenodd" />
    </Svg>
  );
}
