import {View} from 'react-native';
import {Icon, type IconName} from '../primitives/Icon';
import {makeStyles, useTheme, type Tone} from '../theme';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({icon, tone = 'primary', size = 44, round}: Props) {
  const styles = useStyles();
  const {colors, radii} = useTheme();
  const appearance = {
    width: size,
    height: size,
    borderRadius: round ? radii.pill : radii.control,
    backgroundColor: colors[`${tone}Container`],
  };
  return (
    <View style={[styles.tile, appearance]}>
      <Icon name={icon} color={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

const useStyles = makeStyles(() => ({
  tile: {alignItems: 'center', justifyContent: 'center'},
}));
