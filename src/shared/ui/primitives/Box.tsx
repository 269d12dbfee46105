import {View, type ViewProps, type ViewStyle} from 'react-native';
import {makeStyles, useTheme, type Theme} from '../theme';

interface Props extends ViewProps {
  gap?: keyof Theme['spacing'] | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

/** Lays out children vertically with a gap from the spacing scale. */
export function Column({
  gap = 'md',
  align,
  justify,
  fill,
  style,
  ...viewProps
}: Props) {
  const {spacing} = useTheme();
  const styles = useStyles();
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, fill && styles.fill, style]} {...viewProps} />;
}

/** Lays out children horizontally, centred on the cross axis by default. */
export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...columnProps
}: Props & {wrap?: boolean}) {
  const styles = useStyles();
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
      {...columnProps}
    />
  );
}

const useStyles = makeStyles(() => ({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
}));
