import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {makeStyles, useTheme} from '../../../shared/ui';
import {buildQrPath} from '../lib/buildQrPath';

export function QrCode({text, label}: {text: string; label: string}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {path, size} = useMemo(() => buildQrPath(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={colors.qrForeground} />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({colors, radii}) => ({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 256,
    aspectRatio: 1,
    borderRadius: radii.control,
    backgroundColor: colors.qrBackground,
  },
}));
