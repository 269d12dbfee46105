import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Touchable} from '../primitives/Touchable';
import {makeStyles, useTheme, type Tone} from '../theme';

interface Props {
  children: ReactNode;
  /** Tints the card with the tone's container colour. */
  tone?: Tone;
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({tone, onPress, style, ...viewProps}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const cardStyle = [
    styles.card,
    tone && {backgroundColor: colors[`${tone}Container`]},
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = makeStyles(({colors, radii, shadows, spacing}) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
