import {View} from 'react-native';
import {getInitials} from '../../lib';
import {Text} from '../primitives/Text';
import {makeStyles, useTheme, type Tone} from '../theme';

interface Props {
  name: string;
  size?: number;
  /** Defaults to a tone derived from `name`, stable across screens. */
  tone?: Tone;
}

const NAME_TONES: Tone[] = ['primary', 'success', 'warning'];

function pickTone(name: string): Tone {
  const hash = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return NAME_TONES[hash % NAME_TONES.length];
}

export function Avatar({name, size = 36, tone = pickTone(name)}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const appearance = {
    width: size,
    height: size,
    backgroundColor: colors[`${tone}Container`],
  };
  return (
    <View aria-hidden style={[styles.avatar, appearance]}>
      <Text
        variant="section"
        color={tone}
        allowFontScaling={false}
        style={{fontSize: size * 0.36, lineHeight: size * 0.5}}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({radii}) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
