import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useTheme} from '../theme';

export function Logo({size = 72}: {size?: number}) {
  const {primaryFill, onFill} = useTheme().colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={17} fill={primaryFill} />
      <Circle cx={36} cy={36} r={24} fill={onFill} />
      <Circle cx={47} cy={13} r={6} fill={primaryFill} />
      <Circle cx={54} cy={19} r={6.5} fill={primaryFill} />
      <Circle cx={60} cy={26} r={6} fill={primaryFill} />
      <Path
        d="M24.5 37.5 32 45l14-15"
        fill="none"
        stroke={primaryFill}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
